import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { palette, radius, rim, space } from '@/design/tokens';
import { Tappable } from './Tappable';

export const cardEdges = StyleSheet.create({
  plain: { borderColor: palette.line },
  selected: { borderColor: rim('accent') },
  attention: { borderColor: rim('attention') },
});

export type CardVariant = keyof typeof cardEdges;

interface CardProps extends Pick<
  ViewProps,
  'style' | 'testID' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  children: ReactNode;
  variant?: CardVariant;
  /** Drops the padding and clips the content, as for a picture. */
  isFlush?: boolean;
  /** A pressable card holds no other control. */
  onPress?: () => void;
  onLongPress?: () => void;
  label?: string;
}

export function Card({
  variant = 'plain',
  isFlush,
  onPress,
  onLongPress,
  label,
  style,
  ...props
}: CardProps) {
  const look = [styles.card, cardEdges[variant], isFlush ? styles.flush : styles.padded, style];
  if (!onPress) return <View style={look} {...props} />;
  return (
    <Tappable
      onPress={onPress}
      onLongPress={onLongPress}
      label={label}
      style={look}
      pressedStyle={styles.pressed}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: palette.card, borderWidth: 1, borderRadius: radius.md },
  padded: { paddingHorizontal: space.md, paddingVertical: 10, gap: space.xs },
  flush: { overflow: 'hidden' },
  pressed: { backgroundColor: palette.cardPressed },
});
