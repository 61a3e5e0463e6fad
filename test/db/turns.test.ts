import { noop } from 'es-toolkit';
import { insertRows } from '@/db/bulk';
import { openDatabase } from '@/db/openDatabase';
import { openNodeSqlite } from '~/dev/node/nodeSqlite';

const placesIn = (db) => db.selectFrom('places').selectAll().execute();
const addPlace = (db, id) => insertRows(db, 'places', [{ id, name: 'Place' }]);

/** SQLite that, as on a phone, answers from another thread. */
async function open() {
  const sqlite = openNodeSqlite();
  const running = { now: 0, most: 0 };
  const database = await openDatabase({
    ...sqlite,
    async execute(...statement) {
      running.most = Math.max(running.most, ++running.now);
      await new Promise(setImmediate);
      running.now--;
      return sqlite.execute(...statement);
    },
  });
  return { ...database, running };
}

test("a screen's read goes ahead of waiting sync work", async () => {
  const { readerDb, syncDb } = await open();
  const writes = [1, 2, 3, 4].map((id) => syncDb.transaction().execute((tx) => addPlace(tx, id)));
  await writes[0];
  expect((await placesIn(readerDb(noop))).length).toBeLessThan(3);
  await Promise.all(writes);
});

test("screens' reads go out together, and name the tables that they used", async () => {
  const { readerDb, running } = await open();
  const used = [];
  const db = readerDb((tables) => used.push(...tables));

  await Promise.all([placesIn(db), db.selectFrom('names').selectAll().execute()]);

  expect(running.most).toBe(2);
  expect(used).toEqual(['places', 'names']);
});

test('no read sees half a transaction, and one that fails holds nothing up', async () => {
  const { readerDb, syncDb } = await open();
  const db = readerDb(noop);
  const reads = [];

  await syncDb.transaction().execute(async (tx) => {
    for (const id of [1, 2, 3]) {
      await addPlace(tx, id);
      reads.push(placesIn(db));
    }
  });
  await expect(db.selectFrom('nowhere').selectAll().execute()).rejects.toThrow('no such table');
  await addPlace(syncDb, 4);

  expect((await Promise.all(reads)).map((places) => places.length)).toEqual([3, 3, 3]);
  expect(await placesIn(db)).toHaveLength(4);
});

test("reads do not overtake the player's save", async () => {
  const { db, readerDb } = await open();
  const reader = readerDb(noop);
  await placesIn(reader);

  const [before, , after] = await Promise.all([
    placesIn(reader),
    addPlace(db, 1),
    placesIn(reader),
  ]);

  expect([before.length, after.length]).toEqual([0, 1]);
});
