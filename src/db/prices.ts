import { idList, upsertRows } from './bulk';
import type { Db, Tables } from './tables';

type Price = Tables['prices'];

export async function readPrice(db: Db, typeId: number) {
  const priced = db.selectFrom('prices').select('price').where('typeId', '=', typeId);
  return (await priced.executeTakeFirst())?.price;
}

export async function hasPrices(db: Db) {
  const { edition } = await db.selectFrom('priceList').selectAll().executeTakeFirstOrThrow();
  return edition > 0;
}

export async function updatePrices(db: Db, prices: Price[]) {
  await upsertRows(db, 'prices', ['typeId'], prices);
  await db
    .updateTable('priceList')
    .set((column) => ({ edition: column('edition', '+', 1) }))
    .execute();
}

export async function dropPricesBut(db: Db, typeIds: number[]) {
  await db.deleteFrom('prices').where('typeId', 'not in', idList(typeIds)).execute();
}
