import type { Selectable } from 'kysely';
import { upsertRows } from '../bulk';
import type { Db, Tables } from '../tables';

export interface ReplyKey {
  ownerId: number;
  path: string;
}

export type HeldPage = Omit<Selectable<Tables['heldPages']>, keyof ReplyKey>;

export function listHeldPages(db: Db, key: ReplyKey): Promise<HeldPage[]> {
  return db
    .selectFrom('heldPages')
    .select(['page', 'pageCount', 'etag', 'lastModified', 'receivedAt', 'expiresAt'])
    .select(['rowCount', 'skippedRows', 'isStored'])
    .where((where) => where.and(key))
    .execute();
}

export function holdPages(db: Db, key: ReplyKey, pages: HeldPage[]) {
  const rows = pages.map((page) => ({ ...key, ...page }));
  return upsertRows(db, 'heldPages', ['ownerId', 'path', 'page'], rows);
}

/** Forgets a reply, or only its pages past a given one. Do this whenever its rows are deleted. */
export async function releasePages(db: Db, key: ReplyKey, after = 0) {
  await db
    .deleteFrom('heldPages')
    .where((where) => where.and(key))
    .where('page', '>', after)
    .execute();
}

export async function readPageBody(db: Db, key: ReplyKey, page: number) {
  const row = await db
    .selectFrom('pageBodies')
    .select('body')
    .where((where) => where.and({ ...key, page }))
    .executeTakeFirst();
  return row?.body ?? null;
}

export async function keepPageBody(db: Db, key: ReplyKey, page: number, body: string) {
  await db
    .insertInto('pageBodies')
    .orReplace()
    .values({ ...key, page, body })
    .execute();
}

export async function dropPageBodies(db: Db, key: ReplyKey) {
  await db
    .deleteFrom('pageBodies')
    .where((where) => where.and(key))
    .execute();
}
