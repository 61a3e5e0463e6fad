import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { gameDay } from '@/features/time';
import { t } from '@/i18n';

const NEAR_DAYS: Record<number, string> = {
  [-1]: t('common.time.yesterday'),
  0: t('common.time.today'),
  1: t('common.time.tomorrow'),
};

/** `16:02`, local. */
export function formatTime(time: number): string {
  return format(time, 'HH:mm');
}

/** `11 Jan`, local, with the year when it is not this one. */
export function formatShortDate(time: number, now: number): string {
  return format(time, isSameYear(time, now) ? 'd MMM' : 'd MMM yyyy');
}

/** `Mon 11 Jan`, local, with the year when it is not this one. */
function formatDate(time: number, now: number): string {
  return format(time, isSameYear(time, now) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

/** `Mon 11 Jan, 16:02` */
export function formatDateTime(time: number, now: number): string {
  return `${formatDate(time, now)}, ${formatTime(time)}`;
}

/** `Today`, `Tomorrow`, `Yesterday`, or else the date. */
export function formatDay(time: number, now: number): string {
  return NEAR_DAYS[differenceInCalendarDays(time, now)] ?? formatDate(time, now);
}

/** `Today, 16:02`, or `Mon 11 Jan, 16:02` further off. */
export function formatDayTime(time: number, now: number): string {
  return `${formatDay(time, now)}, ${formatTime(time)}`;
}

// A game day names a UTC date. Read as a local one, it prints the same in every time zone.
const onLocalCalendar = (day: string) => parseISO(day).getTime();

/** A game day (`2027-01-11`) as `Today`, `Yesterday` or `Mon 11 Jan`. */
export function formatGameDay(day: string, now: number): string {
  return formatDay(onLocalCalendar(day), onLocalCalendar(gameDay(now)));
}

/** A game day for a chart's axis: `9 Dec`, or `Today`. The year shows on days long past. */
export function formatAxisDay(day: string, now: number): string {
  const date = onLocalCalendar(day);
  const age = differenceInCalendarDays(onLocalCalendar(gameDay(now)), date);
  if (age === 0) return t('common.time.today');
  return format(date, age < 300 ? 'd MMM' : 'd MMM yyyy');
}
