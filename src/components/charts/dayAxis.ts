import { uniq } from 'es-toolkit';
import { formatAxisDay } from '@/features/format';
import { DAY, gameDay } from '@/features/time';

/** Past this many days, a label half a day off centre looks centred. */
const LONG_SPAN = 14;

/** Labels for the first, middle and last of a run of game days. */
export function dayAxis(firstDay: string, lastDay: string, now: number): string[] {
  const start = Date.parse(firstDay);
  const span = (Date.parse(lastDay) - start) / DAY;
  const middle = span % 2 === 0 || span > LONG_SPAN ? [gameDay(start + (span / 2) * DAY)] : [];
  return uniq([firstDay, ...middle, lastDay]).map((day) => formatAxisDay(day, now));
}
