import { insertRows } from '@/db/bulk';
import { seedGameData } from '@/db/gameData/seed';
import { openDatabase } from '@/db/openDatabase';
import { openNodeSqlite } from '~/dev/node/nodeSqlite';
import { buildBundle } from '~/scripts/gameData/buildBundle';
import { RECORDS, sourceOf } from './tinyUniverse';

async function anEdition(changes = {}) {
  const { bundle, edition } = await buildBundle(sourceOf({ ...RECORDS, ...changes }));
  return { bundle, edition, load: jest.fn(async () => bundle) };
}

const ONE_REQUIREMENT = {
  typeDogma: [
    {
      typeID: 1001,
      dogmaAttributes: [
        { attributeID: 182, value: 3330 },
        { attributeID: 277, value: 2 },
      ],
    },
  ],
};

let db;
const all = (table) => db.selectFrom(table).selectAll().execute();

beforeEach(async () => {
  ({ db } = await openDatabase(openNodeSqlite()));
  await seedGameData(db, await anEdition());
});

test('an edition that is seeded already is not even loaded', async () => {
  const same = await anEdition();
  await seedGameData(db, same);
  expect(same.load).not.toHaveBeenCalled();
});

test('a new edition replaces what it has, and keeps what the device learnt', async () => {
  const structure = { id: 1_035_000_000_001, name: 'Home', systemId: 30000001 };
  const learnt = { typeId: 99_000, position: 0, skillId: 3327, level: 5 };
  await insertRows(db, 'places', [structure]);
  await insertRows(db, 'itemTypes', [{ id: 99_000, name: 'Newer Ship', isPublished: true }]);
  await insertRows(db, 'requiredSkills', [learnt]);

  const next = await anEdition(ONE_REQUIREMENT);
  await seedGameData(db, next);

  expect(await all('gameDataEdition')).toEqual([next.edition]);
  expect(await all('requiredSkills')).toEqual([
    { typeId: 1001, position: 0, skillId: 3330, level: 2 },
    learnt,
  ]);
  expect(await all('places')).toContainEqual(structure);
  expect((await all('itemTypes')).map(({ id }) => id)).toEqual([1001, 1002, 99_000]);
});

test('seeding that fails half way leaves the earlier edition whole', async () => {
  const before = [await all('gameDataEdition'), await all('requiredSkills')];
  const broken = await anEdition(ONE_REQUIREMENT);
  broken.bundle.places.rows.push([60000002, null, 30000001]);

  await expect(seedGameData(db, broken)).rejects.toThrow('NOT NULL');
  expect([await all('gameDataEdition'), await all('requiredSkills')]).toEqual(before);
});
