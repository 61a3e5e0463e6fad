import { t } from '@/i18n';

interface SignOption {
  /** Puts a plus before a gain. */
  signed?: boolean;
}

const ISK = t('common.unit.isk');
const SP = t('common.unit.sp');
const NO_VALUE = t('common.noValue');

/** The first step whose rounded figure stays under its limit is used, so 999,999,999 is `1.00B`. */
const COMPACT_STEPS = [
  { size: 1, suffix: '', decimals: 0, limit: 1000 },
  { size: 1e3, suffix: t('common.magnitude.thousand'), decimals: 1, limit: 1000 },
  { size: 1e6, suffix: t('common.magnitude.million'), decimals: 1, limit: 1000 },
  { size: 1e9, suffix: t('common.magnitude.billion'), decimals: 2, limit: 100 },
  { size: 1e9, suffix: t('common.magnitude.billion'), decimals: 1, limit: 1000 },
  { size: 1e12, suffix: t('common.magnitude.trillion'), decimals: 2, limit: 100 },
  { size: 1e12, suffix: t('common.magnitude.trillion'), decimals: 1, limit: Infinity },
];

// Hermes hands every Intl call to the platform, which is slow for rows and has no compact form.
function digits(value: number, decimals: number, { signed }: SignOption = {}): string {
  if (!Number.isFinite(value)) return NO_VALUE;
  const fixed = Math.abs(value).toFixed(decimals);
  const grouped = fixed.replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
  if (Number(fixed) === 0) return grouped;
  if (value < 0) return `-${grouped}`;
  return signed ? `+${grouped}` : grouped;
}

/** `18,204` */
export function formatCount(value: number, options?: SignOption): string {
  return digits(value, 0, options);
}

/** `×1,200` */
export function formatQuantity(quantity: number): string {
  return `×${formatCount(quantity)}`;
}

/** `12.48B`, `846.2M`, `5.0K`, `950` */
export function formatCompact(value: number, options?: SignOption): string {
  const step = COMPACT_STEPS.find(
    ({ size, decimals, limit }) => Number(Math.abs(value / size).toFixed(decimals)) < limit
  );
  return step ? digits(value / step.size, step.decimals, options) + step.suffix : NO_VALUE;
}

/** `1,050,000`, or `3,378,103.44` when there are cents. */
export function formatAmount(value: number, options?: SignOption): string {
  return digits(value, 2, options).replace(/\.00$/, '');
}

/** `1,050,000 ISK`, `3,378,103.44 ISK` */
export function formatIsk(value: number, options?: SignOption): string {
  return `${formatAmount(value, options)} ${ISK}`;
}

/** `412.0M ISK` */
export function formatCompactIsk(value: number, options?: SignOption): string {
  return `${formatCompact(value, options)} ${ISK}`;
}

/** `256,000 SP` */
export function formatSp(points: number): string {
  return `${formatCount(points)} ${SP}`;
}

/** `84.2M SP` */
export function formatCompactSp(points: number): string {
  return `${formatCompact(points)} ${SP}`;
}

/** `2,700 SP/h`, or a dash when nothing trains. */
export function formatSpRate(perHour: number | null): string {
  return perHour === null ? NO_VALUE : `${formatCount(perHour)} ${t('common.unit.spPerHour')}`;
}

/** `0.01 m³`, `27,289 m³`, `1.3M m³` */
export function formatVolume(cubicMetres: number): string {
  const unit = t('common.unit.volume');
  if (cubicMetres < 100) return `${digits(cubicMetres, 2).replace(/\.00$|0$/, '')} ${unit}`;
  return `${cubicMetres < 1e6 ? formatCount(cubicMetres) : formatCompact(cubicMetres)} ${unit}`;
}

/** `0.42` is `42%`. */
export function formatPercent(fraction: number, decimals = 0): string {
  return Number.isFinite(fraction) ? `${digits(fraction * 100, decimals)}%` : NO_VALUE;
}
