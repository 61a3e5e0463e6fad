import { router } from 'expo-router';
import { formatCompact } from '@/features/format';
import type { Plan } from '@/features/plans/plan';
import type { Schedule } from '@/features/plans/schedule';
import { formatFinish } from '@/features/plans/wording';
import type { RosterCharacter } from '@/features/roster/character';
import { formatEffort } from '@/features/skills/effort';
import type { RosterTrainee } from '@/features/skills/trainee';
import { useAssignPlan } from '@/hooks/plans';
import { t } from '@/i18n';
import { CharacterSwitcher, toastFailure } from '../shell';
import { ClonePicker } from '../skills/ClonePicker';
import { FigureStrip, Notice, RowGroup } from '../ui';

interface PlanSummaryProps {
  plan: Plan;
  schedule: Schedule;
  character: RosterCharacter | undefined;
  trainee: RosterTrainee | null;
  now: number;
}

function Totals({ schedule, character, now }: PlanSummaryProps) {
  if (!character) return <Notice tone="muted" message={t('plans.summary.noCharacter')} />;
  const { name } = character;
  if (schedule.toTrain.length === 0) {
    return <Notice tone="good" message={t('plans.summary.allTrained', { name })} />;
  }
  if (!Number.isFinite(schedule.time)) {
    return <Notice tone="muted" message={t('plans.summary.notSynced', { name })} />;
  }
  return (
    <FigureStrip
      figures={[
        {
          label: t('plans.summary.time'),
          value: formatEffort(schedule),
          tone: 'accent',
          testID: 'plan-time',
        },
        {
          label: t('plans.summary.finish'),
          value: formatFinish(schedule.time, now),
          testID: 'plan-finish',
        },
        { label: t('plans.summary.points'), value: formatCompact(schedule.sp) },
      ]}
    />
  );
}

/** What the plan takes, and for whom. */
export function PlanSummary(props: PlanSummaryProps) {
  const { plan, character, trainee } = props;
  const assignPlan = useAssignPlan();

  async function choose(characterId: number) {
    await assignPlan(plan.id, characterId);
    router.setParams({ viewer: undefined });
  }

  return (
    <>
      {plan.steps.length > 0 && <Totals {...props} />}
      <RowGroup>
        {character && (
          <CharacterSwitcher
            label={t('plans.summary.character')}
            value={character.id}
            onChange={(characterId) => choose(characterId).catch(toastFailure)}
            testID="plan-character"
          />
        )}
        {trainee && <ClonePicker trainee={trainee} />}
      </RowGroup>
    </>
  );
}
