import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/design/tokens';
import { AppText } from './AppText';
import type { CardVariant } from './Card';
import { positionOf, RowFrame } from './RowFrame';
import { SectionLabel, type SectionLabelProps } from './SectionLabel';

interface RowGroupProps extends Partial<SectionLabelProps> {
  /** Each direct child is one row. */
  children: ReactNode;
  variant?: CardVariant;
  /** Small print under the card. */
  note?: string;
  testID?: string;
}

/** A short run of rows as one card. Without rows it draws nothing, not even its label. */
export function RowGroup({
  label,
  tone,
  trailing,
  children,
  variant,
  note,
  testID,
}: RowGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View testID={testID}>
      {label ? <SectionLabel label={label} tone={tone} trailing={trailing} /> : null}
      {rows.map((row, index) => (
        <RowFrame key={row.key} position={positionOf(index, rows.length)} variant={variant}>
          {row}
        </RowFrame>
      ))}
      {note ? (
        <AppText variant="caption" tone="muted" style={styles.note}>
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingTop: space.sm, paddingHorizontal: space.md },
});
