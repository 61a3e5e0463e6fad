import { scaleBand, scaleLinear } from 'd3-scale';
import { range, sumBy } from 'es-toolkit';
import { Line, Rect } from 'react-native-svg';
import { AppText } from '@/components/ui/AppText';
import { HStack } from '@/components/ui/Stacks';
import { palette, tones, type Tone } from '@/design/tokens';
import { formatCompact } from '@/features/format';
import { DAY, gameDay } from '@/features/time';
import { t } from '@/i18n';
import type { DayPoint } from './AreaChart';
import { ChartFrame } from './ChartFrame';
import { dayAxis } from './dayAxis';
import { Legend } from './Legend';

export interface DaySeries {
  label: string;
  tone: Tone;
  /** One to a day, in any order. Signs are ignored, and a missing day is zero. */
  points: readonly DayPoint[];
}

interface DayBarsProps {
  above: DaySeries;
  /** Hangs under the line, on the same scale. */
  below?: DaySeries;
  now: number;
  dayCount?: number;
  lastDay?: string;
  height?: number;
}

const SHORTEST_BAR = 1.5;

export function DayBars({
  above,
  below,
  now,
  dayCount = 30,
  lastDay = gameDay(now),
  height = 112,
}: DayBarsProps) {
  const days = range(1 - dayCount, 1).map((offset) => gameDay(Date.parse(lastDay) + offset * DAY));
  const firstDay = days[0] ?? lastDay;
  const series = (below ? [above, below] : [above]).map(({ label, tone, points }) => {
    const bars = points
      .filter(({ day, value }) => value !== 0 && day >= firstDay && day <= lastDay)
      .map(({ day, value }) => ({ day, size: Math.abs(value) }));
    return { label, tone, bars, peak: Math.max(0, ...bars.map(({ size }) => size)) };
  });
  const [rise = 0, fall = 0] = series.map(({ peak }) => peak);

  function draw(width: number) {
    const margin = SHORTEST_BAR + 1;
    const x = scaleBand(days, [0, width]).paddingInner(0.3);
    const length = scaleLinear([0, rise + fall], [0, height - 2 * margin]);
    const baseline = margin + length(rise);
    return (
      <>
        <Line x2={width} y1={baseline} y2={baseline} stroke={palette.line} />
        {series.map(({ tone, bars }, side) =>
          bars.map(({ day, size }) => {
            const tall = Math.max(SHORTEST_BAR, length(size));
            const y = side === 0 ? baseline - 1 - tall : baseline + 1;
            return (
              <Rect
                key={day}
                x={x(day)}
                y={y}
                width={x.bandwidth()}
                height={tall}
                rx={1.5}
                fill={tones[tone]}
              />
            );
          })
        )}
      </>
    );
  }

  const summary = series.map(({ label, bars }) =>
    t('common.chart.days', {
      label,
      total: formatCompact(sumBy(bars, ({ size }) => size)),
      count: dayCount,
    })
  );
  const legend = (
    <HStack wraps justify="space-between">
      <Legend entries={series} />
      {rise + fall > 0 && (
        <AppText variant="caption" tone="muted">
          {t('common.chart.peak', { value: formatCompact(Math.max(rise, fall)) })}
        </AppText>
      )}
    </HStack>
  );
  return (
    <ChartFrame
      summary={summary.join('. ')}
      height={height}
      draw={draw}
      axis={dayAxis(firstDay, lastDay, now)}
      legend={legend}
    />
  );
}
