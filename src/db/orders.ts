import { sql, type SqlBool } from 'kysely';
import type { OrderTally } from '@/features/orders/state';
import type { OwnerIds } from '@/features/owners';
import { placeName, typeAndPlaceOf, typeName } from './names/lookups';
import { ownedBy } from './owners';
import { holdsWords } from './search';
import type { Db } from './tables';

export interface OrderFilter {
  ownerIds: OwnerIds;
  isHistory: boolean;
  side: 'sell' | 'buy' | null;
  search: string;
  /** Orders that ended by this time belong to history. */
  asOf: number;
}

export type ListedOrder = Awaited<ReturnType<typeof listOrders>>[number];

// Of an order's copies, a closed one counts before an open one, then the corporation's.
const isTheCopyThatCounts = sql<SqlBool>`not exists (select 1 from marketOrders as other
  where other.orderId = own.orderId
  and (other.isClosed, other.isCorporationList) > (own.isClosed, own.isCorporationList))`;

const count = sql<number>`count(*)`.as('count');

function ordersOf(db: Db, ownerIds: OwnerIds) {
  return db
    .selectFrom('marketOrders as own')
    .where(ownedBy('own.ownerId', ownerIds))
    .where(isTheCopyThatCounts);
}

function filteredOrders(db: Db, { ownerIds, isHistory, side, search, asOf }: OrderFilter) {
  const words = sql`concat_ws(' ', ${typeName('own.typeId')}, ${placeName('own.placeId')})`;
  const orders = ordersOf(db, ownerIds)
    .where(holdsWords(words, search))
    .$if(side !== null, (query) => query.where('isBuy', '=', side === 'buy' ? 1 : 0));
  if (isHistory) {
    return orders.where((where) => where('isClosed', '=', 1).or('endsAt', '<=', asOf));
  }
  return orders.where('isClosed', '=', 0).where('endsAt', '>', asOf);
}

/** Open orders by the soonest to end, and history by the latest placed. */
export function listOrders(db: Db, filter: OrderFilter, limit: number) {
  const order = filter.isHistory ? sql`issuedAt desc, orderId` : sql`endsAt, orderId`;
  return db
    .selectFrom(filteredOrders(db, filter).selectAll().orderBy(order).limit(limit).as('shown'))
    .selectAll()
    .select(typeAndPlaceOf('shown'))
    .orderBy(order)
    .execute();
}

export async function countOrders(db: Db, filter: OrderFilter) {
  return (await filteredOrders(db, filter).select(count).executeTakeFirstOrThrow()).count;
}

/** Open orders, summed by when they end. All that outlast `horizon` are taken to end then. */
export function tallyOpenOrders(
  db: Db,
  ownerIds: OwnerIds,
  horizon: number
): Promise<OrderTally[]> {
  const end = sql<number>`min(own.endsAt, ${horizon})`;
  const value = sql<number>`total(iif(isBuy, escrow, price * volumeRemain))
    filter (where isCorporationList or not isForCorporation)`;
  return ordersOf(db, ownerIds)
    .where('isClosed', '=', 0)
    .select(['isBuy', end.as('endsAt'), count, value.as('value')])
    .groupBy(['isBuy', end])
    .execute();
}

/** By character id. An order placed for the corporation takes its issuer's slot too. */
export async function countUsedSlots(db: Db, asOf: number): Promise<Record<number, number>> {
  const closed = db
    .selectFrom('marketOrders')
    .select('orderId')
    .where('orderId', '=', sql.ref<number>('own.orderId'))
    .where('isClosed', '=', 1);
  const rows = await db
    .selectFrom('marketOrders as own')
    .select(['ownerId', count])
    .where('isClosed', '=', 0)
    .where('isCorporationList', '=', 0)
    .where('endsAt', '>', asOf)
    .where(({ not, exists }) => not(exists(closed)))
    .groupBy('ownerId')
    .execute();
  return Object.fromEntries(rows.map((row) => [row.ownerId, row.count]));
}

/** Each order that was open at the last sync, once, soonest to end first. */
export function listOrderDeadlines(db: Db, until = Number.MAX_SAFE_INTEGER) {
  return ordersOf(db, null)
    .where('isClosed', '=', 0)
    .where('endsAt', '<=', until)
    .select(['orderId', 'ownerId', 'typeId', 'isBuy', 'volumeRemain', 'endsAt'])
    .select(typeName('own.typeId').as('typeName'))
    .orderBy('endsAt')
    .execute();
}
