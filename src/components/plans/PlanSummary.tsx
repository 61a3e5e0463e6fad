import { formatCompact } from '@/features/format';
import type { Schedule } from '@/features/plans/schedule';
import { formatFinish } from '@/features/plans/wording';
import { formatEffort } from '@/features/skills/effort';
import { t } from '@/i18n';
import { FigureStrip, Notice } from '../ui';
import { PlanCharacter, type PlanCharacterProps } from './PlanCharacter';

interface PlanSummaryProps extends PlanCharacterProps {
  schedule: Schedule;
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
  return (
    <>
      {props.plan.steps.length > 0 && <Totals {...props} />}
      <PlanCharacter {...props} />
    </>
  );
}
