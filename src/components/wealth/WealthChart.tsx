import { HOUR } from '@/features/time';
import type { WealthPoint } from '@/features/wealth/history';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { AreaChart } from '../charts';
import { AppText, useLayout } from '../ui';

interface WealthChartProps {
  /** Undefined while it is being read. */
  line: readonly WealthPoint[] | undefined;
  hasAxis: boolean;
}

const HEIGHTS = { firstDay: 36, phone: 112, tablet: 200 };

export function WealthChart({ line, hasAxis }: WealthChartProps) {
  const now = useNow(HOUR);
  const height = useLayout().isCompact ? HEIGHTS.phone : HEIGHTS.tablet;
  const chart = { label: t('stats.wealth.history'), points: line ?? [], now };
  if (!line || line.length > 1) return <AreaChart {...chart} height={height} hasAxis={hasAxis} />;
  return (
    <>
      <AreaChart {...chart} height={HEIGHTS.firstDay} hasAxis={false} />
      <AppText variant="caption" tone="muted">
        {t('stats.wealth.firstDay')}
      </AppText>
    </>
  );
}
