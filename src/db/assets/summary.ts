import { sql } from 'kysely';
import type { AssetFilter } from '@/features/assets/filter';
import type { OwnerIds } from '@/features/owners';
import type { Db } from '../tables';
import { filteredAssets, itemsCalled, sumsOfAssets, typesCalled } from './filteredAssets';
import { shownHangars } from './shown';

export function readHoldings(db: Db, ownerIds: OwnerIds) {
  return shownHangars(db, ownerIds)
    .select(sql<number>`total(hangars.value)`.as('value'))
    .select(sql<number>`total(hangars.itemCount)`.as('itemCount'))
    .select(sql<number>`count(distinct placeId)`.as('placeCount'))
    .executeTakeFirstOrThrow();
}

function sumFromStock(db: Db, search: string) {
  const types = typesCalled(db, search).select('typeId');
  const one = sql.lit<number>(1);
  const foundByOwnName = itemsCalled(db, search)
    .select(['typeId', one.as('itemCount'), one.as('quantity'), one.as('pricedQuantity')])
    .where('typeId', 'not in', types);
  const hits = types.select(['itemCount', 'quantity', 'pricedQuantity']).unionAll(foundByOwnName);
  return db
    .selectFrom(hits.as('hits'))
    .leftJoin('prices', 'prices.typeId', 'hits.typeId')
    .select(sql<number>`total(itemCount)`.as('itemCount'))
    .select(sql<number>`total(quantity)`.as('quantity'))
    .select(sql<number>`total(pricedQuantity * price)`.as('value'))
    .executeTakeFirstOrThrow();
}

/** What a search comes to. Across everyone, that is known without reading a single item. */
export function readSearchTotals(db: Db, filter: AssetFilter) {
  if (filter.ownerIds === null) return sumFromStock(db, filter.search);
  return filteredAssets(db, filter).select(sumsOfAssets).executeTakeFirstOrThrow();
}
