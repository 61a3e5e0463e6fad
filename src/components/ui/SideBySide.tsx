import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Two pages of equal width under one header, each scrolling by itself. */
export function SideBySide({ left, right }: { left: ReactNode; right: ReactNode }) {
  return (
    <View style={styles.columns}>
      <View style={styles.column}>{left}</View>
      <View style={styles.column}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
});
