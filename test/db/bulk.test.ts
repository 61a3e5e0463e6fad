import { insertRows, replaceRows, upsertRows } from '@/db/bulk';
import { openDatabase } from '@/db/openDatabase';
import { openNodeSqlite } from '~/dev/node/nodeSqlite';

const open = () => openDatabase(openNodeSqlite());
const placesIn = (db) => db.selectFrom('places').selectAll().orderBy('id').execute();

test('text and ids past 32 bits are stored as given', async () => {
  const { db } = await open();
  const places = [
    { id: 1, name: '6E-578', systemId: null },
    { id: 1_035_466_617_946, name: `Bob's "100%" \\ home'); -- 🚀`, systemId: 30000142 },
  ];
  await insertRows(db, 'places', places);
  expect(await placesIn(db)).toEqual(places);
});

test('an upsert reports a write only when a row differs', async () => {
  const { db, onWritten } = await open();
  await insertRows(db, 'places', [{ id: 1, name: 'Home', systemId: null }]);
  const written = [];
  onWritten((tables) => written.push(...tables));

  await upsertRows(db, 'places', ['id'], [{ id: 1, name: 'Home', systemId: null }]);
  expect(written).toEqual([]);
  await upsertRows(db, 'places', ['id'], [{ id: 1, name: 'Away', systemId: null }]);
  expect(written).toEqual(['places']);
});

test('replacing leaves rows outside the scope alone', async () => {
  const { db } = await open();
  await insertRows(db, 'places', [
    { id: 1, name: 'Old', systemId: 7 },
    { id: 2, name: 'Other', systemId: 8 },
  ]);
  await replaceRows(db, 'places', { systemId: 7 }, [{ id: 3, name: 'New' }]);
  expect((await placesIn(db)).map((place) => place.name)).toEqual(['Other', 'New']);
});
