import { sum } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { graphicProps } from '@/components/ui/graphicProps';
import { palette, radius, tones, type Tone } from '@/design/tokens';
import { formatCompact } from '@/features/format';
import { t } from '@/i18n';

interface StackedBarProps {
  parts: readonly { label: string; value: number; tone: Tone }[];
  /** The total that fills the track: the largest among the bars being compared. */
  max: number;
}

const HEIGHT = 10;
// Sizes are percentages, so that a recycled row draws at once without being measured.
const GAP = 0.5;
const THINNEST = 0.6;

export function StackedBar({ parts, max }: StackedBarProps) {
  const spoken = parts.map(({ label, value }) =>
    t('common.labelled', { label, value: formatCompact(value) })
  );
  const shown = parts.filter(({ value }) => value > 0);
  const full = Math.max(max, sum(shown.map(({ value }) => value)));
  const room = 100 - GAP * (shown.length - 1);
  const sizes = shown.map(({ value }) => Math.max(THINNEST, (value / full) * room));
  return (
    <View {...graphicProps(spoken.join(', '))} style={styles.track}>
      <Svg width="100%" height={HEIGHT}>
        {shown.map(({ label, tone }, index) => (
          <Rect
            key={label}
            x={`${sum(sizes.slice(0, index)) + GAP * index}%`}
            width={`${sizes[index]}%`}
            height={HEIGHT}
            fill={tones[tone]}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radius.xs, backgroundColor: palette.well },
});
