import { router } from 'expo-router';
import { formatLevel, joinFacts } from '@/features/format';
import { skillNameOf, type SkillCatalogue, type SkillLevel } from '@/features/skills/catalogue';
import { formatEffort } from '@/features/skills/effort';
import { queueMarkOf, readinessFor } from '@/features/skills/readiness';
import { levelsUpTo, requirementTree, stepsFor } from '@/features/skills/steps';
import { NEWCOMER, trainedLevelOf, type Trainee } from '@/features/skills/trainee';
import { t } from '@/i18n';
import { ListRow, RowGroup, type ListRowProps } from '../ui';
import { HeldPips } from './HeldPips';

interface RequirementTreeProps {
  label: string;
  requires: readonly SkillLevel[];
  trainee: Trainee | null;
  catalogue: SkillCatalogue;
}

function standingOn(
  required: SkillLevel,
  trainee: Trainee | null,
  catalogue: SkillCatalogue
): Partial<ListRowProps> {
  const level = formatLevel(required.level);
  if (!trainee) return { subtitle: t('skills.required.needs', { level }) };

  const held = trainedLevelOf(trainee, required.skillId);
  const levels = held
    ? t('skills.required.needsAndHas', { level, held: formatLevel(held) })
    : t('skills.required.needsAndLacks', { level });
  const left = readinessFor(levelsUpTo(required), trainee, catalogue);
  const unmet = { iconTone: 'attention', subtitleTone: 'attention' } as const;
  if (!left.isReady) {
    const mark = queueMarkOf(required, trainee);
    const facts = [levels, formatEffort(left), mark && t(`skills.mark.${mark}`)];
    return { ...unmet, icon: 'close', subtitle: joinFacts(t('skills.required.missing'), ...facts) };
  }
  return left.needsOmega
    ? { ...unmet, icon: 'omega', subtitle: joinFacts(levels, t('skills.clone.needsOmega')) }
    : { icon: 'check', iconTone: 'good', subtitle: levels };
}

/** What a hull or a skill requires, with the levels that a character holds. */
export function RequirementTree({ label, requires, trainee, catalogue }: RequirementTreeProps) {
  const left = readinessFor(stepsFor(requires, catalogue), trainee ?? NEWCOMER, catalogue);
  const toTrain = t('skills.required.toTrain', { effort: formatEffort(left) });
  return (
    <RowGroup label={label} trailing={left.isReady ? undefined : toTrain}>
      {requires.length === 0 && <ListRow title={t('skills.required.none')} titleTone="muted" />}
      {requirementTree(requires, catalogue).map((required, index) => (
        <ListRow
          key={index}
          testID="required-skill"
          indent={required.depth}
          title={skillNameOf(required.skillId, catalogue)}
          trailing={
            <HeldPips
              skillId={required.skillId}
              trainee={trainee ?? NEWCOMER}
              wanted={required.level}
            />
          }
          onPress={() => router.push(`/skills/${required.skillId}`)}
          {...standingOn(required, trainee, catalogue)}
        />
      ))}
    </RowGroup>
  );
}
