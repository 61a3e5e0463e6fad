import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { gradients, radius, shadows } from '@/design/tokens';

/** The raised surface behind a button's words. */
export function ButtonFace({ gradient }: { gradient: keyof typeof gradients }) {
  return (
    <>
      <LinearGradient colors={gradients[gradient]} style={[StyleSheet.absoluteFill, styles.face]} />
      <View style={[StyleSheet.absoluteFill, styles.face, styles.bevel]} />
    </>
  );
}

const styles = StyleSheet.create({
  face: { borderRadius: radius.md },
  bevel: { boxShadow: shadows.raised },
});
