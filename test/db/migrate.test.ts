import { NewerDatabase } from '@/db/migrations/migrate';
import { openDatabase } from '@/db/openDatabase';
import { openNodeSqlite } from '~/dev/node/nodeSqlite';

test('opening a database again keeps its rows', async () => {
  const sqlite = openNodeSqlite();
  const first = await openDatabase(sqlite);
  await first.db.insertInto('owners').values({ id: 1, kind: 'character', name: 'Ada' }).execute();
  const { db } = await openDatabase(sqlite);

  expect(await db.selectFrom('owners').select('name').execute()).toEqual([{ name: 'Ada' }]);
});

test('an upgrade that fails leaves the schema as it was', async () => {
  const sqlite = openNodeSqlite();
  await sqlite.execute('create table sectionStatuses (inTheWay)', []);

  await expect(openDatabase(sqlite)).rejects.toThrow('already exists');
  const { rows } = await sqlite.execute('select name from sqlite_schema', []);
  expect(rows).toEqual([{ name: 'sectionStatuses' }]);
});

test('a database from a newer version is refused', async () => {
  const sqlite = openNodeSqlite();
  await sqlite.execute('pragma user_version = 9999', []);

  await expect(openDatabase(sqlite)).rejects.toThrow(NewerDatabase);
});
