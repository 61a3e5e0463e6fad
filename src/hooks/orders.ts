import {
  countOrders,
  countUsedSlots,
  listOrders,
  tallyOpenOrders,
  type OrderFilter,
} from '@/db/orders';
import { readReportedSkills } from '@/db/training';
import { gameDayStart } from '@/features/gameDayStart';
import { ORDER_SKILL_IDS, orderSlotsOf, type OrderSlots } from '@/features/orders/slots';
import { orderTotalsOf } from '@/features/orders/state';
import type { OwnerIds } from '@/features/owners';
import { DAY } from '@/features/time';
import { withFinishedLevels } from '@/features/training/heldSkills';
import { useRoster } from './roster';
import { useNow } from './useNow';
import { useGrowingRead, useRead } from './useRead';

export function useOrderTotals(ownerIds: OwnerIds) {
  const now = useNow();
  const { data: tallies } = useRead(tallyOpenOrders, ownerIds, gameDayStart(now) + DAY);
  return tallies && orderTotalsOf(tallies, now);
}

/** Goods on sale at their asking price, plus the ISK that buy orders hold in escrow. */
export function useValueInOrders(ownerIds: OwnerIds): number | undefined {
  const totals = useOrderTotals(ownerIds);
  return totals && totals.onSale + totals.inEscrow;
}

export function useOrders(filter: OrderFilter) {
  return { ...useGrowingRead(listOrders, filter), count: useRead(countOrders, filter).data };
}

/** The busiest trader first. */
export function useOrderSlots(ownerIds: OwnerIds, asOf: number): OrderSlots[] | undefined {
  const now = useNow();
  const roster = useRoster();
  const { data: used } = useRead(countUsedSlots, asOf);
  const { data: skills } = useRead(readReportedSkills, null, ORDER_SKILL_IDS);
  if (!used || !skills) return undefined;
  return roster
    .filter(({ id }) => ownerIds?.includes(id) ?? true)
    .map(({ id, name, queue }) => ({
      characterId: id,
      name,
      used: used[id] ?? 0,
      total: orderSlotsOf(withFinishedLevels(skills[id] ?? [], queue, now)),
    }))
    .sort((a, b) => b.used - a.used || b.total - a.total);
}
