import { useState } from 'react';
import { joinFacts } from '@/features/format';
import { MOST_LINES_A_PART, type gameTextOf } from '@/features/planImport/gameText';
import { levelNameOf, type SkillCatalogue } from '@/features/skills/catalogue';
import { t } from '@/i18n';
import { copyText } from '../shell/copyText';
import { ListRow, Pill, RowGroup, Sheet } from '../ui';

interface ExportSheetProps {
  isOpen: boolean;
  onClose(): void;
  parts: ReturnType<typeof gameTextOf>;
  catalogue: SkillCatalogue;
}

/** For a plan too long to paste at once. It stays open, and marks the parts already copied. */
export function ExportSheet({ parts, catalogue, ...sheet }: ExportSheetProps) {
  const [copied, setCopied] = useState<string[]>([]);

  async function copy(text: string) {
    if (await copyText(text)) setCopied([...copied, text]);
  }

  return (
    <Sheet {...sheet} title={t('planImport.export.action')}>
      <RowGroup note={t('planImport.export.hint', { lines: MOST_LINES_A_PART })}>
        {parts.map(({ text, steps }, index) => (
          <ListRow
            key={text}
            icon="content-copy"
            title={t('planImport.export.part', { number: index + 1 })}
            subtitle={joinFacts(
              t('plans.levels', { count: steps.length }),
              steps[0] &&
                t('planImport.export.partDetail', { first: levelNameOf(steps[0], catalogue) })
            )}
            trailing={
              copied.includes(text) && (
                <Pill tone="good" icon="check" label={t('planImport.export.partCopied')} />
              )
            }
            onPress={() => copy(text)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
