import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radius } from '@/design/tokens';
import { cardEdges, type CardVariant } from './Card';

export type RowPosition = 'first' | 'middle' | 'last' | 'only';

export function positionOf(index: number, count: number): RowPosition {
  if (count === 1) return 'only';
  if (index === 0) return 'first';
  return index === count - 1 ? 'last' : 'middle';
}

interface RowFrameProps {
  position: RowPosition;
  variant?: CardVariant;
  children: ReactNode;
}

/** One row's slice of a card, so that rows drawn apart by a virtualised list read as one card. */
export function RowFrame({ position, variant = 'plain', children }: RowFrameProps) {
  const isTop = position === 'first' || position === 'only';
  const isBottom = position === 'last' || position === 'only';
  return (
    <View
      style={[
        styles.slice,
        cardEdges[variant],
        isTop ? styles.top : styles.divided,
        isBottom && styles.bottom,
      ]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  slice: { backgroundColor: palette.card, borderWidth: 1, borderBottomWidth: 0 },
  divided: { borderTopColor: palette.line },
  top: { overflow: 'hidden', borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md },
  bottom: {
    overflow: 'hidden',
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.md,
    borderBottomRightRadius: radius.md,
  },
});
