import { formatCompact } from '@/features/format';
import { changeAlong, type WealthPoint } from '@/features/wealth/history';
import { t } from '@/i18n';
import { Pill } from '../ui';

export function ChangePill({ line = [] }: { line: readonly WealthPoint[] | undefined }) {
  const change = changeAlong(line);
  if (!change) return null;
  if (Math.abs(change.amount) < 1) {
    return <Pill tone="muted" label={t('stats.wealth.noChange')} testID="wealth-change" />;
  }
  const amount = formatCompact(change.amount, { signed: true });
  return (
    <Pill
      tone={change.amount > 0 ? 'good' : 'bad'}
      label={t('stats.wealth.change', { amount, count: change.days })}
      testID="wealth-change"
    />
  );
}
