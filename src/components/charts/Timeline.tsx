import { scaleLinear } from 'd3-scale';
import { sum } from 'es-toolkit';
import { Rect } from 'react-native-svg';
import { palette, radius, tones, type Tone } from '@/design/tokens';
import { formatSpan } from '@/features/format';
import { t } from '@/i18n';
import { ChartFrame } from './ChartFrame';

interface TimelineProps {
  /** What is laid out, for screen readers. */
  label: string;
  /** The time left in each step, in order. The first is drawn brightest. */
  spans: readonly number[];
  tone?: Tone;
}

const HEIGHT = 12;

function brightnessOf(index: number) {
  if (index === 0) return 1;
  return index % 2 ? 0.4 : 0.62;
}

export function Timeline({ label, spans, tone = 'accent' }: TimelineProps) {
  const steps = spans.filter((span) => span > 0);
  const total = sum(steps);

  function draw(width: number) {
    if (total === 0)
      return <Rect width={width} height={HEIGHT} rx={radius.xs} fill={palette.card} />;
    // Every step gets a sliver and a gap, so a short skill still shows beside a month-long one.
    const sliver = Math.min(2, width / steps.length / 6);
    const length = scaleLinear([0, total], [0, width - sliver * (2 * steps.length - 1)]);
    return steps.map((span, index) => (
      <Rect
        key={index}
        x={length(sum(steps.slice(0, index))) + 2 * sliver * index}
        width={length(span) + sliver}
        height={HEIGHT}
        rx={2}
        fill={tones[tone]}
        fillOpacity={brightnessOf(index)}
      />
    ));
  }

  return (
    <ChartFrame
      summary={t('common.labelled', { label, value: formatSpan(total) })}
      height={HEIGHT}
      draw={draw}
    />
  );
}
