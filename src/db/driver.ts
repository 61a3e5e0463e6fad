import {
  CompiledQuery,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type Driver,
} from 'kysely';
import type { SqlConnection, SqlValue } from './connection';
import { tableWrittenBy } from './tableUse';
import type { TakeTurn } from './turns';

export type WriteListener = (tables: string[]) => void;

class TurnTakingAdapter extends SqliteAdapter {
  // The driver takes turns by priority, which kysely's own first-come lock would undo.
  override get supportsMultipleConnections() {
    return true;
  }
}

interface Lease extends DatabaseConnection {
  release(): void;
}

function leaseOf(sqlite: SqlConnection, endTurn: () => void, onWritten: WriteListener): Lease {
  const written = new Set<string>();
  return {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery) {
      const { rows, changes } = await sqlite.execute(sql, parameters as SqlValue[]);
      const table = tableWrittenBy(sql);
      if (table && changes > 0) written.add(table);
      return { rows: rows as Row[], numAffectedRows: BigInt(table ? changes : 0) };
    },
    streamQuery() {
      throw new Error('Page through SQLite rows with a limit; they are not streamed.');
    },
    release() {
      endTurn();
      if (written.size > 0) onWritten([...written]);
    },
  };
}

/** Takes a turn for each query or transaction, and then reports the tables that it wrote to. */
export function dialectOf(
  sqlite: SqlConnection,
  takeTurn: TakeTurn,
  onWritten: WriteListener
): Dialect {
  async function run(sql: string) {
    await sqlite.execute(sql, []);
  }

  const driver: Driver = {
    init: async () => {},
    acquireConnection: async () => leaseOf(sqlite, await takeTurn(), onWritten),
    releaseConnection: async (lease: Lease) => lease.release(),
    beginTransaction: () => run('begin immediate'),
    commitTransaction: () => run('commit'),
    // On a full disk SQLite has rolled back already, and this error would hide that cause.
    rollbackTransaction: () => run('rollback').catch(() => {}),
    async destroy() {
      const endTurn = await takeTurn();
      await sqlite.close().finally(endTurn);
    },
  };

  return {
    createAdapter: () => new TurnTakingAdapter(),
    createDriver: () => driver,
    createIntrospector: (db) => new SqliteIntrospector(db),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
