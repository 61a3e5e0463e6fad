import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, space } from '@/design/tokens';
import { Icon } from './Icon';
import { RowContent, rowStyles, type RowContentProps } from './RowContent';
import { RowFrame, type RowPosition } from './RowFrame';
import { Tappable } from './Tappable';
import { useLayout } from './useLayout';

export interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** For screen readers, on a pressable row. Without it they read the row's words. */
  label?: string;
  hasChevron?: boolean;
  /** Set on a row that opens in place: it gets an up or down chevron. */
  isExpanded?: boolean;
  isSelected?: boolean;
  /** Depth in a tree. */
  indent?: number;
  /** Buttons or a stepper. They sit beside the pressable part, not inside it. */
  controls?: ReactNode;
  /** Draws the card's edges. `GroupedList` and `RowGroup` do that themselves. */
  position?: RowPosition;
  testID?: string;
}

const DEEPEST_INDENT = 5;

export function ListRow({
  onPress,
  label,
  hasChevron,
  isExpanded,
  isSelected,
  indent = 0,
  controls,
  position,
  testID,
  ...content
}: ListRowProps) {
  const paddingLeft = space.md + Math.min(indent, DEEPEST_INDENT) * space.lg;
  const hasControlsBelow = useLayout().isStacked && !!controls;
  const style = [rowStyles.row, !hasControlsBelow && styles.main, { paddingLeft }];
  const inside = (
    <>
      <RowContent {...content} />
      {hasChevron && <Icon name="chevron-right" size="sm" tone="muted" />}
      {isExpanded !== undefined && (
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size="sm" tone="muted" />
      )}
    </>
  );
  const row = (
    <View testID={testID} style={[!hasControlsBelow && styles.row, isSelected && styles.selected]}>
      {onPress ? (
        <Tappable
          onPress={onPress}
          label={label}
          aria-expanded={isExpanded}
          accessibilityState={{ selected: isSelected }}
          style={style}
          pressedStyle={rowStyles.pressed}>
          {inside}
        </Tappable>
      ) : (
        <View accessible style={style}>
          {inside}
        </View>
      )}
      {controls ? <View style={styles.controls}>{controls}</View> : null}
    </View>
  );
  return position ? <RowFrame position={position}>{row}</RowFrame> : row;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  main: { flex: 1 },
  selected: { backgroundColor: palette.selection },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: space.xs,
    paddingLeft: 0,
  },
});
