import { StyleSheet, View } from 'react-native';
import { palette, radius, rim, space } from '@/design/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface FilterChipProps {
  label: string;
  onPress: () => void;
  /** The filter is narrowing the list. */
  isActive: boolean;
  icon?: IconName;
  /** It opens a sheet of choices. Otherwise it is a tick box. */
  opensSheet?: boolean;
  spokenLabel?: string;
  testID?: string;
}

export function FilterChip({
  label,
  isActive,
  icon,
  opensSheet,
  spokenLabel,
  ...props
}: FilterChipProps) {
  const tone = isActive ? 'accent' : 'soft';
  const shownIcon = isActive && !opensSheet ? 'check' : icon;
  return (
    <Tappable
      role={opensSheet ? 'button' : 'checkbox'}
      aria-checked={opensSheet ? undefined : isActive}
      label={spokenLabel ?? label}
      hasHaptic
      style={styles.target}
      {...props}>
      <View style={[styles.chip, isActive && styles.active]}>
        {shownIcon && <Icon name={shownIcon} size="sm" tone={tone} />}
        <AppText variant="label" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {opensSheet && <Icon name="chevron-down" size="sm" tone={tone} />}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', alignItems: 'flex-start' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: 280,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: radius.round,
    backgroundColor: palette.card,
  },
  active: { borderColor: rim('accent'), backgroundColor: palette.selection },
  label: { flexShrink: 1 },
});
