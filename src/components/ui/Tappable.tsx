import { selectionAsync } from 'expo-haptics';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { opacity, TOUCH_TARGET } from '@/design/tokens';

export interface TappableProps extends Omit<PressableProps, 'style' | 'disabled' | 'onPress'> {
  onPress: () => void;
  /** For screen readers. Without it they read the words inside. */
  label?: string;
  isDisabled?: boolean;
  hasHaptic?: boolean;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of everything pressed. Feedback is a plain style, so a row carries no animation. */
export function Tappable({
  onPress,
  label,
  isDisabled,
  hasHaptic,
  style,
  pressedStyle = styles.pressed,
  role = 'button',
  ...props
}: TappableProps) {
  function press() {
    if (hasHaptic) void selectionAsync();
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && pressedStyle,
        isDisabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
