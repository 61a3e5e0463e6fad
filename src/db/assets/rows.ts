import { sql, type InferResult } from 'kysely';
import { isSearch, type AssetFilter } from '@/features/assets/filter';
import { partyName, placeName, placeSecurity, typeCategory, typeName } from '../names/lookups';
import type { Db } from '../tables';
import { filteredAssets, isAmongHangars, stackValue } from './filteredAssets';
import { pricedQuantity } from './totals';

const ownName = (table: string) =>
  sql<string | null>`(select name from assetNames
    where ownerId = inventories.ownerId and itemId = ${sql.id(table, 'itemId')})`;

const ofHolder = <Fact>(fact: unknown) =>
  sql<Fact | null>`(select ${fact} from assets as holder
    where holder.hangarId = assets.hangarId and holder.position = assets.holderPosition)`;

const insideValue = sql<number>`iif(assets.insideCount = 0, 0, (
  select total(${pricedQuantity('inside')} * price) from assets as inside join prices using (typeId)
  where inside.hangarId = assets.hangarId
    and inside.position between assets.position + 1 and assets.position + assets.insideCount))`;

/** The items that a filter lets through, with all that is said of each. `value` omits contents. */
export const assetRows = (db: Db, filter: AssetFilter) =>
  filteredAssets(db, filter)
    .select(['inventories.ownerId', 'assets.itemId', 'assets.typeId', 'assets.quantity'])
    .select(['assets.isCopy', 'assets.flag', 'assets.insideCount', 'hangars.placeId'])
    .select([
      stackValue.as('value'),
      insideValue.as('insideValue'),
      sql<0 | 1>`assets.itemId is inventories.flownShipId`.as('isFlown'),
      typeName('assets.typeId').as('typeName'),
      typeCategory('assets.typeId').as('categoryId'),
      ownName('assets').as('ownName'),
      partyName('inventories.ownerId').as('ownerName'),
      placeName('hangars.placeId').as('placeName'),
      placeSecurity('hangars.placeId').as('security'),
      ofHolder<number>(sql.ref('holder.itemId')).as('holderId'),
      ofHolder<string>(typeName('holder.typeId')).as('holderTypeName'),
      ofHolder<string>(ownName('holder')).as('holderOwnName'),
      ofHolder<string>(sql.ref('holder.flag')).as('holderFlag'),
    ]);

export type AssetRow = InferResult<ReturnType<typeof assetRows>>[number];

const valueWithContents = sql`${stackValue} + ${insideValue}`;

/** The most valuable rows of some hangars: a search's hits, or else what is inside nothing. */
export function readHangarRows(db: Db, filter: AssetFilter, hangarIds: string, limit: number) {
  return assetRows(db, filter)
    .where(isAmongHangars(hangarIds))
    .$if(!isSearch(filter), (query) => query.where('assets.holderPosition', 'is', null))
    .orderBy(isSearch(filter) ? stackValue : valueWithContents, 'desc')
    .orderBy('assets.itemId')
    .limit(limit)
    .execute();
}

export interface HolderKey {
  ownerId: number;
  itemId: number;
}

const everythingOf = (ownerId: number): AssetFilter => ({ ownerIds: [ownerId], search: '' });

export async function readHolder(db: Db, { ownerId, itemId }: HolderKey) {
  const holder = await assetRows(db, everythingOf(ownerId))
    .select(['assets.hangarId', 'assets.position'])
    .where('assets.itemId', '=', itemId)
    .limit(1)
    .executeTakeFirst();
  return holder ?? null;
}

/** What is directly inside a ship or container: fittings, and then the most valuable first. */
export async function readContents(db: Db, key: HolderKey, limit: number): Promise<AssetRow[]> {
  const holder = await readHolder(db, key);
  if (!holder) return [];
  return assetRows(db, everythingOf(key.ownerId))
    .where('hangars.id', '=', holder.hangarId)
    .where('assets.holderPosition', '=', holder.position)
    .orderBy(sql`assets.flag glob '*Slot[0-9]'`, 'desc')
    .orderBy(valueWithContents, 'desc')
    .orderBy('assets.typeId')
    .orderBy('assets.itemId')
    .limit(limit)
    .execute();
}
