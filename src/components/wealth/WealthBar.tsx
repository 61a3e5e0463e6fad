import type { Wealth } from '@/features/wealth/wealth';
import { t } from '@/i18n';
import { StackedBar } from '../charts';

export function WealthBar({ wealth, max }: { wealth: Wealth; max: number }) {
  return (
    <StackedBar
      max={max}
      parts={[
        { label: t('stats.wealth.wallet'), value: wealth.wallet, tone: 'isk' },
        { label: t('stats.wealth.assets'), value: wealth.assets, tone: 'accent' },
      ]}
    />
  );
}
