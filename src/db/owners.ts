import { sql, type SqlBool } from 'kysely';
import type { Owner, OwnerIds } from '@/features/owners';
import { idList } from './bulk';
import type { Db } from './tables';

/** Characters by name, then corporations. */
export function listOwners(db: Db): Promise<Owner[]> {
  return db
    .selectFrom('owners')
    .leftJoin('characters', 'characters.id', 'owners.id')
    .select(['owners.id', 'kind', 'name', 'isSignedOut'])
    .orderBy('kind')
    .orderBy('name', (order) => order.collate('nocase'))
    .execute();
}

/** A `where` condition that narrows a list to some owners: `ownedBy('orders.ownerId', ids)`. */
export function ownedBy(column: string, ownerIds: OwnerIds) {
  return ownerIds ? sql<SqlBool>`${sql.ref(column)} in ${idList(ownerIds)}` : sql<SqlBool>`true`;
}

export async function deleteOwner(db: Db, id: number) {
  await db.deleteFrom('owners').where('id', '=', id).execute();
}
