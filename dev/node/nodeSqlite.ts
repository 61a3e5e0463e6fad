import { Database } from 'node-sqlite3-wasm';
import type { SqlConnection } from '@/db/connection';

/** Real SQLite for tests and benchmarks in Node. In memory, unless given a file. */
export function openNodeSqlite(file?: string): SqlConnection {
  const sqlite = new Database(file);
  return {
    async execute(sql, values) {
      const rows = sqlite.all(sql, values);
      return { rows, changes: Number(sqlite.get('select changes() as count')?.count) };
    },
    close: async () => sqlite.close(),
  };
}
