import { StyleSheet, View } from 'react-native';
import { palette, radius, space, TOUCH_TARGET } from '@/design/tokens';
import { t } from '@/i18n';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StepperProps {
  /** What is counted, for screen readers: "training slots". */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  format?: (value: number) => string;
}

export function Stepper({ label, value, min, max, onChange, format = String }: StepperProps) {
  return (
    <View role="group" aria-label={label} style={styles.well}>
      <IconButton
        icon="minus"
        label={t('common.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText aria-live="polite" variant="heading" align="center" style={styles.value}>
        {format(value)}
      </AppText>
      <IconButton
        icon="plus"
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  well: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: radius.md,
    backgroundColor: palette.well,
  },
  value: { minWidth: TOUCH_TARGET, paddingHorizontal: space.xs },
});
