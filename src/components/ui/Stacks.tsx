import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { space } from '@/design/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  fills?: boolean;
}

export function VStack({ gap = 'sm', align, justify, fills, style, ...props }: StackProps) {
  const layout = {
    gap: gap === 'none' ? undefined : space[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, fills && styles.fills, style]} {...props} />;
}

export function HStack({ wraps, style, ...props }: StackProps & { wraps?: boolean }) {
  return <VStack align="center" style={[styles.row, wraps && styles.wraps, style]} {...props} />;
}

const styles = StyleSheet.create({
  fills: { flex: 1 },
  row: { flexDirection: 'row' },
  wraps: { flexWrap: 'wrap' },
});
