import { groupBy } from 'es-toolkit';
import { compartmentLabel } from './compartments';

interface Stack {
  itemId: number;
  typeId: number;
  flag: string;
  isCopy: 0 | 1;
  ownName: string | null;
  insideCount: number;
  quantity: number;
  value: number;
}

function likenessOf({ itemId, typeId, flag, isCopy, ownName, insideCount }: Stack) {
  const part = compartmentLabel(flag);
  return part && !ownName && insideCount === 0 ? `${part} ${typeId} ${isCopy}` : `item ${itemId}`;
}

/** Makes one row of like things in one part of a ship, such as six guns in its high slots. */
export function stackAlike<Item extends Stack>(items: readonly Item[]): Item[] {
  return Object.values(groupBy(items, likenessOf)).map((alike) =>
    alike.reduce((stack, item) => ({
      ...stack,
      quantity: stack.quantity + item.quantity,
      value: stack.value + item.value,
    }))
  );
}
