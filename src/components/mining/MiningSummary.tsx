import { DayBars } from '@/components/charts';
import { Card, FigureStrip, useLayout } from '@/components/ui';
import { formatCompact, formatVolume } from '@/features/format';
import {
  chartedDays,
  totalYield,
  type MiningDay,
  type MiningPeriod,
} from '@/features/mining/ledger';
import { t } from '@/i18n';

const TABLET_CHART_HEIGHT = 150;

interface MiningSummaryProps {
  days: MiningDay[];
  period: MiningPeriod;
  now: number;
}

export function MiningSummary({ days, period, now }: MiningSummaryProps) {
  const { isCompact } = useLayout();
  const { value, volume, quantity } = totalYield(days);
  const measure = value > 0 ? 'value' : 'volume';
  return (
    <>
      <FigureStrip
        figures={[
          {
            label: t('mining.value'),
            value: formatCompact(value),
            tone: 'isk',
            testID: 'mined-value',
          },
          { label: t('mining.volume'), value: formatVolume(volume), testID: 'mined-volume' },
          { label: t('mining.quantity'), value: formatCompact(quantity) },
        ]}
      />
      <Card>
        <DayBars
          above={{
            label: t(`mining.chart.${measure}`),
            tone: measure === 'value' ? 'isk' : 'accent',
            points: days.map((each) => ({ day: each.day, value: each[measure] })),
          }}
          dayCount={chartedDays(period, days[0]?.day, now)}
          height={isCompact ? undefined : TABLET_CHART_HEIGHT}
          now={now}
        />
      </Card>
    </>
  );
}
