import { clamp, sumBy } from 'es-toolkit';
import { DAY, gameDay } from '../time';

export const MINING_GROUPINGS = ['ore', 'character', 'system'] as const;
export type MiningGrouping = (typeof MINING_GROUPINGS)[number];

export const MINING_PERIODS = ['week', 'month', 'all'] as const;
export type MiningPeriod = (typeof MINING_PERIODS)[number];

export const USUAL_PERIOD: MiningPeriod = 'month';

const DAYS_IN = { week: 7, month: 30 };
// Any more bars would be thinner than a phone can draw.
const MOST_CHARTED_DAYS = 180;

export interface MiningYield {
  quantity: number;
  volume: number;
  /** At today's prices. */
  value: number;
}

export type MiningDay = MiningYield & { day: string };

/** What was mined of one ore, by one character, or in one system. */
export interface MiningShare extends MiningYield {
  grouping: MiningGrouping;
  id: number;
  name: string | null;
  security: number | null;
}

/** A period ends with today. All time has no first day. */
export function firstDayOf(period: MiningPeriod, now: number): string | null {
  return period === 'all' ? null : gameDay(now - (DAYS_IN[period] - 1) * DAY);
}

/** How many days, ending with today, a period's chart spans. */
export function chartedDays(period: MiningPeriod, oldestDay: string | undefined, now: number) {
  if (period !== 'all') return DAYS_IN[period];
  const age = oldestDay ? Math.floor((now - Date.parse(oldestDay)) / DAY) : 0;
  return clamp(age + 1, DAYS_IN.month, MOST_CHARTED_DAYS);
}

export function totalYield(parts: readonly MiningYield[]): MiningYield {
  return {
    quantity: sumBy(parts, ({ quantity }) => quantity),
    volume: sumBy(parts, ({ volume }) => volume),
    value: sumBy(parts, ({ value }) => value),
  };
}
