import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';
import { useId } from 'react';
import { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { palette, tones, type Tone } from '@/design/tokens';
import { formatAxisDay, formatCompact } from '@/features/format';
import { t } from '@/i18n';
import { ChartFrame } from './ChartFrame';
import { dayAxis } from './dayAxis';

export interface DayPoint {
  /** A game day: `2027-01-08`. */
  day: string;
  value: number;
}

interface AreaChartProps {
  /** What is plotted, for screen readers. */
  label: string;
  /** Oldest first. Days may be missing. */
  points: readonly DayPoint[];
  now: number;
  height?: number;
  tone?: Tone;
  hasAxis?: boolean;
}

const HALO = 7;
/** The lowest value sits this far down, leaving room under it for the fade. */
const FLOOR = 0.88;

export function AreaChart({
  label,
  points,
  now,
  height = 112,
  tone = 'isk',
  hasAxis = true,
}: AreaChartProps) {
  const fadeId = useId();
  const color = tones[tone];
  const first = points[0];
  const last = points.at(-1);

  const horizon = (width: number) => (
    <Line
      x2={width}
      y1={height / 2}
      y2={height / 2}
      stroke={palette.lineStrong}
      strokeDasharray="2 6"
    />
  );
  const marker = (x: number, y: number) => (
    <>
      <Circle cx={x} cy={y} r={HALO} fill={color} fillOpacity={0.22} />
      <Circle cx={x} cy={y} r={3} fill={color} />
    </>
  );

  if (!first || !last) {
    return (
      <ChartFrame summary={t('common.chart.empty', { label })} height={height} draw={horizon} />
    );
  }

  const draw = (width: number) => {
    const right = width - HALO;
    if (first === last)
      return (
        <>
          {horizon(right)}
          {marker(right, height / 2)}
        </>
      );

    const values = points.map(({ value }) => value);
    const x = scaleLinear([Date.parse(first.day), Date.parse(last.day)], [1, right]);
    const y = scaleLinear([Math.min(...values), Math.max(...values)], [height * FLOOR, HALO]);
    const plotted = points.map(({ day, value }): [number, number] => [
      x(Date.parse(day)),
      y(value),
    ]);
    const fade = area().curve(curveMonotoneX).y0(height);
    return (
      <>
        <Defs>
          <LinearGradient id={fadeId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={color} stopOpacity={0.34} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={fade(plotted) ?? ''} fill={`url(#${fadeId})`} />
        <Path
          d={line().curve(curveMonotoneX)(plotted) ?? ''}
          fill="none"
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
        />
        {marker(right, y(last.value))}
      </>
    );
  };

  const summary = t('common.chart.history', {
    label,
    from: formatCompact(first.value),
    fromDay: formatAxisDay(first.day, now),
    to: formatCompact(last.value),
    toDay: formatAxisDay(last.day, now),
  });
  const axis = hasAxis ? dayAxis(first.day, last.day, now) : [];
  return <ChartFrame summary={summary} height={height} draw={draw} axis={axis} />;
}
