import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { MAX_FONT_SCALE, space, typeScale, type Tone } from '@/design/tokens';
import { AppText } from './AppText';
import { useMeasuredWidth } from './useMeasuredWidth';

interface FigureProps {
  label?: string;
  value: string;
  /** Set smaller after the value: `ISK`. */
  unit?: string;
  tone?: Tone;
  testID?: string;
}

/** Widths in Oxanium, in ems, with a little to spare. */
const DIGIT_WIDTH = 0.6;
const SEPARATOR_WIDTH = 0.3;
const UNIT_SCALE = 0.5;
const CARD_MARGINS = 2 * (space.gutter + space.md);

/** A screen's headline figure. It shrinks to keep every digit on one line. */
export function Figure({ label, value, unit = '', tone = 'isk', testID }: FigureProps) {
  const screen = useWindowDimensions();
  const { width, onLayout } = useMeasuredWidth();
  const separators = value.match(/[,.]/g)?.length ?? 0;
  const digits = value.length - separators + unit.length * UNIT_SCALE;
  const ems = digits * DIGIT_WIDTH + separators * SEPARATOR_WIDTH;
  const fontSize = Math.min(
    typeScale.hero.fontSize * Math.min(screen.fontScale, MAX_FONT_SCALE),
    (width || screen.width - CARD_MARGINS) / ems
  );

  return (
    <View onLayout={onLayout} style={styles.figure}>
      {label ? (
        <AppText variant="caption" tone="muted">
          {label}
        </AppText>
      ) : null}
      <AppText
        variant="hero"
        tone={tone}
        allowFontScaling={false}
        testID={testID}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}>
        {unit ? `${value} ` : value}
        <Text style={{ fontSize: fontSize * UNIT_SCALE }}>{unit}</Text>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The width must come from the parent, or each smaller size would measure smaller again.
  figure: { width: '100%', flexShrink: 1 },
});
