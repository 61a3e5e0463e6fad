import { formatSp } from '@/features/format';
import type { ScheduledStep } from '@/features/plans/schedule';
import { formatFinish } from '@/features/plans/wording';
import { formatEffort } from '@/features/skills/effort';
import { t } from '@/i18n';
import { Icon, ListRow, Pill } from '../ui';

interface StepRowProps {
  step: ScheduledStep;
  name: string;
  now: number;
  onPress(): void;
}

export function StepRow({ step, name, now, onPress }: StepRowProps) {
  const { isTrained, queueMark, sp, doneAfter } = step;
  if (isTrained) {
    return (
      <ListRow
        testID="trained-step"
        title={name}
        titleTone="soft"
        trailing={<Icon name="check" size="sm" tone="good" />}
        onPress={onPress}
      />
    );
  }
  const isTimed = Number.isFinite(doneAfter);
  return (
    <ListRow
      testID="plan-step"
      title={name}
      subtitle={isTimed ? formatSp(sp) : null}
      trailing={queueMark && <Pill tone="accent" label={t(`skills.mark.${queueMark}`)} />}
      value={formatEffort(step)}
      subValue={isTimed ? formatFinish(doneAfter, now) : null}
      onPress={onPress}
    />
  );
}
