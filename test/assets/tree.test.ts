import fc from 'fast-check';
import { byCompartment } from '@/features/assets/compartments';
import { stackAlike } from '@/features/assets/stacks';
import { NOWHERE, stowByRoot } from '@/features/assets/tree';
import { TYPE } from '@/features/gameData/ids';

const STATIONS = [60000001, 60000002];
const NOT_GOODS = [TYPE.office, TYPE.alliance];
const isGoods = ({ typeId }) => !NOT_GOODS.includes(typeId);

// Any item may be in any other, in itself, or in one that is not listed.
const anyList = fc
  .array(
    fc.record({
      typeId: fc.constantFrom(34, 35, 587, 3467, ...NOT_GOODS),
      locationId: fc.oneof(fc.constantFrom(...STATIONS), fc.integer({ min: 1, max: 12 })),
      quantity: fc.integer({ min: 1, max: 9 }),
      isAssembled: fc.boolean(),
    }),
    { maxLength: 25, size: 'max' }
  )
  .map((items) => items.map((item, at) => ({ ...item, itemId: at + 1, flag: 'Hangar' })));

function climb(list, item) {
  const above = [];
  for (let { locationId } = item; ; { locationId } = above.at(-1)) {
    const holder = list.find(({ itemId }) => itemId === locationId);
    if (!holder) return { rootId: locationId, above };
    if (above.includes(holder)) return { rootId: NOWHERE, above };
    above.push(holder);
  }
}

const stowedFrom = (list) =>
  [...stowByRoot(list)].flatMap(([rootId, hangar]) =>
    hangar.map((item) => ({ ...item, rootId, hangar }))
  );

const check = (predicate) => fc.assert(fc.property(anyList, predicate), { seed: 7, numRuns: 300 });

test('every piece of goods is stowed once, under the root that climbing reaches', () => {
  check((list) => {
    expect(stowedFrom(list).sort((a, b) => a.itemId - b.itemId)).toMatchObject(
      list.filter(isGoods).map((item) => ({
        itemId: item.itemId,
        rootId: climb(list, item).rootId,
        quantity: item.isAssembled ? 1 : item.quantity,
      }))
    );
  });
});

test('an item is followed by exactly what it holds, and names its nearest holder', () => {
  const idsOf = (items) => new Set(items.map(({ itemId }) => itemId));
  check((list) => {
    for (const stowed of stowedFrom(list).filter(({ rootId }) => rootId !== NOWHERE)) {
      const { hangar, position, insideCount, holderPosition } = stowed;
      const item = list[stowed.itemId - 1];
      const held = list.filter(
        (other) => isGoods(other) && climb(list, other).above.includes(item)
      );
      expect(idsOf(hangar.slice(position, position + insideCount))).toEqual(idsOf(held));
      expect(hangar[holderPosition - 1]?.itemId).toBe(
        climb(list, item).above.find(isGoods)?.itemId
      );
    }
  });
});

test('a ship’s parts are named in plain words, in the fitting window’s order', () => {
  const labelsOf = (...flags) =>
    byCompartment(flags.map((flag) => ({ flag }))).map(({ label }) => label);

  expect(labelsOf('Novelty', 'Cargo', 'LoSlot1', 'QuafeBay', 'HiSlot0', 'HiSlot7')).toEqual([
    'High slot',
    'Low slot',
    'Cargo',
    'Special hold',
    'Other',
  ]);
  expect(labelsOf('Locked', 'Unlocked', 'AutoFit')).toEqual(['Contents']);
});

test('like things in one part of a ship are one row, unless named, copied or holding something', () => {
  const gun = { typeId: 1, quantity: 1, value: 5, isCopy: 0, insideCount: 0, ownName: null };
  const items = [
    { flag: 'HiSlot0' },
    { flag: 'HiSlot1' },
    { flag: 'Cargo' },
    { flag: 'Cargo', isCopy: 1 },
    { flag: 'Cargo', ownName: 'Spare' },
    { flag: 'Cargo', insideCount: 1 },
  ].map((item, itemId) => ({ ...gun, ...item, itemId }));

  expect(stackAlike(items)).toEqual([{ ...items[0], quantity: 2, value: 10 }, ...items.slice(2)]);
});
