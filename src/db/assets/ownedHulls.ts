import { sql } from 'kysely';
import { CATEGORY } from '@/features/gameData/ids';
import { partyName, placeName, placeSecurity, typeCategory } from '../names/lookups';
import type { Db } from '../tables';
import { shownAssets } from './shown';

const quantity = sql<number>`sum(assets.quantity)`.as('quantity');

/** Every kind of ship that an owner has, packaged, assembled or being flown. */
export function readOwnedHulls(db: Db, ownerId: number) {
  return shownAssets(db, [ownerId])
    .select(['assets.typeId', quantity])
    .where(typeCategory('assets.typeId'), '=', CATEGORY.ship)
    .groupBy('assets.typeId')
    .execute();
}

// Spares reading the goods of every owner who has none.
const isInStock = (typeId: number) => sql<boolean>`inventories.id in (
  select id from inventories where instr(stock, ${`[${typeId},`}))`;

/** Who has a hull and where, the largest holding first. */
export function readHullPlaces(db: Db, typeId: number) {
  return shownAssets(db, null)
    .select(['inventories.ownerId', 'hangars.placeId', quantity])
    .select(partyName('inventories.ownerId').as('ownerName'))
    .select(placeName('hangars.placeId').as('placeName'))
    .select(placeSecurity('hangars.placeId').as('security'))
    .where(isInStock(typeId))
    .where('assets.typeId', '=', typeId)
    .groupBy(['inventories.ownerId', 'hangars.placeId'])
    .orderBy('quantity', 'desc')
    .orderBy('ownerName')
    .execute();
}
