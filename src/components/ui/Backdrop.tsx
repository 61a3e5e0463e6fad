import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { gradients, palette } from '@/design/tokens';

/** The navy ground of every screen, lit from the top. It fills its parent. */
export function Backdrop({ children, style, ...props }: ViewProps) {
  return (
    <View style={[styles.ground, style]} {...props}>
      <LinearGradient colors={gradients.sky} style={styles.light} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: palette.sky },
  light: { position: 'absolute', top: 0, left: 0, right: 0, height: '42%', pointerEvents: 'none' },
});
