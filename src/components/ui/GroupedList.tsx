import { FlashList } from '@shopify/flash-list';
import { attempt } from 'es-toolkit';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/design/tokens';
import { listItemsOf, type ListItem, type ListSection } from './listItems';
import { positionOf, RowFrame } from './RowFrame';
import { SectionLabel } from './SectionLabel';
import { VStack } from './Stacks';
import { useHasLasted } from './useHasLasted';
import { usePageScroll } from './usePageScroll';

export type { ListSection };

interface GroupedListProps<Row> {
  sections: readonly ListSection<Row>[];
  /** Rows are recycled, so they keep no state of their own. */
  renderRow: (row: Row, index: number) => ReactNode;
  /** Unique within a section. */
  keyOf: (row: Row) => string | number;
  /** Names each shape of row, where they differ, so that like is recycled as like. */
  shapeOf?: (row: Row) => string;
  /** `grouped` frames a section as one card. With `separate`, each row draws its own `Card`. */
  look?: 'grouped' | 'separate';
  /** Scrolls with the rows. Its children are evenly spaced. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Shows under the header when there are no rows: loading, empty or failed. */
  empty?: ReactNode;
  onEndReached?: () => void;
  testID?: string;
}

// FlashList would otherwise follow a row to its new place after a sort or a search.
const STAY_PUT = { disabled: true };
const FIRST_BATCH = { initialDrawBatchSize: 5 };
// A new list draws what is on screen first, and the rows beyond it only once that has been shown.
const BEYOND_SCREEN = { points: 250, after: 250 };

/** FlashList throws when a row's size arrives after the list has shrunk past that row. */
function Cell({ onLayout, ...props }: ViewProps) {
  return <View {...props} onLayout={(event) => attempt(() => onLayout?.(event))} />;
}

export function GroupedList<Row>({
  sections,
  renderRow,
  keyOf,
  shapeOf,
  look = 'grouped',
  header,
  footer,
  empty,
  onEndReached,
  testID,
}: GroupedListProps<Row>) {
  const items = useMemo(() => listItemsOf(sections), [sections]);
  const isSettled = useHasLasted(BEYOND_SCREEN.after, items.length);

  function renderItem({ item }: { item: ListItem<Row> }) {
    const { lead, rows, tone, trailing, variant } = item.section;
    if (item.kind === 'label')
      return <SectionLabel label={item.label} tone={tone} trailing={trailing} />;

    const content = item.kind === 'row' ? renderRow(item.row, item.index) : lead;
    if (look === 'separate') return <View style={styles.spaced}>{content}</View>;

    const leads = lead ? 1 : 0;
    const place = item.kind === 'row' ? item.index + leads : 0;
    const count = rows.length + leads;
    return (
      <View style={place === count - 1 && styles.spaced}>
        <RowFrame position={positionOf(place, count)} variant={variant}>
          {content}
        </RowFrame>
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      CellRendererComponent={Cell}
      keyExtractor={(item) =>
        `${item.section.key}/${item.kind}/${item.kind === 'row' ? keyOf(item.row) : ''}`
      }
      getItemType={(item) => (item.kind === 'row' && shapeOf ? shapeOf(item.row) : item.kind)}
      ListHeaderComponent={header ? <VStack style={styles.spaced}>{header}</VStack> : null}
      ListFooterComponent={footer ? <VStack>{footer}</VStack> : null}
      ListEmptyComponent={<View>{empty}</View>}
      drawDistance={isSettled ? BEYOND_SCREEN.points : 0}
      overrideProps={FIRST_BATCH}
      maintainVisibleContentPosition={STAY_PUT}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      testID={testID}
      {...usePageScroll()}
    />
  );
}

const styles = StyleSheet.create({
  spaced: { paddingBottom: space.sm },
});
