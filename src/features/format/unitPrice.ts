import { formatAmount, formatCompact } from './numbers';

const LEAST_ABBREVIATED = 10_000;

/** `4.37` or `1.25M`: cheap goods trade on their hundredths. */
export function formatUnitPrice(price: number): string {
  return price < LEAST_ABBREVIATED ? formatAmount(price) : formatCompact(price);
}
