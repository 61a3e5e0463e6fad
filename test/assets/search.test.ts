import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { assetRows } from '@/db/assets/rows';
import { matchesSearch } from '@/features/search';
import { JITA_4_4 } from '~/dev/standIn/world/builders';
import { generateWorld } from '~/dev/standIn/world/generate';
import { launch, NOW } from '../support/launch';
import {
  AMARR_ACADEMY,
  anAssembled,
  aStack,
  CONTAINER,
  JITA_NAME,
  PYERITE,
  RIFTER,
  TRITANIUM,
  within,
} from './goods';
import { contentsOf, launchOwning, listing, rowsByPlace } from './setUp';

test('own names match in any letter case, and signs are plain text', async () => {
  const names = ['Быстрый Ёж', '100% ore', 'a_b', 'Bob’s "best"', 'back\\slash'];
  const ships = names.map(() => anAssembled(RIFTER));
  const assetNames = Object.fromEntries(ships.map(({ item_id }, at) => [item_id, names[at]]));
  const { app } = await launchOwning(ships, { assetNames });
  const found = async (search) =>
    (await rowsByPlace(app, { search }, (row) => row.ownName))[JITA_NAME];

  expect(await found('ёж БЫСТРЫЙ')).toEqual(['Быстрый Ёж']);
  expect(await found('%')).toEqual(['100% ore']);
  expect(await found('_')).toEqual(['a_b']);
  expect(await found("bob's “best")).toEqual(['Bob’s "best"']);
  expect(await found('\\')).toEqual(['back\\slash']);
  expect(await found("' or 1=1 --")).toBeUndefined();
  expect(await found('  RIFTER ')).toEqual(names);
});

test('a ship is listed with the value of all that it holds, however deep', async () => {
  const ship = anAssembled(RIFTER);
  const box = anAssembled(CONTAINER, within(ship, 'Cargo'));
  const ore = [aStack(TRITANIUM, 100_000, within(box)), aStack(PYERITE, 50_000)];
  const { app, pilot } = await launchOwning([...ore, box, ship]);

  expect((await listing(app)).sections[0].rows).toMatchObject([
    { typeName: 'Rifter', value: 400_000, insideValue: 500_000, insideCount: 2 },
    { typeName: 'Pyerite', value: 500_000, insideValue: 0 },
  ]);
  expect(await contentsOf(app, pilot, ship)).toMatchObject([
    { itemId: box.item_id, insideValue: 500_000 },
  ]);
});

test('a search finds and totals what filtering every row would', async () => {
  const world = generateWorld({ seed: 3, now: NOW, pilots: 3, assets: 400, killmails: 0 });
  const app = await launch({ world });
  const all = await assetRows(app.db, { ownerIds: null, search: '' }).execute();
  const partOfAName = fc
    .tuple(
      fc.oneof(
        fc.constantFrom(...all.map((row) => row.typeName)),
        fc.constantFrom(...all.flatMap((row) => row.ownName ?? []))
      ),
      fc.integer({ min: 1, max: 6 })
    )
    .map(([name, length]) => name.slice(0, length));
  const someOwners = fc.option(fc.subarray(world.pilots.map(({ id }) => id)), { freq: 2 });

  const agrees = fc.asyncProperty(partOfAName, someOwners, async (search, ownerIds) => {
    const hits = all
      .filter(({ ownerId }) => ownerIds?.includes(ownerId) ?? true)
      .filter((row) =>
        [row.typeName, row.ownName ?? ''].some((name) => matchesSearch(name, search))
      );
    const found = await rowsByPlace(app, { search, ownerIds }, (row) => row.itemId);

    expect(Object.values(found).flat().sort()).toEqual(hits.map((row) => row.itemId).sort());
    expect((await listing(app, { search, ownerIds })).totals).toEqual({
      itemCount: hits.length,
      quantity: sumBy(hits, (row) => row.quantity),
      value: expect.closeTo(sumBy(hits, (row) => row.value)),
    });
  });
  await fc.assert(agrees, { seed: 3, numRuns: 30 });
});

test('a very broad search gives its whole total at once, and its places as they are needed', async () => {
  const stacksAt = (place, count) =>
    range(count).map((at) => aStack(TRITANIUM, at + 1, { location_id: place }));
  const noHits = aStack(PYERITE, 2e9, { location_id: 60011866 });
  const { app } = await launchOwning([
    ...stacksAt(JITA_4_4, 20_000),
    ...stacksAt(AMARR_ACADEMY, 3),
    noHits,
  ]);
  const search = (extent) => listing(app, { search: 'n' }, extent);

  const first = await search({ lines: 26 });
  expect(first).toMatchObject({
    totals: { itemCount: 20_003 },
    sections: [{ place: { itemCount: 20_000 }, hasMoreRows: true }],
    hasMore: true,
  });
  expect(first.sections[0].rows.map((row) => row.quantity)).toEqual(range(20_000, 19_975, -1));

  const grown = await search({ lines: 52, rowLimits: { [JITA_4_4]: 100 } });
  expect(grown.sections.map(({ rows }) => rows.length)).toEqual([100, 3]);
  expect(grown.hasMore).toBe(false);
});
