import { StyleSheet, View } from 'react-native';
import { radius, rim, space, wash, type Tone } from '@/design/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface PillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  testID?: string;
}

/** A state in a word. Place it in a row, where it keeps its own width. */
export function Pill({ label, tone, icon, testID }: PillProps) {
  return (
    <View
      testID={testID}
      style={[styles.pill, { backgroundColor: wash(tone), borderColor: rim(tone) }]}>
      {icon && <Icon name={icon} size="xs" tone={tone} />}
      <AppText variant="tag" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderWidth: 1,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1 },
});
