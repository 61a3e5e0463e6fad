import { memo, use } from 'react';
import { StyleSheet } from 'react-native';
import { DayBars } from '@/components/charts';
import { PaneContext } from '@/components/shell/Split';
import { AppText, Card, Figure, HStack, useLayout } from '@/components/ui';
import { formatAmount, formatGameDay } from '@/features/format';
import { gameDay } from '@/features/time';
import { CASH_FLOW_DAYS, cashFlowOf } from '@/features/wallet/cashFlow';
import { useOwnerScope } from '@/hooks/ownerScope';
import { useNow } from '@/hooks/useNow';
import { useBalances, useCashFlow } from '@/hooks/wallet';
import { t } from '@/i18n';
import { changeTone, formatChange, SIDE_TONES, type SIDES } from './change';
import { TopSources } from './TopSources';

/** Memoised, so that typing in a search does not redraw the chart. */
export const WalletSummary = memo(function WalletSummary() {
  const { ownerIds } = useOwnerScope();
  const { isSplit } = useLayout();
  const isRoomy = use(PaneContext) === 'whole' && isSplit;
  const now = useNow();
  const { total } = useBalances(ownerIds);
  const { data } = useCashFlow(ownerIds);
  const flow = data ?? cashFlowOf([], now);
  // The chart keeps its room while it loads, so the rows below do not jump.
  const hasChart = !data || flow.income.total + flow.spending.total > 0;
  const period = t(flow.lastDay === gameDay(now) ? 'wallet.lastDays' : 'wallet.daysUpTo', {
    days: CASH_FLOW_DAYS,
    day: formatGameDay(flow.lastDay, now),
  });
  const seriesOf = (side: (typeof SIDES)[number]) => ({
    label: t(`wallet.flows.${side}`),
    tone: SIDE_TONES[side],
    points: flow[side].days,
  });

  return (
    <HStack align="stretch">
      <Card style={styles.chart}>
        <Figure
          label={t('wallet.balance')}
          value={total === undefined ? t('common.noValue') : formatAmount(total)}
          unit={t('common.unit.isk')}
          testID="wallet-balance"
        />
        {hasChart && (
          <>
            <HStack wraps justify="space-between">
              <AppText variant="detail" tone="soft">
                {period}
              </AppText>
              <AppText variant="strong" tone={changeTone(flow.net)} testID="wallet-net">
                {data ? t('wallet.net', { change: formatChange(flow.net) }) : t('common.noValue')}
              </AppText>
            </HStack>
            <DayBars
              above={seriesOf('income')}
              below={seriesOf('spending')}
              dayCount={CASH_FLOW_DAYS}
              lastDay={flow.lastDay}
              now={now}
              height={isRoomy ? 120 : 80}
            />
          </>
        )}
      </Card>
      {isRoomy && hasChart && (
        <Card style={styles.sources}>
          <TopSources flow={flow} />
        </Card>
      )}
    </HStack>
  );
});

const styles = StyleSheet.create({
  chart: { flex: 2 },
  sources: { flex: 1, justifyContent: 'space-between' },
});
