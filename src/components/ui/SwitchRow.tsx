import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { palette, radius, tones } from '@/design/tokens';
import { Icon } from './Icon';
import { RowContent, rowStyles, type RowContentProps } from './RowContent';
import { Tappable } from './Tappable';

interface SwitchRowProps extends Pick<RowContentProps, 'icon' | 'leading'> {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
  testID?: string;
}

const THUMB = 22;
const TRAVEL = 18;

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow({ value, onChange, isDisabled, testID, ...content }: SwitchRowProps) {
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? TRAVEL : 0, { duration: 140 }) }],
  }));
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      label={content.title}
      accessibilityHint={content.subtitle}
      hasHaptic
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      testID={testID}
      style={rowStyles.row}
      pressedStyle={rowStyles.pressed}>
      <RowContent {...content} />
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, value && styles.thumbOn, slide]}>
          {value && <Icon name="check" size="xs" tone="accent" />}
        </Animated.View>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  track: {
    padding: 2,
    paddingRight: 2 + TRAVEL,
    borderWidth: 1,
    borderColor: palette.lineStrong,
    borderRadius: radius.round,
    backgroundColor: palette.well,
  },
  trackOn: { borderColor: tones.accent, backgroundColor: tones.accent },
  thumb: {
    width: THUMB,
    height: THUMB,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: tones.muted,
  },
  thumbOn: { backgroundColor: palette.overlay },
});
