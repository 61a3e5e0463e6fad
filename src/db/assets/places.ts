import { sql, type AliasedExpression } from 'kysely';
import type { AssetFilter } from '@/features/assets/filter';
import type { OwnerIds } from '@/features/owners';
import { placeName, placeSecurity } from '../names/lookups';
import type { Db } from '../tables';
import { filteredAssets, isAmongHangars, sumsOfAssets } from './filteredAssets';
import { shownHangars } from './shown';

interface HangarSums {
  id: number;
  placeId: number;
  itemCount: number;
  quantity: number | null;
  value: number;
}

const byPlace = (db: Db, hangars: AliasedExpression<HangarSums, 'sums'>) =>
  db
    .selectFrom(hangars)
    .select([
      'placeId',
      placeName('sums.placeId').as('placeName'),
      placeSecurity('sums.placeId').as('security'),
      sql<number>`sum(itemCount)`.as('itemCount'),
      sql<number | null>`sum(quantity)`.as('quantity'),
      sql<number>`total(value)`.as('value'),
      sql<string>`json_group_array(id)`.as('hangarIds'),
    ])
    .groupBy('placeId')
    .orderBy('value', 'desc')
    .orderBy('placeId');

export type AssetPlace = Awaited<ReturnType<typeof readPlaces>>[number];

/** Where these owners have goods, the most valuable first. Only a search sums `quantity`. */
export function readPlaces(db: Db, ownerIds: OwnerIds, limit?: number) {
  const hangars = shownHangars(db, ownerIds)
    .select(['hangars.id', 'placeId', 'hangars.itemCount', 'hangars.value'])
    .select(sql.lit(null).as('quantity'));
  const places = byPlace(db, hangars.as('sums'));
  return (limit === undefined ? places : places.limit(limit)).execute();
}

const hitsByHangar = (db: Db, filter: AssetFilter) =>
  filteredAssets(db, filter)
    .select(['hangars.id', 'placeId', ...sumsOfAssets])
    .groupBy('hangars.id');

export function readPlacesWithHits(db: Db, filter: AssetFilter, limit: number) {
  return byPlace(db, hitsByHangar(db, filter).as('sums')).limit(limit).execute();
}

export function readHitsAt(db: Db, filter: AssetFilter, { hangarIds }: AssetPlace) {
  const hits = hitsByHangar(db, filter).where(isAmongHangars(hangarIds));
  return byPlace(db, hits.as('sums')).executeTakeFirst();
}
