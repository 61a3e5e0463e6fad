import { useMemo, type ReactNode } from 'react';
import { formatCount } from '@/features/format';
import type { Draft } from '@/features/planImport/draft';
import type { SkillCatalogue } from '@/features/skills/catalogue';
import { t } from '@/i18n';
import { FigureStrip, GroupedList, ListRow, RowGroup, type ListSection } from '../ui';
import { DraftRow, keyOfRow, type DraftEntry } from './DraftRow';

const FORMATS = [
  { name: 'plan', icon: 'format-list-numbered' },
  { name: 'fitting', icon: 'rocket-launch-outline' },
  { name: 'evemon', icon: 'file-document-outline' },
] as const;

function Formats() {
  return (
    <RowGroup label={t('planImport.formats.title')}>
      {FORMATS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`planImport.formats.${name}.title`)}
          subtitle={t(`planImport.formats.${name}.detail`)}
        />
      ))}
    </RowGroup>
  );
}

function Totals({ draft: { steps, prerequisites, unread } }: { draft: Draft }) {
  return (
    <FigureStrip
      figures={[
        {
          label: t('planImport.figures.levels'),
          value: formatCount(steps.length),
          tone: 'accent',
          testID: 'import-levels',
        },
        { label: t('planImport.figures.added'), value: formatCount(prerequisites.length) },
        {
          label: t('planImport.figures.unread'),
          value: formatCount(unread.length),
          tone: unread.length > 0 ? 'attention' : 'good',
        },
      ]}
    />
  );
}

function sectionsOf(draft: Draft): ListSection<DraftEntry>[] {
  return (['unread', 'items', 'skills', 'prerequisites'] as const)
    .filter((key) => draft[key].length > 0)
    .map((key) => ({
      key,
      label: t(`planImport.sections.${key}`),
      trailing: formatCount(draft[key].length),
      rows: draft[key],
      ...(key === 'unread' && { tone: 'attention', variant: 'attention' }),
    }));
}

interface DraftPreviewProps {
  draft: Draft | undefined;
  catalogue: SkillCatalogue;
  header: ReactNode;
}

export function DraftPreview({ draft, catalogue, header }: DraftPreviewProps) {
  const sections = useMemo(() => (draft ? sectionsOf(draft) : []), [draft]);
  return (
    <GroupedList
      header={
        <>
          {header}
          {draft && sections.length > 0 && <Totals draft={draft} />}
        </>
      }
      sections={sections}
      keyOf={keyOfRow}
      renderRow={(entry) => <DraftRow entry={entry} catalogue={catalogue} />}
      empty={<Formats />}
    />
  );
}
