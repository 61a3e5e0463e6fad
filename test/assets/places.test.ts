import { readAssetTotals } from '@/db/assets/totals';
import { stowageLabel } from '@/features/assets/wording';
import { TYPE } from '@/features/gameData/ids';
import { HOUR } from '@/features/time';
import { JITA } from '~/dev/standIn/world/builders';
import {
  anAssembled,
  aStack,
  CONTAINER,
  JITA_NAME,
  PYERITE,
  RIFTER,
  RIFTER_BLUEPRINT,
  TRITANIUM,
  within,
} from './goods';
import { launchDirecting, launchOwning, listing, rowsByPlace, statusOf } from './setUp';

const ASTRAHUS = 35832;
const withStowage = (row) => [row.typeName, stowageLabel(row)];

test('a copy is worth nothing, a singleton counts once, and new prices revalue it all', async () => {
  const { app, pilot } = await launchOwning([
    anAssembled(RIFTER_BLUEPRINT, { is_blueprint_copy: true }),
    anAssembled(RIFTER, { quantity: -1 }),
    anAssembled(CONTAINER),
    aStack(TRITANIUM, 10),
    aStack(PYERITE, 100),
  ]);
  expect(await readAssetTotals(app.db)).toEqual([
    { ownerId: pilot.id, value: 401_050, itemCount: 5, isPriced: true },
  ]);
  expect((await listing(app, { search: 'blueprint' })).totals).toMatchObject({
    itemCount: 1,
    value: 0,
  });

  app.world.prices[0].average_price = 7;
  await app.syncAfter(2 * HOUR);

  expect(await readAssetTotals(app.db)).toMatchObject([{ value: 401_070, isPriced: true }]);
  expect((await listing(app)).sections[0].place).toMatchObject({
    value: 401_070,
    security: expect.closeTo(0.95),
  });
});

test('asset safety is a place of its own, whose name is never asked for', async () => {
  const wrap = anAssembled(TYPE.assetSafetyWrap, {
    location_id: 2004,
    location_flag: 'AssetSafety',
  });
  const { app } = await launchOwning([wrap, aStack(TRITANIUM, 1, within(wrap, 'Hangar'))]);

  expect(await rowsByPlace(app)).toEqual({ 'Asset Safety': ['Tritanium'] });
  expect(app.requests().flatMap(({ ids = [] }) => ids)).not.toContain(2004);
  expect(app.requests(/structures/)).toEqual([]);
});

test('a wrap delivered to a station is there to be opened', async () => {
  const wrap = anAssembled(TYPE.assetSafetyWrap, { location_flag: 'AssetSafety' });
  const { app } = await launchOwning([wrap, aStack(TRITANIUM, 1, within(wrap, 'Hangar'))]);

  expect(await listing(app)).toMatchObject({
    totals: { itemCount: 2, value: 5 },
    sections: [{ rows: [{ typeName: 'Asset Safety Wrap', insideCount: 1 }] }],
  });
});

test('a new flag, a closed structure and a cycle hide no goods', async () => {
  const knot = anAssembled(CONTAINER);
  const { app, pilot } = await launchOwning([
    aStack(TRITANIUM, 1, { location_flag: 'SomethingNew' }),
    aStack(PYERITE, 1, { location_id: 1_030_000_000_001 }),
    { ...knot, ...within(knot) },
  ]);

  expect(await rowsByPlace(app)).toEqual({
    [JITA_NAME]: ['Tritanium'],
    'Unknown structure': ['Pyerite'],
    'Unknown location': ['Small Secure Container'],
  });
  expect(await statusOf(app, pilot)).toMatchObject({ problem: null });
});

test('a corporation’s goods are in divisions, at a station or in its own structure', async () => {
  const citadel = anAssembled(ASTRAHUS, { location_id: JITA, location_flag: 'AutoFit' });
  const rented = anAssembled(TYPE.office, { location_flag: 'OfficeFolder' });
  const own = anAssembled(TYPE.office, within(citadel, 'OfficeFolder'));
  const box = anAssembled(CONTAINER, within(rented, 'CorpSAG3'));
  const goods = [aStack(TRITANIUM, 1, within(box)), aStack(PYERITE, 1, within(own, 'CorpSAG7'))];
  const home = { id: citadel.item_id, name: 'Jita - Home', solar_system_id: JITA, owner_id: 1 };
  const { app, director } = await launchDirecting(
    {
      assets: [...goods, box, rented, own, citadel, anAssembled(TYPE.alliance)],
      assetNames: { [box.item_id]: 'Ore' },
    },
    { structures: [{ ...home, access: 'everyone' }] }
  );
  await app.linkDirector(director);

  expect(await rowsByPlace(app, {}, withStowage)).toEqual({
    [JITA_NAME]: [['Small Secure Container', 'Division 3']],
    'Jita - Home': [['Pyerite', 'Division 7']],
    Jita: [['Astrahus', '']],
  });
  expect(await rowsByPlace(app, { search: 'trit' }, stowageLabel)).toEqual({
    [JITA_NAME]: ['Division 3 · In Ore (Small Secure Container)'],
  });
  expect(app.requests(/assets\/names/)).toMatchObject([{ ids: [box.item_id], status: 200 }]);
});
