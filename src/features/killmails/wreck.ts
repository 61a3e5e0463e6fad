import { groupBy, partition, sortBy, sumBy } from 'es-toolkit';
import { CATEGORY } from '../gameData/ids';
import { bayOf, BAYS, RACKS, type Bay } from './bays';
import { quantityOf, type LostItem } from './killmail';

export interface TypeFacts {
  name: string | null;
  categoryId: number | null;
  price: number | null;
}

/** What a ship carried, and what is known of each type. */
export interface Wreck {
  shipTypeId: number;
  items: readonly LostItem[];
  types: Record<number, TypeFacts>;
}

const FATES = ['dropped', 'destroyed'] as const;

export interface WreckLine extends Omit<TypeFacts, 'price'> {
  typeId: number;
  isCopy: boolean;
  fate: (typeof FATES)[number];
  quantity: number;
  /** Null when the type has no price. */
  value: number | null;
  /** Loaded in the module, or packed in the container, above it. */
  isInside: boolean;
}

export const itemsIn = ({ items }: Wreck, bay: Bay) =>
  items.filter(({ flag }) => bayOf(flag) === bay);

/** A rack's filled slots. A charge shares its weapon's flag, and may be listed before it. */
export function slotsOf(wreck: Wreck, rack: Bay) {
  const categoryOf = ({ typeId }: LostItem) => wreck.types[typeId]?.categoryId ?? null;
  return Object.values(groupBy(itemsIn(wreck, rack), ({ flag }) => flag)).map((inSlot) => {
    // A type newer than the game data has no category, but a module is never a stack.
    const [fitted] = sortBy(
      inSlot.filter((item) => categoryOf(item) !== CATEGORY.charge),
      [(item) => Number(categoryOf(item) === null), quantityOf]
    );
    return { fitted, charges: inSlot.filter((item) => item !== fitted) };
  });
}

/** Like stacks become one line for each fate, the most valuable first. */
function linesOf({ types }: Wreck, items: readonly LostItem[], isInside: boolean): WreckLine[] {
  const lines = new Map<string, WreckLine>();
  for (const item of items) {
    const { typeId, isCopy } = item;
    const { name = null, categoryId = null, price = null } = types[typeId] ?? {};
    const each = isCopy ? 0 : price;
    for (const fate of FATES.filter((one) => item[one] > 0)) {
      const key = `${typeId} ${isCopy} ${fate}`;
      const quantity = (lines.get(key)?.quantity ?? 0) + item[fate];
      const value = each === null ? null : each * quantity;
      lines.set(key, { typeId, name, categoryId, isCopy, fate, quantity, value, isInside });
    }
  }
  return sortBy([...lines.values()], [({ value }) => -(value ?? 0)]);
}

function packedLines(wreck: Wreck, items: readonly LostItem[], isInside = false) {
  const [containers, loose] = partition(items, (item) => !!item.contents?.length);
  const packed = containers.flatMap((container) => [
    ...linesOf(wreck, [container], isInside),
    ...linesOf(wreck, container.contents ?? [], true),
  ]);
  return [...linesOf(wreck, loose, isInside), ...packed];
}

const rackLines = (wreck: Wreck, rack: Bay) =>
  slotsOf(wreck, rack).flatMap(({ fitted, charges }) => [
    ...packedLines(wreck, fitted ? [fitted] : []),
    ...packedLines(wreck, charges, fitted !== undefined),
  ]);

export function baysOf(wreck: Wreck) {
  return BAYS.map((bay) => ({
    bay,
    lines: RACKS.includes(bay) ? rackLines(wreck, bay) : packedLines(wreck, itemsIn(wreck, bay)),
  })).filter(({ lines }) => lines.length > 0);
}

export const worthOf = (lines: readonly WreckLine[]) => sumBy(lines, ({ value }) => value ?? 0);
