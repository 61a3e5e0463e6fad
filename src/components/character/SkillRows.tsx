import { isCapped, type KnownSkill, type SkillGroup } from '@/features/character/skillGroups';
import { activeLevelNote } from '@/features/character/wording';
import { formatCompactSp, formatSkillLevel, formatSp, joinFacts } from '@/features/format';
import { t } from '@/i18n';
import { LevelPips, ListRow, Pill, type ListRowProps } from '../ui';

export function SkillGroupRow({
  group: { name, skills, sp, mastered, capped },
  ...toggle
}: { group: SkillGroup } & Pick<ListRowProps, 'isExpanded' | 'onPress'>) {
  return (
    <ListRow
      {...toggle}
      title={name}
      subtitle={joinFacts(
        t('roster.training.skills', { count: skills.length }),
        mastered > 0 && t('character.skills.masteredCount', { number: mastered }),
        capped > 0 && t('character.skills.cappedCount', { number: capped })
      )}
      value={formatCompactSp(sp)}
      valueTone="accent"
      testID="skill-group"
    />
  );
}

export function KnownSkillRow({ skill }: { skill: KnownSkill }) {
  const { name, trainedLevel, queuedLevel, sp } = skill;
  const note = activeLevelNote(skill);
  return (
    <ListRow
      indent={1}
      title={trainedLevel > 0 ? formatSkillLevel(name, trainedLevel) : name}
      subtitle={formatSp(sp)}
      trailing={
        <>
          {note !== null && <Pill label={note} tone={isCapped(skill) ? 'attention' : 'good'} />}
          <LevelPips held={trainedLevel} training={queuedLevel} />
        </>
      }
      testID="known-skill"
    />
  );
}
