export const INJECTOR_SIZES = ['large', 'small'] as const;

export type InjectorSize = (typeof INJECTOR_SIZES)[number];
export type InjectorPrices = Partial<Record<InjectorSize, number>>;

const SMALL_TO_A_LARGE = 5;

function largeYieldAt(heldSp: number) {
  if (heldSp < 5_000_000) return 500_000;
  if (heldSp < 50_000_000) return 400_000;
  return heldSp < 80_000_000 ? 300_000 : 150_000;
}

function smallOnesBetween(heldSp: number, goalSp: number) {
  let [count, reached] = [0, heldSp];
  for (; reached < goalSp && count < SMALL_TO_A_LARGE; count++) {
    reached += largeYieldAt(reached) / SMALL_TO_A_LARGE;
  }
  return { count, sp: reached - heldSp };
}

export interface Dose {
  count: number;
  sp: number;
  /** Null while the market has given no price. */
  cost: number | null;
}

export interface InjectorAdvice extends Record<InjectorSize, Dose> {
  /** Taken from the character's unallocated points, before any injector. */
  unallocatedSp: number;
  cost: number | null;
}

function priced({ count, sp }: Omit<Dose, 'cost'>, price: number | undefined): Dose {
  return { count, sp, cost: count > 0 && !price ? null : count * (price ?? 0) };
}

/** Large injectors, then small ones for a remainder where those cost less than one more large. */
export function injectorsFor(
  neededSp: number,
  held: { trainedSp: number; unallocatedSp: number },
  prices: InjectorPrices
): InjectorAdvice {
  // Unallocated points count towards the thresholds, and so does each injection.
  const startSp = held.trainedSp + held.unallocatedSp;
  const goalSp = held.trainedSp + neededSp;
  const priceRatio = prices.large && prices.small ? prices.large / prices.small : Infinity;
  const tooManySmall = Math.min(SMALL_TO_A_LARGE, priceRatio);

  const bulk = { count: 0, sp: 0 };
  const remainder = () => smallOnesBetween(startSp + bulk.sp, goalSp);
  for (; remainder().count >= tooManySmall; bulk.count++)
    bulk.sp += largeYieldAt(startSp + bulk.sp);

  const [large, small] = [priced(bulk, prices.large), priced(remainder(), prices.small)];
  return {
    large,
    small,
    unallocatedSp: Math.min(neededSp, held.unallocatedSp),
    cost: large.cost === null || small.cost === null ? null : large.cost + small.cost,
  };
}
