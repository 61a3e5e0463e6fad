import { groupBy, sumBy } from 'es-toolkit';
import { isOver, type SectionStatus } from '../sync/sectionStatus';
import { DAY, HOUR } from '../time';

export interface Snapshot {
  ownerId: number;
  day: string;
  total: number;
}

export interface WealthPoint {
  day: string;
  value: number;
}

/** How far back the chart looks, and how many days each of its points stands for. */
export const RANGES = {
  month: { days: 30, step: 1 },
  quarter: { days: 90, step: 3 },
  year: { days: 364, step: 7 },
} as const;

export type Range = keyof typeof RANGES;

/** Whether a section may go into a snapshot. The game keeps assets and prices for an hour. */
export function isCurrent(status: SectionStatus | undefined, now: number): boolean {
  if (!status?.confirmedAt || status.problem) return false;
  return !isOver({ from: status.confirmedAt, until: status.confirmedAt + HOUR }, now);
}

/**
 * One point for each day with a snapshot, ending on `total`. The line moves only by what an owner
 * gained since its own last snapshot, so an owner who arrives, leaves or misses days moves nothing.
 */
export function wealthLine(snapshots: readonly Snapshot[], total: number): WealthPoint[] {
  const byDay = groupBy(snapshots, ({ day }) => day);
  const lastSeen = new Map<number, number>();
  let gained = 0;

  const gains = Object.keys(byDay)
    .sort()
    .map((day) => {
      const taken = byDay[day] ?? [];
      gained += sumBy(taken, (each) => each.total - (lastSeen.get(each.ownerId) ?? each.total));
      for (const each of taken) lastSeen.set(each.ownerId, each.total);
      return { day, gainedBy: gained };
    });
  return gains.map(({ day, gainedBy }) => ({ day, value: total - (gained - gainedBy) }));
}

/** Null until there are two days to compare. */
export function changeAlong(line: readonly WealthPoint[]) {
  const [first] = line;
  const last = line.at(-1);
  if (!first || !last || first === last) return null;
  return {
    amount: last.value - first.value,
    days: (Date.parse(last.day) - Date.parse(first.day)) / DAY,
  };
}
