import { sumBy } from 'es-toolkit';
import { latestPassed } from '../deadlines';

export type OrderState = 'open' | 'filled' | 'expired' | 'cancelled';

interface OrderFacts {
  isClosed: 0 | 1;
  isCancelled: 0 | 1;
  volumeRemain: number;
  endsAt: number;
}

/** The game calls a filled order expired, and lists an expired one as open until the next sync. */
export function orderStateOf(order: OrderFacts, now: number): OrderState {
  if (order.volumeRemain === 0) return 'filled';
  if (order.isCancelled) return 'cancelled';
  return order.isClosed || order.endsAt <= now ? 'expired' : 'open';
}

/** Orders on one side of the market that end together. */
export interface OrderTally {
  isBuy: 0 | 1;
  endsAt: number;
  count: number;
  /** The goods' asking price, or the ISK in escrow. */
  value: number;
}

export type OrderTotals = ReturnType<typeof orderTotalsOf>;

export function orderTotalsOf(tallies: readonly OrderTally[], now: number) {
  const open = tallies.filter(({ endsAt }) => endsAt > now);
  const ends = tallies.map(({ endsAt }) => endsAt);
  return {
    count: sumBy(open, ({ count }) => count),
    onSale: sumBy(open, ({ isBuy, value }) => (isBuy ? 0 : value)),
    inEscrow: sumBy(open, ({ isBuy, value }) => (isBuy ? value : 0)),
    asOf: latestPassed(ends, now),
  };
}
