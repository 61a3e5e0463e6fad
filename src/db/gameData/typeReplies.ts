import { sql } from 'kysely';
import { NOBODY } from '@/features/owners';
import { DAY } from '@/features/time';
import { upsertRows } from '../bulk';
import type { Db } from '../tables';
import { isNotMissed } from './staticRoutes';
import { LISTED_CATEGORIES } from './typeListing';

export const TYPE_PATH = '/universe/types/';
const REREAD_AFTER = 30 * DAY;

/** Keeps each type's ETag beside those of every other reply. */
export function holdTypeReplies(
  db: Db,
  replies: readonly { id: number; etag: string | null }[],
  now: number
) {
  const pages = replies.map(({ id, etag }) => ({
    ownerId: NOBODY,
    path: TYPE_PATH + id,
    page: 1,
    pageCount: 1,
    etag,
    receivedAt: now,
    expiresAt: now + REREAD_AFTER,
    skippedRows: 0,
    isStored: true,
  }));
  return upsertRows(db, 'heldPages', ['ownerId', 'path', 'page'], pages);
}

export async function releaseTypeReplies(db: Db) {
  await db
    .deleteFrom('heldPages')
    .where('ownerId', '=', NOBODY)
    .where('path', 'like', `${TYPE_PATH}%`)
    .execute();
}

/** Hulls and skills that the game has not confirmed for a month, the longest unread first. */
export function listTypesToReread(db: Db, now: number, limit: number) {
  const dueAt = sql<number>`coalesce(held.expiresAt, 0)`;
  return (
    db
      .selectFrom('itemTypes')
      .leftJoin('heldPages as held', (join) =>
        join.on('held.ownerId', '=', NOBODY).on('held.path', '=', sql<string>`${TYPE_PATH} || id`)
      )
      .select(['id', 'held.etag'])
      .where('categoryId', 'in', LISTED_CATEGORIES)
      // No wait is twice the usual, unless the clock was set back during it.
      .where((where) => where(dueAt, '<=', now).or(dueAt, '>', now + 2 * REREAD_AFTER))
      .where(isNotMissed('type', 'itemTypes.id'))
      .orderBy(dueAt)
      .orderBy('isPublished', 'desc')
      .orderBy('categoryId')
      .orderBy('id')
      .limit(limit)
      .execute()
  );
}
