import { keyBy } from 'es-toolkit';
import { sql } from 'kysely';
import {
  freshCursor,
  goingFurther,
  hasOlder,
  isBackfilling,
  KILLBOARD_SECTION_ID,
  type Cursor,
} from '@/features/killmails/backfill';
import { NOBODY, type OwnerIds } from '@/features/owners';
import { upsertRows } from '../bulk';
import { ownedBy } from '../owners';
import { readStatus } from '../sync/sectionStatuses';
import type { Db } from '../tables';
import { killmailsOf } from './list';

/** One for each of these characters that is signed in. */
export async function listCursors(db: Db, ownerIds: OwnerIds): Promise<Cursor[]> {
  const characters = await db
    .selectFrom('characters')
    .select('id')
    .where('isSignedOut', '=', 0)
    .where(ownedBy('id', ownerIds))
    .orderBy('sortIndex')
    .execute();
  const saved = await db.selectFrom('killboardCursors').selectAll().execute();
  const byCharacter = keyBy(saved, ({ characterId }) => characterId);
  return characters.map(({ id }) => byCharacter[id] ?? freshCursor(id));
}

export async function moveCursors(db: Db, ownerIds: OwnerIds, move: (cursor: Cursor) => Cursor) {
  const moved = (await listCursors(db, ownerIds)).map(move);
  await upsertRows(db, 'killboardCursors', ['characterId'], moved);
  return moved.length;
}

export const askForOlder = (db: Db, ownerIds: OwnerIds) => moveCursors(db, ownerIds, goingFurther);

export async function readBackfillProgress(db: Db, ownerIds: OwnerIds) {
  const cursors = await listCursors(db, ownerIds);
  const { problem } = await readStatus(db, NOBODY, KILLBOARD_SECTION_ID);
  const counts = await killmailsOf(db, ownerIds)
    .select([
      sql<number>`count(*) filter (where state = 'stored')`.as('stored'),
      sql<number>`count(*) filter (where state = 'wanted' and failures = 0)`.as('waiting'),
      sql<number>`count(*) filter (where state = 'wanted' and failures > 0)`.as('delayed'),
      sql<number>`count(*) filter (where state = 'refused')`.as('refused'),
    ])
    .executeTakeFirstOrThrow();
  const charactersLeft = cursors.filter(isBackfilling).length;
  return {
    ...counts,
    characters: cursors.length,
    charactersLeft,
    hasOlder: cursors.some(hasOlder),
    hasKillboardFailed:
      cursors.some(({ failedAt }) => failedAt !== null) || (charactersLeft > 0 && problem !== null),
  };
}
