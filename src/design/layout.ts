import { breakpoints } from './tokens';

const LARGE_TEXT = 1.4;

interface Window {
  width: number;
  height: number;
  fontScale?: number;
}

export function layoutFor({ width, height, fontScale = 1 }: Window) {
  const hasLargeText = fontScale > LARGE_TEXT;
  // Large text leaves a tablet no more room for words than a phone has.
  const zoom = hasLargeText ? fontScale : 1;
  const isCompact = Math.min(width, height) / zoom < breakpoints.tablet;
  return {
    /** A phone, either way up. */
    isCompact,
    /** A phone on its side, with little height to spare. */
    isShort: height < breakpoints.short,
    /** The drawer stays open. */
    isWide: !isCompact && width / zoom >= breakpoints.wide,
    /** A list sits beside its detail. */
    isSplit: !isCompact && width / zoom >= breakpoints.split,
    /** Large text on a narrow window: a row's figures go under its words. */
    isStacked: hasLargeText && width < breakpoints.tablet,
    hasLargeText,
  };
}
