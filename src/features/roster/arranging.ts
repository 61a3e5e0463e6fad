import { sortBy } from 'es-toolkit';

/** Those whose ids are listed come first, in that order. The rest follow as they were. */
export function inOrderOf<Item extends { id: number }>(
  ids: readonly number[],
  items: readonly Item[]
) {
  const places = new Map(ids.map((id, place) => [id, place]));
  return sortBy(items, [({ id }) => places.get(id) ?? ids.length]);
}

export function withMoved<Item>(items: readonly Item[], from: number, to: number): Item[] {
  const moved = [...items];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved;
}
