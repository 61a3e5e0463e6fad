export type Run<Item> = [Item, ...Item[]];

export const lastOf = <Item>(run: Run<Item>) => run.at(-1) ?? run[0];

/** Cuts a list wherever an item no longer belongs with the first of its run. */
export function runsOf<Item>(
  items: readonly Item[],
  belongs: (item: Item, first: Item) => boolean
): Run<Item>[] {
  const runs: Run<Item>[] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && belongs(item, run[0])) run.push(item);
    else runs.push([item]);
  }
  return runs;
}
