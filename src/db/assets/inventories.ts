import { sql } from 'kysely';
import { insertRows } from '../bulk';
import type { Db } from '../tables';
import { forgetNamesOfGoneItems } from './ownNames';

const ROWS_DISCARDED_AT_ONCE = 10_000;

/** Starts an inventory out of sight, with an empty hangar for each root. */
export async function openInventory(tx: Db, ownerId: number, rootIds: number[]) {
  const { id } = await tx
    .insertInto('inventories')
    .values({ ownerId })
    .returning('id')
    .executeTakeFirstOrThrow();
  const empty = rootIds.map((rootId) => ({ inventoryId: id, rootId, placeId: rootId }));
  await insertRows(tx, 'hangars', empty);
  const hangars = tx.selectFrom('hangars').select(['id', 'rootId']).where('inventoryId', '=', id);
  return { id, hangars: await hangars.orderBy('id').execute() };
}

/** Puts a finished inventory in place of the owner's last one. */
export async function showInventory(tx: Db, ownerId: number, id: number) {
  await tx
    .updateTable('inventories')
    .set({ isShown: sql`id = ${id}` })
    .where('ownerId', '=', ownerId)
    .execute();
  await forgetNamesOfGoneItems(tx, ownerId);
}

export async function dropShortInventory(tx: Db, ownerId: number) {
  await tx
    .deleteFrom('inventories')
    .where('ownerId', '=', ownerId)
    .where('itemCount', '<=', ROWS_DISCARDED_AT_ONCE)
    .execute();
}

export async function findHiddenInventory(db: Db, ownerId: number) {
  const hidden = await db
    .selectFrom('inventories')
    .select('id')
    .where((where) => where.and({ ownerId, isShown: 0 }))
    .executeTakeFirst();
  return hidden?.id;
}

/** Deletes some of an inventory's rows, and the inventory along with its last. */
export async function discardSomeOf(tx: Db, inventoryId: number) {
  const { numAffectedRows } = await sql`delete from assets where (hangarId, position) in (
    select hangarId, position from hangars cross join assets on hangarId = hangars.id
    where inventoryId = ${inventoryId} limit ${ROWS_DISCARDED_AT_ONCE})`.execute(tx);
  if (Number(numAffectedRows) === ROWS_DISCARDED_AT_ONCE) return;
  await tx.deleteFrom('inventories').where('id', '=', inventoryId).execute();
}
