import { useState } from 'react';
import { OwnerChip, OwnerChipRow, ReadState } from '@/components/shell';
import {
  ChipChoice,
  EmptyState,
  FilterBar,
  GroupedList,
  NoMatches,
  Segmented,
} from '@/components/ui';
import type { ListedOrder, OrderFilter } from '@/db/orders';
import { formatCount } from '@/features/format';
import type { OrderSlots } from '@/features/orders/slots';
import { useOrders, useOrderSlots, useOrderTotals } from '@/hooks/orders';
import { useOwnerScope } from '@/hooks/ownerScope';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { OrderFigures } from './OrderFigures';
import { OrderRow } from './OrderRow';
import { SlotRow } from './SlotRow';

const VIEWS = ['open', 'history', 'slots'] as const;
const SIDES = ['sell', 'buy'] as const;

type Row = ListedOrder | OrderSlots;

const isOrder = (row: Row) => 'orderId' in row;

export function OrderList() {
  const { ownerIds } = useOwnerScope();
  const [view, setView] = useState<(typeof VIEWS)[number]>('open');
  const [side, setSide] = useState<OrderFilter['side']>(null);
  const [search, setSearch] = useState('');
  const now = useNow();
  const totals = useOrderTotals(ownerIds);
  const asOf = totals?.asOf ?? 0;
  const slots = useOrderSlots(ownerIds, asOf);
  const orders = useOrders({ ownerIds, isHistory: view === 'history', side, search, asOf });
  const { count = 0 } = orders;
  const showsOrders = view !== 'slots';

  const section = showsOrders
    ? { label: t('orders.count', { count, total: formatCount(count) }), rows: orders.data ?? [] }
    : { label: t('orders.byCharacter'), rows: slots ?? [] };

  return (
    <GroupedList<Row>
      header={
        <>
          <OrderFigures totals={totals} slots={slots} />
          <Segmented
            label={t('orders.view')}
            options={VIEWS.map((value) => ({ value, label: t(`orders.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
          {showsOrders ? (
            <FilterBar value={search} onChangeText={setSearch} placeholder={t('orders.search')}>
              <OwnerChip />
              <ChipChoice
                options={SIDES.map((value) => ({ value, label: t(`orders.sides.${value}`) }))}
                value={side}
                onChange={setSide}
              />
            </FilterBar>
          ) : (
            <OwnerChipRow />
          )}
        </>
      }
      sections={[{ key: view, ...section }]}
      keyOf={(row) => (isOrder(row) ? row.orderId : row.characterId)}
      shapeOf={(row) => (isOrder(row) ? 'order' : 'slots')}
      renderRow={(row) =>
        isOrder(row) ? <OrderRow order={row} now={now} /> : <SlotRow slots={row} />
      }
      onEndReached={showsOrders ? orders.loadMore : undefined}
      empty={
        <ReadState read={orders}>
          {showsOrders && search.trim() ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon="swap-vertical"
              title={t(
                showsOrders && side ? `orders.noneOnSide.${side}` : `orders.empty.${view}.title`
              )}
              message={t(`orders.empty.${view}.message`)}
            />
          )}
        </ReadState>
      }
    />
  );
}
