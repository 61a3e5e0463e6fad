import { without } from 'es-toolkit';
import { sql } from 'kysely';
import { TYPE_PATH } from './gameData/typeReplies';
import { mentionOwnRows } from './names/ownMentions';
import { ALL_TABLES, tablesOfKind } from './tableKinds';
import type { Db, Tables } from './tables';

async function empty(tx: Db, tables: readonly (keyof Tables)[]) {
  for (const table of tables) await tx.deleteFrom(table).execute();
  await tx.insertInto('priceList').values({ edition: 0 }).execute();
}

/** Deletes all that can be fetched again, with the ETags and statuses that vouched for it. */
export async function deleteCachedRows(tx: Db) {
  await empty(tx, without(tablesOfKind('cache'), 'heldPages'));
  // Game data stays, and so do its ETags.
  await tx.deleteFrom('heldPages').where('path', 'not like', `${TYPE_PATH}%`).execute();
  // Or a queue that is merely not here would pass for an empty one.
  await tx.updateTable('characters').set({ isQueueKnown: 0 }).execute();
  await mentionOwnRows(tx);
}

/** Game data goes too, since the structures and planets that it has learnt tell where one lives. */
export async function deleteAllRows(tx: Db) {
  await empty(tx, ALL_TABLES);
  await sql`delete from sqlite_sequence`.execute(tx);
}

/** Deleted rows linger in the file and in its log until both are rewritten. */
export async function compact(db: Db) {
  await sql`vacuum`.execute(db);
  await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
