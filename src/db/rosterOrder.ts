import { sql } from 'kysely';
import type { Db } from './tables';

/** Saves the player's own order. Anyone left out of it follows, in the order they had. */
export async function saveRosterOrder(db: Db, characterIds: readonly number[]) {
  const sortIndex = sql<number>`coalesce(
    (select key from json_each(${JSON.stringify(characterIds)}) where value = characters.id),
    sortIndex + ${characterIds.length})`;
  await db.updateTable('characters').set({ sortIndex }).execute();
}
