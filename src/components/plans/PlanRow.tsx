import { joinFacts } from '@/features/format';
import type { Plan } from '@/features/plans/plan';
import type { RosterCharacter } from '@/features/roster/character';
import type { SkillCatalogue } from '@/features/skills/catalogue';
import { effortFor, formatEffort } from '@/features/skills/effort';
import { readinessFor } from '@/features/skills/readiness';
import { NEWCOMER, type Trainee } from '@/features/skills/trainee';
import { t } from '@/i18n';
import { Portrait } from '../game';
import { ReadyPill } from '../skills/ReadyPill';
import { ListRow, Meter } from '../ui';

interface PlanRowProps {
  plan: Plan;
  catalogue: SkillCatalogue;
  trainee: Trainee | undefined;
  /** Left out where every row is timed for the same character. */
  character: RosterCharacter | undefined;
  isSelected: boolean;
  onPress(): void;
}

export function PlanRow({ plan, catalogue, trainee, character, ...press }: PlanRowProps) {
  const left = readinessFor(plan.steps, trainee ?? NEWCOMER, catalogue);
  const row = {
    ...press,
    testID: 'plan-row',
    title: plan.name,
    leading: character && <Portrait id={character.id} />,
  };
  const subtitleWith = (fact: string) => joinFacts(character?.name, fact);

  if (plan.steps.length === 0) {
    return <ListRow {...row} subtitle={subtitleWith(t('plans.noSkills'))} />;
  }
  if (left.isReady) {
    return (
      <ListRow
        {...row}
        subtitle={subtitleWith(t('plans.levels', { count: plan.steps.length }))}
        trailing={<ReadyPill label={t('plans.complete')} needsOmega={left.needsOmega} />}
      />
    );
  }
  const whole = effortFor(plan.steps, NEWCOMER, catalogue);
  return (
    <ListRow
      {...row}
      subtitle={subtitleWith(t('plans.levelsLeft', { count: left.missing.length }))}
      value={formatEffort(left)}
      footer={trainee && <Meter value={1 - left.sp / whole.sp} />}
    />
  );
}
