import { CATEGORY } from '@/features/gameData/ids';
import { idList, insertRows, upsertRows } from '../bulk';
import type { Db } from '../tables';

/** The categories of which Muster knows every member. */
export const LISTED_CATEGORIES: readonly number[] = [CATEGORY.ship, CATEGORY.skill];

export interface ListedGroup {
  id: number;
  name: string;
  categoryId: number;
  typeIds: number[];
}

export function readTypeListing(db: Db) {
  return db.selectFrom('typeListing').selectAll().executeTakeFirst();
}

export async function saveTypeListing(db: Db, serverVersion: string, listedAt: number) {
  await db.deleteFrom('typeListing').execute();
  await db.insertInto('typeListing').values({ serverVersion, listedAt }).execute();
}

/** Stores groups, and notes which of their ships and skills the device lacks. */
export async function storeGroups(db: Db, groups: readonly ListedGroup[]) {
  const rows = groups.map(({ id, name, categoryId }) => ({ id, name, categoryId }));
  await upsertRows(db, 'itemGroups', ['id'], rows);

  const members = groups
    .filter(({ categoryId }) => LISTED_CATEGORIES.includes(categoryId))
    .flatMap(({ typeIds, categoryId }) => typeIds.map((id) => ({ id, categoryId })));
  const known = await db
    .selectFrom('itemTypes')
    .select('id')
    .where('id', 'in', idList(members.map(({ id }) => id)))
    .execute();
  const knownIds = new Set(known.map(({ id }) => id));
  const lacking = members.filter(({ id }) => !knownIds.has(id));
  await insertRows(db, 'wantedTypes', lacking);
}
