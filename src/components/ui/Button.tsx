import { ActivityIndicator, StyleSheet } from 'react-native';
import { palette, radius, space, tones } from '@/design/tokens';
import { AppText } from './AppText';
import { ButtonFace } from './ButtonFace';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { useLayout } from './useLayout';

const LOOKS = {
  primary: { face: 'gold', tone: 'ink', text: 'heading' },
  secondary: { face: 'raised', tone: 'plain', text: 'strong' },
  destructive: { face: 'danger', tone: 'plain', text: 'strong' },
  quiet: { face: null, tone: 'accent', text: 'strong' },
} as const;

/** A button described as data, for parts that place it themselves. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
}

interface ButtonProps extends Action {
  /** `primary` is gold: one to a screen. */
  variant?: keyof typeof LOOKS;
  /** Shares a row's width with its siblings. */
  fills?: boolean;
  /** For screen readers, where the label alone does not say what it acts on. */
  spokenLabel?: string;
  testID?: string;
}

export function Button({
  label,
  onPress,
  icon,
  isBusy,
  isDisabled,
  variant = 'secondary',
  fills,
  spokenLabel,
  testID,
}: ButtonProps) {
  const { face, tone, text } = LOOKS[variant];
  const { isStacked } = useLayout();
  const color = tone === 'ink' ? palette.ink : tones[tone];
  return (
    <Tappable
      onPress={onPress}
      label={spokenLabel ?? label}
      isDisabled={isDisabled || isBusy}
      aria-busy={isBusy}
      hasHaptic={variant === 'primary'}
      testID={testID}
      style={[
        styles.button,
        variant === 'primary' && styles.primary,
        fills && styles.fills,
        isStacked && styles.tight,
      ]}>
      {face && <ButtonFace gradient={face} />}
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && !isStacked && <Icon name={icon} size="sm" tone={tone} />
      )}
      <AppText
        variant={text}
        align="center"
        style={[styles.label, text === 'heading' && styles.lowered, { color }]}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  primary: { minHeight: 48 },
  fills: { flex: 1, minWidth: '40%' },
  tight: { paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
  // Oxanium sits high in its line.
  lowered: { paddingTop: space.xxs },
});
