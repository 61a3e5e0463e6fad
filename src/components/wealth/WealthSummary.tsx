import { useState } from 'react';
import { formatAmount, formatCompact } from '@/features/format';
import { RANGES, type Range } from '@/features/wealth/history';
import type { Wealth } from '@/features/wealth/wealth';
import { useValueInOrders } from '@/hooks/orders';
import { useOwnerScope } from '@/hooks/ownerScope';
import { useHasLongHistory, useWealthLine } from '@/hooks/wealth';
import { t } from '@/i18n';
import { AppText, Card, Figure, FigureStrip, HStack, Segmented } from '../ui';
import { ChangePill } from './ChangePill';
import { WealthChart } from './WealthChart';

const RANGE_OPTIONS = (Object.keys(RANGES) as Range[]).map((value) => ({
  value,
  label: t(`stats.wealth.ranges.${value}`),
}));

export function WealthSummary({ wallet, assets, total }: Wealth) {
  const { ownerIds } = useOwnerScope();
  const [range, setRange] = useState<Range>('month');
  const line = useWealthLine(total, ownerIds, range);
  const hasLongHistory = useHasLongHistory();
  const inOrders = useValueInOrders(ownerIds);
  return (
    <>
      <Card>
        <HStack wraps justify="space-between">
          <AppText variant="caption" tone="muted">
            {t('stats.wealth.total')}
          </AppText>
          <ChangePill line={line} />
        </HStack>
        <Figure value={formatAmount(total)} unit={t('common.unit.isk')} testID="wealth-total" />
        <WealthChart line={line} hasAxis />
      </Card>
      {hasLongHistory && (
        <Segmented
          label={t('stats.wealth.range')}
          options={RANGE_OPTIONS}
          value={range}
          onChange={setRange}
        />
      )}
      <FigureStrip
        figures={[
          { label: t('stats.wealth.wallet'), value: formatCompact(wallet), tone: 'isk' },
          { label: t('stats.wealth.assets'), value: formatCompact(assets), tone: 'accent' },
          {
            label: t('stats.wealth.inOrders'),
            value: inOrders === undefined ? t('common.noValue') : formatCompact(inOrders),
            testID: 'wealth-in-orders',
          },
        ]}
      />
    </>
  );
}
