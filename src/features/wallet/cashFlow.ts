import { groupBy, sumBy } from 'es-toolkit';
import { gameDay } from '../time';

export const CASH_FLOW_DAYS = 30;

/** One kind of entry on one game day. Both figures are positive, and leave out own transfers. */
export interface DayFlow {
  dayStart: number;
  kind: string;
  income: number;
  spending: number;
}

export type CashFlow = ReturnType<typeof cashFlowOf>;

function sideOf(flows: readonly DayFlow[], side: 'income' | 'spending') {
  const moving = flows.filter((flow) => flow[side] > 0);
  const totalOf = (some: readonly DayFlow[]) => sumBy(some, (flow) => flow[side]);
  const byDay = Object.entries(groupBy(moving, ({ dayStart }) => gameDay(dayStart)));
  const byKind = Object.entries(groupBy(moving, ({ kind }) => kind));
  return {
    total: totalOf(moving),
    days: byDay.map(([day, some]) => ({ day, value: totalOf(some) })),
    sources: byKind
      .map(([kind, some]) => ({ kind, value: totalOf(some) }))
      .sort((a, b) => b.value - a.value),
  };
}

/** Income and spending, each by day and by source, the biggest source first. */
export function cashFlowOf(flows: readonly DayFlow[], lastDayStart: number) {
  const income = sideOf(flows, 'income');
  const spending = sideOf(flows, 'spending');
  return { income, spending, net: income.total - spending.total, lastDay: gameDay(lastDayStart) };
}
