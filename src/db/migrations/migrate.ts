import { sql } from 'kysely';
import type { Db } from '../tables';
import { migrations } from '.';

/**
 * Runs the migrations that the database has not had: all of them or, if cut off, none.
 * kysely's own migrator ships beside a computed `import()`, which Hermes cannot compile.
 */
export async function migrate(db: Db) {
  const all = Object.values(migrations);
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
  const done = rows[0]?.user_version ?? 0;
  if (done > all.length) throw new Error('The database is from a newer version of Muster.');
  if (done === all.length) return;

  await db.transaction().execute(async (tx) => {
    for (const migration of all.slice(done)) await migration.up(tx);
    await sql.raw(`pragma user_version = ${all.length}`).execute(tx);
  });
}
