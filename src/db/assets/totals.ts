import { sql } from 'kysely';
import type { Db } from '../tables';

export interface AssetTotal {
  ownerId: number;
  value: number;
  itemCount: number;
  /** Whether it was valued on the current price list. */
  isPriced: boolean;
}

/** One row for each owner whose assets have arrived, even if there are none. */
export async function readAssetTotals(db: Db): Promise<AssetTotal[]> {
  const totals = await db
    .selectFrom('inventories')
    .crossJoin('priceList')
    .select(['ownerId', 'value', 'itemCount', 'priceEdition', 'edition'])
    .where('isShown', '=', 1)
    .execute();
  return totals.map(({ priceEdition, edition, ...total }) => ({
    ...total,
    isPriced: edition > 0 && priceEdition === edition,
  }));
}

/** How much of a stack the market's price applies to. A blueprint copy is worth nothing. */
export const pricedQuantity = (table: string) =>
  sql<number>`iif(${sql.id(table, 'isCopy')}, 0, ${sql.id(table, 'quantity')})`;

/** Sums an inventory by type. */
export async function takeStock(tx: Db, inventoryId: number) {
  await sql`update inventories set stock = (
      select json_group_array(json_array(typeId, items, units, pricedUnits)) from (
        select typeId, count(*) as items, sum(quantity) as units,
          sum(${pricedQuantity('assets')}) as pricedUnits
        from hangars join assets on hangarId = hangars.id
        where inventoryId = ${inventoryId} group by typeId
      )
    ) where id = ${inventoryId}`.execute(tx);
}

/** Counts and values an inventory, so that no screen has to. */
export async function appraise(tx: Db, inventoryId: number) {
  await sql`update hangars set (itemCount, value) = (
      select count(*), total(${pricedQuantity('assets')} * price)
      from assets left join prices using (typeId) where hangarId = hangars.id
    ) where inventoryId = ${inventoryId}`.execute(tx);
  await sql`update inventories set priceEdition = (select edition from priceList),
    (itemCount, value) = (
      select total(itemCount), total(value) from hangars where inventoryId = inventories.id
    ) where id = ${inventoryId}`.execute(tx);
}

export function listAppraisedOnOldPrices(db: Db) {
  return db
    .selectFrom('inventories')
    .crossJoin('priceList')
    .select('id')
    .where('isShown', '=', 1)
    .whereRef('priceEdition', '!=', 'edition')
    .execute();
}
