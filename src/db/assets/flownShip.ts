import { sql } from 'kysely';
import { NOWHERE, ROOT_POSITION } from '@/features/assets/tree';
import { insertRows } from '../bulk';
import type { Db } from '../tables';
import { saveOwnNames } from './ownNames';

// The game can leave the ship being flown out of the assets, while its modules still point at it.

const flights = (db: Db) =>
  db
    .selectFrom('inventories')
    .innerJoin('flownShips', 'flownShips.characterId', 'ownerId')
    .leftJoin('locations', 'locations.characterId', 'ownerId');

/** The inventories whose owner has since changed ship or moved. */
export function listBehindTheirPilot(db: Db) {
  return flights(db)
    .select(['id', 'ownerId'])
    .where('isShown', '=', 1)
    .where(sql<boolean>`(flownShipId, flownPlaceId) is not (itemId, placeId)`)
    .execute();
}

// One that holds listed goods stays where it was last seen, until the next list says more.
async function dropEmptyAddedShips(tx: Db, inventoryId: number) {
  await sql`delete from hangars where inventoryId = ${inventoryId} and exists (
    select 1 from assets
    where hangarId = hangars.id and position = ${ROOT_POSITION} and insideCount = 0)`.execute(tx);
}

/** Adds the owner's ship where the list lacks it, around whatever points at it. Count after. */
export async function addFlownShip(tx: Db, inventoryId: number) {
  const flight = await flights(tx)
    .select(['ownerId', 'itemId', 'typeId', 'name', 'placeId', 'flownShipId'])
    .where('id', '=', inventoryId)
    .executeTakeFirst();
  if (!flight) return;
  const { ownerId, itemId, typeId, name } = flight;
  await tx
    .updateTable('inventories')
    .set({ flownShipId: itemId, flownPlaceId: flight.placeId })
    .where('id', '=', inventoryId)
    .execute();
  if (flight.flownShipId !== null) await dropEmptyAddedShips(tx, inventoryId);

  const listed = await tx
    .selectFrom('hangars')
    .innerJoin('assets', 'hangarId', 'hangars.id')
    .select('itemId')
    .where('inventoryId', '=', inventoryId)
    .where('itemId', '=', itemId)
    .where('position', '!=', ROOT_POSITION)
    .executeTakeFirst();
  if (listed) return;

  const placeId = flight.placeId ?? NOWHERE;
  const { id: hangarId } = await tx
    .insertInto('hangars')
    .values({ inventoryId, rootId: itemId, placeId })
    .onConflict((conflict) => conflict.doUpdateSet({ placeId }))
    .returning('id')
    .executeTakeFirstOrThrow();
  const { numUpdatedRows } = await tx
    .updateTable('assets')
    .set({ holderPosition: sql`coalesce(holderPosition, ${ROOT_POSITION})` })
    .where('hangarId', '=', hangarId)
    .where('position', '>', ROOT_POSITION)
    .executeTakeFirstOrThrow();
  const ship = { itemId, typeId, quantity: 1, isAssembled: true, isCopy: false, flag: 'Hangar' };
  await insertRows(tx, 'assets', [
    { ...ship, hangarId, position: ROOT_POSITION, insideCount: Number(numUpdatedRows) },
  ]);
  await saveOwnNames(tx, ownerId, [{ itemId, typeId, name, isRefused: false }]);
}
