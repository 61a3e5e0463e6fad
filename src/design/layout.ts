import { breakpoints } from './tokens';

export function layoutFor({ width, height }: { width: number; height: number }) {
  const isCompact = Math.min(width, height) < breakpoints.tablet;
  return {
    /** A phone, either way up. */
    isCompact,
    /** A phone on its side, with little height to spare. */
    isShort: height < breakpoints.short,
    /** The drawer stays open. */
    isWide: !isCompact && width >= breakpoints.wide,
    /** A list sits beside its detail. */
    isSplit: !isCompact && width >= breakpoints.split,
  };
}
