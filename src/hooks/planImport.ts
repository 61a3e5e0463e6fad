import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { findItems } from '@/db/planImport';
import { draftOf } from '@/features/planImport/draft';
import { textOfFile } from '@/features/planImport/fileText';
import type { Refused } from '@/features/planImport/reading';
import type { SkillCatalogue } from '@/features/skills/catalogue';
import { useCore } from './core';

const TYPED_TEXT = ['typedImport'];
const UNOPENED: Refused = { refusal: 'unopened' };

/** Kept among the cached answers, so it outlives the screen but not "Remove all data". */
function useTypedText() {
  const cache = useQueryClient();
  const [text, show] = useState(cache.getQueryData<string>(TYPED_TEXT) ?? '');

  function setText(typed: string) {
    show(typed);
    cache.setQueryDefaults(TYPED_TEXT, { gcTime: Infinity });
    cache.setQueryData(TYPED_TEXT, typed);
  }

  return [text, setText] as const;
}

export type ImportSource = ReturnType<typeof useImportSource>;

/** What is being imported: a picked file, or else the typed text, which waits under it. */
export function useImportSource() {
  const { files } = useCore().services;
  const [text, setText] = useTypedText();
  const [file, setFile] = useState<{ name: string; content: string | Refused }>();
  return {
    text,
    fileName: file?.name,
    content: file?.content ?? text,
    setText,
    dropFile: () => setFile(undefined),
    async pickFile() {
      const picked = await files.pick();
      if (!picked) return;
      setFile({ name: picked.name, content: await textOfFile(picked).catch(() => UNOPENED) });
    },
  };
}

/** Not a `useRead`, which would keep an answer for every keystroke. */
export function useDraft(content: string | Refused, catalogue: SkillCatalogue) {
  const { db } = useCore();
  const { data, isPlaceholderData, isError } = useQuery({
    queryKey: ['planDraft', catalogue.size, content],
    queryFn: async () =>
      typeof content === 'string'
        ? draftOf(content, catalogue, (keys) => findItems(db, keys))
        : content,
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });
  const outcome = isError ? UNOPENED : data;
  return outcome && 'refusal' in outcome
    ? { refusal: outcome.refusal }
    : { draft: outcome, isOutdated: isPlaceholderData };
}
