import { readHullPlaces, readOwnedHulls } from '@/db/assets/ownedHulls';
import { TYPE } from '@/features/gameData/ids';
import { MINUTE } from '@/features/time';
import { JITA } from '~/dev/standIn/world/builders';
import { anAssembled, aStack, AUTOCANNON, JITA_NAME, RIFTER, TRITANIUM, within } from './goods';
import { contentsOf, launchOwning, listing, rowsByPlace } from './setUp';

const rifter = anAssembled(RIFTER);
const aboard = [
  anAssembled(AUTOCANNON, within(rifter, 'HiSlot0')),
  aStack(TRITANIUM, 2, within(rifter, 'Cargo')),
];
const flying = (hull, name = 'Old Faithful') => ({
  ship_item_id: hull.item_id,
  ship_type_id: hull.type_id,
  ship_name: name,
});

test('modules that point at an absent ship show inside it, and the hull is owned', async () => {
  const { app, pilot } = await launchOwning([...aboard, aStack(RIFTER, 2)], {
    ship: flying(rifter),
  });

  expect(await rowsByPlace(app, {}, (row) => row.ownName)).toEqual({
    [JITA_NAME]: ['Old Faithful', null],
  });
  expect(await contentsOf(app, pilot, rifter)).toMatchObject([
    { typeId: AUTOCANNON },
    { typeId: TRITANIUM },
  ]);
  expect(await readOwnedHulls(app.db, pilot.id)).toEqual([{ typeId: RIFTER, quantity: 3 }]);
  expect(await readHullPlaces(app.db, RIFTER)).toMatchObject([
    { ownerName: pilot.name, placeName: JITA_NAME, quantity: 3 },
  ]);
  expect((await listing(app)).totals.value).toBe(2_200_010);
});

test('a flown ship that is listed counts once', async () => {
  const { app, pilot } = await launchOwning([rifter, ...aboard], { ship: flying(rifter) });

  expect(await readOwnedHulls(app.db, pilot.id)).toEqual([{ typeId: RIFTER, quantity: 1 }]);
});

test('the ship follows its pilot between lists, and is never taken for a structure', async () => {
  const { app, pilot } = await launchOwning(aboard);
  const after = async (change) => {
    Object.assign(pilot, change);
    await app.syncAfter(MINUTE);
    return rowsByPlace(app);
  };

  expect(await after({ ship: flying(rifter) })).toEqual({ [JITA_NAME]: ['Rifter'] });
  expect(await after({ location: { solar_system_id: JITA } })).toEqual({ Jita: ['Rifter'] });
  const capsule = flying(anAssembled(TYPE.capsule), 'Egg');
  expect(await after({ ship: capsule })).toEqual({ Jita: ['Rifter', 'Capsule'] });
  expect(await after({ ship: flying(rifter) })).toEqual({ Jita: ['Rifter'] });

  expect(await contentsOf(app, pilot, rifter)).toHaveLength(2);
  expect((await listing(app, { search: 'egg' })).totals.itemCount).toBe(0);
  expect((await listing(app, { search: 'rifter' })).totals.itemCount).toBe(1);
  expect(app.requests(/\/assets$/)).toHaveLength(1);
  expect(app.requests(/structures/)).toEqual([]);
});
