import { formatCount } from '@/features/format';
import { MOST_LINES } from '@/features/planImport/lines';
import { unreadKey, type Item, type UnreadLine } from '@/features/planImport/reading';
import {
  levelNameOf,
  levelNamesOf,
  type SkillCatalogue,
  type SkillLevel,
} from '@/features/skills/catalogue';
import { t } from '@/i18n';
import { TypeIcon } from '../game';
import { LevelPips, ListRow } from '../ui';

export type DraftEntry = UnreadLine | Item | SkillLevel;

export function keyOfRow(entry: DraftEntry) {
  if ('reason' in entry) return unreadKey(entry);
  return 'requires' in entry ? entry.id : entry.skillId;
}

export function DraftRow({ entry, catalogue }: { entry: DraftEntry; catalogue: SkillCatalogue }) {
  if ('reason' in entry) {
    return (
      <ListRow
        testID="unread-line"
        title={entry.text}
        subtitle={t(`planImport.reasons.${entry.reason}`, { lines: formatCount(MOST_LINES) })}
        subtitleTone="attention"
        value={t('planImport.line', { number: formatCount(entry.number) })}
      />
    );
  }
  if ('requires' in entry) {
    const { id, name, categoryId, requires } = entry;
    return (
      <ListRow
        testID="read-item"
        leading={<TypeIcon typeId={id} categoryId={categoryId} />}
        title={name}
        subtitle={
          levelNamesOf(requires, catalogue, requires.length) || t('planImport.needsNoSkill')
        }
      />
    );
  }
  return (
    <ListRow
      testID="read-skill"
      title={levelNameOf(entry, catalogue)}
      trailing={<LevelPips held={entry.level} />}
    />
  );
}
