import { sortBy } from 'es-toolkit';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export type Random = ReturnType<typeof createRandom>;

/** Goes round a list, for when every item must come up. */
export function nth<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('There is nothing to choose from.');
  return item;
}

export function createRandom(seed: number) {
  const generator = mersenne(seed);
  const between = (low: number, high: number) => low + uniformFloat64(generator) * (high - low);
  const int = (low: number, high: number) => Math.floor(between(low, high + 1));

  return {
    between,
    /** Both ends included. */
    int,
    chance: (odds: number) => between(0, 1) < odds,
    /** From `typical / spread` to `typical * spread`, as often below as above. */
    around: (typical: number, spread: number) => typical * spread ** between(-1, 1),
    pick: <Item>(items: readonly Item[]) => nth(items, int(0, items.length - 1)),
    sample<Item>(items: readonly Item[], count: number) {
      const draws = items.map((item) => ({ item, draw: between(0, 1) }));
      return sortBy(draws, ['draw'])
        .slice(0, count)
        .map(({ item }) => item);
    },
  };
}
