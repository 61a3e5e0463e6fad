import { sql, type SqlBool } from 'kysely';
import { isSearch, type AssetFilter } from '@/features/assets/filter';
import { typeName } from '../names/lookups';
import { holdsWords } from '../search';
import type { Db } from '../tables';
import { shownAssets } from './shown';
import { pricedQuantity } from './totals';

export const stackValue = sql<number>`coalesce(${pricedQuantity('assets')} * prices.price, 0)`;

export const typesCalled = (db: Db, search: string) =>
  db.selectFrom('assetStock').where(holdsWords(typeName('assetStock.typeId'), search));

export const itemsCalled = (db: Db, search: string) =>
  db.selectFrom('assetNames').where(holdsWords('searchableName', search));

function isHit(db: Db, search: string) {
  const types = typesCalled(db, search).select('typeId');
  const items = itemsCalled(db, search).select(['ownerId', 'itemId']);
  return sql<SqlBool>`(assets.typeId in ${types}
    or (assets.isAssembled and (inventories.ownerId, assets.itemId) in ${items}))`;
}

/** Every item that a filter lets through, at any depth, with its hangar, owner and price. */
export const filteredAssets = (db: Db, filter: AssetFilter) =>
  shownAssets(db, filter.ownerIds)
    .leftJoin('prices', 'prices.typeId', 'assets.typeId')
    .$if(isSearch(filter), (query) => query.where(isHit(db, filter.search)));

export const sumsOfAssets = [
  sql<number>`count(*)`.as('itemCount'),
  sql<number>`total(assets.quantity)`.as('quantity'),
  sql<number>`total(${stackValue})`.as('value'),
] as const;

/** Takes a place's `hangarIds`, which stay JSON on their way from one query to the next. */
export const isAmongHangars = (hangarIds: string) =>
  sql<SqlBool>`hangars.id in (select value from json_each(${hangarIds}))`;
