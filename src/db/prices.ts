import { idList, upsertRows } from './bulk';
import type { Db, Tables } from './tables';

export async function replacePrices(db: Db, prices: Tables['prices'][]) {
  // The market is never empty: such a reply would only zero everyone's wealth.
  if (prices.length === 0) return;
  const priced = idList(prices.map(({ typeId }) => typeId));
  await db.deleteFrom('prices').where('typeId', 'not in', priced).execute();
  await upsertRows(db, 'prices', ['typeId'], prices);
  await db
    .updateTable('priceList')
    .set((column) => ({ edition: column('edition', '+', 1) }))
    .execute();
}
