import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { space } from '@/design/tokens';
import { AppText } from './AppText';

interface ReorderListProps<Row> {
  hint: string;
  rows: Row[];
  keyOf: (row: Row) => string;
  /** Draws a `ReorderRow`. */
  renderRow: (row: Row, index: number) => ReactElement;
  onDrop: (fromIndex: number, toIndex: number) => void;
  /** A drop's order stays until the rows change, or until this does. */
  refusedDrops?: number;
}

/** A page of rows that are dragged into order. Every row is drawn, so keep them few. */
export function ReorderList<Row>({
  hint,
  rows,
  keyOf,
  renderRow,
  onDrop,
  refusedDrops,
}: ReorderListProps<Row>) {
  const scroller = useAnimatedRef<Animated.ScrollView>();
  return (
    <Animated.ScrollView ref={scroller} tabIndex={0} contentContainerStyle={styles.page}>
      <AppText variant="detail" tone="soft">
        {hint}
      </AppText>
      <Sortable.Grid
        key={refusedDrops}
        customHandle
        data={rows}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => renderRow(item, index)}
        onDragEnd={({ fromIndex, toIndex }) => onDrop(fromIndex, toIndex)}
        rowGap={space.sm}
        scrollableRef={scroller}
        overDrag="vertical"
        dragActivationDelay={0}
        activeItemScale={1.02}
        itemEntering={null}
        itemExiting={null}
      />
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.lg },
});
