import { seedGameData } from '@/db/gameData/seed';
import { openDatabase } from '@/db/openDatabase';
import { CATEGORY, SKILL, TYPE } from '@/features/gameData/ids';
import { openNodeSqlite } from '~/dev/node/nodeSqlite';
import { camelCase } from 'es-toolkit';

let db;
beforeAll(async () => {
  ({ db } = await openDatabase(openNodeSqlite()));
  await seedGameData(db);
});

const row = (table, id) => db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();
const detailsOf = (table, typeId) =>
  db.selectFrom(table).selectAll().where('typeId', '=', typeId).execute();

test('a hull has its class and its skill', async () => {
  expect(await row('itemTypes', 587)).toMatchObject({ name: 'Rifter', categoryId: CATEGORY.ship });
  expect(await detailsOf('requiredSkills', 587)).toMatchObject([{ skillId: 3329, level: 1 }]);
  expect(await row('skillTypes', 3329)).toEqual({
    id: 3329,
    rank: 2,
    primaryAttribute: 'perception',
    secondaryAttribute: 'willpower',
  });
});

test('an implant has its bonus', async () => {
  expect(await detailsOf('implantBonuses', 10216)).toMatchObject([
    { attribute: 'perception', bonus: 4 },
  ]);
});

test.each(Object.entries({ ...TYPE, ...SKILL }))('%s is the type so named', async (key, id) => {
  expect(camelCase((await row('itemTypes', id)).name)).toBe(key);
});

test('a system whose name looks like a number keeps it, and is a place too', async () => {
  expect(await row('solarSystems', 30003270)).toMatchObject({
    name: '6E-578',
    regionId: 10000041,
    security: expect.closeTo(-0.050885, 5),
  });
  expect(await row('places', 30003270)).toMatchObject({ name: '6E-578', systemId: 30003270 });
  expect(await row('places', 60003760)).toMatchObject({
    name: 'Jita IV - Moon 4 - Caldari Navy Assembly Plant',
    systemId: 30000142,
  });
});

test.each([
  ['itemTypes', 'groupId', 'itemGroups'],
  ['requiredSkills', 'skillId', 'skillTypes'],
  ['schematics', 'productTypeId', 'itemTypes'],
  ['solarSystems', 'regionId', 'regions'],
  ['places', 'systemId', 'solarSystems'],
])('every %s.%s is in %s', async (table, column, target) => {
  const known = db.selectFrom(target).select('id');
  expect(await db.selectFrom(table).selectAll().where(column, 'not in', known).execute()).toEqual(
    []
  );
});

test.each(['itemTypes', 'itemGroups', 'schematics', 'regions', 'places'])(
  'all %s have names',
  async (table) => {
    expect(await db.selectFrom(table).selectAll().where('name', '=', '').execute()).toEqual([]);
  }
);
