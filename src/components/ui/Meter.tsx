import { StyleSheet, View } from 'react-native';
import { palette, radius, space, tones, type Tone } from '@/design/tokens';
import { graphicProps } from './graphicProps';

interface MeterProps {
  /** A fraction from 0 to 1, or several to lay end to end. */
  value: number | readonly { value: number; tone: Tone }[];
  tone?: Tone;
  isThick?: boolean;
  /** What it shows, with the figure. Leave it out when words beside it say the same. */
  label?: string;
}

export function Meter({ value, tone = 'accent', isThick, label }: MeterProps) {
  const segments = typeof value === 'number' ? [{ value, tone }] : value;
  return (
    <View {...graphicProps(label)} style={[styles.track, isThick && styles.thick]}>
      {segments.map(
        (segment, index) =>
          segment.value > 0 && (
            <View
              key={index}
              style={[
                styles.fill,
                {
                  width: `${Math.min(segment.value, 1) * 100}%`,
                  backgroundColor: tones[segment.tone],
                },
              ]}
            />
          )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    gap: space.xxs,
    height: 4,
    overflow: 'hidden',
    borderRadius: radius.xs,
    backgroundColor: palette.well,
  },
  thick: { height: 10 },
  fill: { flexShrink: 1, minWidth: 2 },
});
