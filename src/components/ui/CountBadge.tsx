import { StyleSheet, View } from 'react-native';
import { palette, radius, space, tones } from '@/design/tokens';
import { AppText } from './AppText';

export interface CountBadgeProps {
  count: number;
  /** For screen readers: "2 alerts". */
  label: string;
  testID?: string;
}

const HIGHEST_SHOWN = 99;

/** Draws nothing at zero. */
export function CountBadge({ count, label, testID }: CountBadgeProps) {
  if (count <= 0) return null;
  return (
    <View accessible role="img" aria-label={label} testID={testID} style={styles.badge}>
      <AppText variant="tag" maxFontSizeMultiplier={1.3} style={styles.count}>
        {count > HIGHEST_SHOWN ? `${HIGHEST_SHOWN}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 23,
    minHeight: 23,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderWidth: 2,
    borderColor: palette.card,
    borderRadius: radius.round,
    backgroundColor: tones.attention,
  },
  count: { color: palette.ink },
});
