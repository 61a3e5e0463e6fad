import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, space, widths } from '@/design/tokens';
import { useLayout } from './useLayout';

/** Holds a screen's main action under its list, clear of the home bar. */
export function ActionBar({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  const margin = useLayout().isShort ? space.xs : space.md;
  return (
    <View style={[styles.bar, { paddingTop: margin, paddingBottom: bottom + margin }]}>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: space.gutter,
    borderTopWidth: 1,
    borderTopColor: palette.card,
    backgroundColor: palette.sky,
  },
  actions: { alignSelf: 'center', gap: space.sm, width: '100%', maxWidth: widths.sheet },
});
