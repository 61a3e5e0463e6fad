import { DAY, HOUR, MINUTE, SECOND } from '@/features/time';
import { t } from '@/i18n';

const days = { size: DAY, suffix: t('common.span.day') };
const hours = { size: HOUR, suffix: t('common.span.hour') };
const minutes = { size: MINUTE, suffix: t('common.span.minute') };
const seconds = { size: SECOND, suffix: t('common.span.second') };

const UNIT_PAIRS = [
  [days, hours],
  [hours, minutes],
  [minutes, seconds],
] as const;

/** The two largest units, rounded down: `3d 4h`, `5h 12m`, `4m 12s`, `40m`. Never below `0s`. */
export function formatSpan(span: number): string {
  if (!Number.isFinite(span)) return t('common.noValue');
  // Training times come out of divisions, and a hair under an hour must still read `1h`.
  const whole = Math.max(0, Math.round(span));
  const pair = UNIT_PAIRS.find(([major]) => whole >= major.size);
  if (!pair) return `${Math.floor(whole / SECOND)}${seconds.suffix}`;

  const [major, minor] = pair;
  const lead = `${Math.floor(whole / major.size)}${major.suffix}`;
  const rest = Math.floor((whole % major.size) / minor.size);
  return rest === 0 ? lead : `${lead} ${rest}${minor.suffix}`;
}

/** `just now`, `2 min ago`, `3h ago`, `1d 6h ago` */
export function formatAgo(time: number, now: number): string {
  const age = now - time;
  if (age < MINUTE) return t('common.time.justNow');
  if (age < HOUR) return t('common.time.minutesAgo', { minutes: Math.floor(age / MINUTE) });
  return t('common.time.ago', { span: formatSpan(age - (age % HOUR)) });
}

/** `in 4d 2h` */
export function formatIn(span: number): string {
  return t('common.time.in', { span: formatSpan(span) });
}
