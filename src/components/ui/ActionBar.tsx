import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, space, widths } from '@/design/tokens';

/** Holds a screen's main action under its list, clear of the home bar. */
export function ActionBar({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: bottom + space.md }]}>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: space.md,
    paddingHorizontal: space.gutter,
    borderTopWidth: 1,
    borderTopColor: palette.card,
    backgroundColor: palette.sky,
  },
  actions: { alignSelf: 'center', gap: space.sm, width: '100%', maxWidth: widths.sheet },
});
