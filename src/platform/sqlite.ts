import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { SqlConnection } from '@/db/connection';

const FILE = 'muster.db';
const STATEMENTS_KEPT = 100;

async function open(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(FILE);
  // Keeping a statement saves two of its trips to native code. Least recently used first.
  const prepared = new Map<string, SQLiteStatement>();

  async function finalizeAllBut(count: number) {
    for (const [sql, statement] of prepared) {
      if (prepared.size <= count) return;
      prepared.delete(sql);
      await statement.finalizeAsync();
    }
  }

  async function keep(sql: string, statement: SQLiteStatement) {
    const twin = prepared.get(sql);
    prepared.set(sql, statement);
    await twin?.finalizeAsync();
  }

  return {
    async execute(sql, values) {
      await finalizeAllBut(STATEMENTS_KEPT);
      // Taken out while it runs, so that the same read at the same time gets one of its own.
      const kept = prepared.get(sql);
      prepared.delete(sql);
      const statement = kept ?? (await database.prepareAsync(sql));
      try {
        const result = await statement.executeAsync(values);
        const rows = await result.getAllAsync();
        await keep(sql, statement);
        // `changes` is read at the first row, before SQLite has counted a write that returns rows.
        return { rows, changes: rows.length || result.changes };
      } catch (error) {
        // Finalising a failed statement fails too, with a message that hides the cause.
        await statement.finalizeAsync().catch(() => {});
        throw error;
      }
    },
    async close() {
      await finalizeAllBut(0);
      await database.closeAsync();
    },
  };
}

export const sqlite = { open, erase: () => deleteDatabaseAsync(FILE) };
