import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { create } from 'zustand';
import { findItems } from '@/db/planImport';
import { draftOf } from '@/features/planImport/draft';
import { textOfFile } from '@/features/planImport/fileText';
import type { Refused } from '@/features/planImport/reading';
import type { SkillCatalogue } from '@/features/skills/catalogue';
import { useCore } from './core';

// Outlives the screen, so that leaving it by any way loses nothing.
const useTypedText = create(() => ({ text: '' }));

const UNOPENED: Refused = { refusal: 'unopened' };

export type ImportSource = ReturnType<typeof useImportSource>;

/** What is being imported: a picked file, or else the typed text, which waits under it. */
export function useImportSource() {
  const { files } = useCore().services;
  const { text } = useTypedText();
  const [file, setFile] = useState<{ name: string; content: string | Refused }>();
  return {
    text,
    fileName: file?.name,
    content: file?.content ?? text,
    setText: (typed: string) => useTypedText.setState({ text: typed }),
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
