import { openDatabaseAsync } from 'expo-sqlite';
import { Database } from 'node-sqlite3-wasm';
import { sqlite } from '@/platform/sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

/** Real SQLite, stepped the way expo-sqlite's native side steps it. */
async function open() {
  const database = new Database();
  const statements = [];
  jest.mocked(openDatabaseAsync).mockResolvedValue({
    async prepareAsync(sql) {
      const statement = database.prepare(sql);
      statements.push(statement);
      return {
        async executeAsync(values) {
          const cursor = statement.iterate(values);
          const first = cursor.next();
          return {
            changes: database.get('select changes() as count').count,
            getAllAsync: async () => (first.done ? [] : [first.value, ...cursor]),
          };
        },
        finalizeAsync: async () => statement.finalize(),
      };
    },
    closeAsync: async () => database.close(),
  });
  const connection = await sqlite.open();
  await connection.execute('create table ships (id integer primary key)', []);
  return { connection, statements, live: () => statements.filter((each) => !each.isFinalized) };
}

test('a statement is prepared once and run with new values each time', async () => {
  const { connection, statements } = await open();
  for (const id of [1, 2, 3]) await connection.execute('insert into ships values (?)', [id]);
  const after = (id) => connection.execute('select id from ships where id > ?', [id]);

  expect((await after(1)).rows).toEqual([{ id: 2 }, { id: 3 }]);
  expect((await after(2)).rows).toEqual([{ id: 3 }]);
  expect(statements).toHaveLength(3);
});

test('a write counts its changes, whether or not it returns rows', async () => {
  const { connection } = await open();
  const changesOf = async (sql) => (await connection.execute(sql, [])).changes;

  expect(await changesOf('insert into ships values (1), (2), (3) returning id')).toBe(3);
  expect(await changesOf('delete from ships where id = 9 returning id')).toBe(0);
  expect(await changesOf('delete from ships where id > 1')).toBe(2);
});

test('a failed statement reports its own cause and can be run again', async () => {
  const { connection } = await open();
  const insert = (id) => connection.execute('insert into ships values (?)', [id]);
  await insert(1);

  await expect(insert(1)).rejects.toThrow('UNIQUE constraint failed');
  expect((await insert(2)).changes).toBe(1);
});

test('only recent statements are kept, and none after closing', async () => {
  const { connection, live } = await open();
  for (let id = 0; id < 500; id++) await connection.execute(`select ${id}`, []);
  expect(live().length).toBeLessThan(110);

  await connection.close();
  expect(live()).toEqual([]);
});

test('the same read, several times at once, gives each its own rows', async () => {
  const { connection, live } = await open();
  await connection.execute('insert into ships values (1), (2), (3)', []);
  const countAfter = async (id) =>
    (await connection.execute('select id from ships where id > ?', [id])).rows.length;
  await countAfter(0);

  expect(await Promise.all([0, 1, 2].map(countAfter))).toEqual([3, 2, 1]);
  await connection.close();
  expect(live()).toEqual([]);
});
