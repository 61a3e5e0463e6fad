import { StyleSheet } from 'react-native';
import { radius, TOUCH_TARGET, type Tone } from '@/design/tokens';
import type { Action } from './Button';
import { ButtonFace } from './ButtonFace';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Tappable } from './Tappable';

interface IconButtonProps extends Action {
  icon: IconName;
  variant?: 'raised' | 'bare';
  tone?: Tone;
  testID?: string;
}

export function IconButton({
  icon,
  variant = 'raised',
  tone = variant === 'raised' ? 'plain' : 'soft',
  isBusy,
  isDisabled,
  ...props
}: IconButtonProps) {
  return (
    <Tappable isDisabled={isDisabled || isBusy} aria-busy={isBusy} style={styles.button} {...props}>
      {variant === 'raised' && <ButtonFace gradient="raised" />}
      {isBusy ? <Spinner /> : <Icon name={icon} tone={tone} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
});
