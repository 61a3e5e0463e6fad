import {
  CompiledQuery,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type Driver,
} from 'kysely';
import PQueue from 'p-queue';
import type { SqlConnection, SqlValue } from './connection';
import { tableWrittenBy } from './tableUse';

class SharedConnectionAdapter extends SqliteAdapter {
  // The driver takes turns by priority, which kysely's own first-come lock would undo.
  override get supportsMultipleConnections() {
    return true;
  }
}

/**
 * Shares one SQLite connection between kysely dialects, which take turns by priority.
 * After each turn, reports the tables that it wrote to.
 */
export function shareConnection(sqlite: SqlConnection, onWritten: (tables: string[]) => void) {
  const turns = new PQueue({ concurrency: 1 });
  const written = new Set<string>();
  let endTurn = () => {};

  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery) {
      const { rows, changes } = await sqlite.execute(sql, parameters as SqlValue[]);
      const table = tableWrittenBy(sql);
      if (table && changes > 0) written.add(table);
      return { rows: rows as Row[], numAffectedRows: BigInt(table ? changes : 0) };
    },
    streamQuery() {
      throw new Error('Page through SQLite rows with a limit; they are not streamed.');
    },
  };

  async function run(sql: string) {
    await connection.executeQuery(CompiledQuery.raw(sql));
  }

  const driverAt = (priority: number): Driver => ({
    init: async () => {},
    acquireConnection: () =>
      new Promise((begin) => {
        const turn = () =>
          new Promise<void>((end) => {
            endTurn = end;
            begin(connection);
          });
        void turns.add(turn, { priority });
      }),
    async releaseConnection() {
      const tables = [...written];
      written.clear();
      endTurn();
      if (tables.length > 0) onWritten(tables);
    },
    beginTransaction: () => run('begin immediate'),
    commitTransaction: () => run('commit'),
    // On a full disk SQLite has rolled back already, and this error would hide that cause.
    rollbackTransaction: () => run('rollback').catch(() => {}),
    destroy: () => turns.add(() => sqlite.close()),
  });

  return (priority: number): Dialect => ({
    createAdapter: () => new SharedConnectionAdapter(),
    createDriver: () => driverAt(priority),
    createIntrospector: (db) => new SqliteIntrospector(db),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  });
}
