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

/** A state in a word. It keeps its own width, in a row or a column. */
export function Pill({ label, tone, icon, testID }: PillProps) {
  return (
    <View style={styles.slot}>
      <View
        testID={testID}
        style={[styles.pill, { backgroundColor: wash(tone), borderColor: rim(tone) }]}>
        {icon && <Icon name={icon} size="xs" tone={tone} />}
        <AppText variant="tag" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderWidth: 1,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1 },
});
