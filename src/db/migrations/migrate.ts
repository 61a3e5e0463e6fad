import { sql } from 'kysely';
import type { Db } from '../tables';
import { migrations } from '.';

/** The database was last opened by a later version of Muster. */
export class NewerDatabase extends Error {}

/**
 * Runs the migrations that the database has not had: all of them or, if cut off, none.
 * kysely's own migrator ships beside a computed `import()`, which Hermes cannot compile.
 */
export async function migrate(db: Db) {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
  const done = rows[0]?.user_version ?? 0;
  if (done > migrations.length) throw new NewerDatabase();
  if (done === migrations.length) return;

  await db.transaction().execute(async (tx) => {
    for (const statement of migrations.slice(done).flat()) await sql.raw(statement).execute(tx);
    await sql.raw(`pragma user_version = ${migrations.length}`).execute(tx);
  });
}
