import { Database, type Statement } from 'node-sqlite3-wasm';
import { attempt } from 'es-toolkit';
import type { SqlConnection, SqlValue } from '@/db/connection';

/** Real SQLite in memory, for tests and benchmarks in Node. */
export function openNodeSqlite(): SqlConnection {
  const sqlite = new Database();
  const prepared = new Map<string, Statement>();

  function discard(sql: string) {
    // Finalising a statement that failed reports that failure again.
    attempt(() => prepared.get(sql)?.finalize());
    prepared.delete(sql);
  }

  function all(sql: string, values: SqlValue[] = []) {
    const statement = prepared.get(sql) ?? sqlite.prepare(sql);
    prepared.set(sql, statement);
    try {
      return statement.all(values);
    } catch (error) {
      discard(sql);
      throw error;
    }
  }

  return {
    async execute(sql, values) {
      const rows = all(sql, values);
      return { rows, changes: Number(all('select changes() as count')[0]?.count) };
    },
    async close() {
      [...prepared.keys()].forEach(discard);
      sqlite.close();
    },
  };
}
