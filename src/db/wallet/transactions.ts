import { sql, type SqlBool } from 'kysely';
import { searchWords } from '@/features/search';
import { partyName, typeAndPlaceOf } from '../names/lookups';
import { holdsWords } from '../search';
import type { Db } from '../tables';
import { divisionName, inWallets, type LedgerTotals, type WalletFilter } from './scope';

export interface TransactionFilter extends WalletFilter {
  side: 'bought' | 'sold' | null;
}

export type ListedTransaction = Awaited<ReturnType<typeof listTransactions>>[number];

const isTheCopyThatCounts = sql<SqlBool>`(not own.isForCorporation or not exists (
  select 1 from marketTransactions as other
  where other.ownerId in (select id from owners where kind = 'corporation')
  and (other.at, other.transactionId, other.isBuy) = (own.at, own.transactionId, own.isBuy)))`;

function namesHold(word: string) {
  const named = (table: string) =>
    sql`(select id from ${sql.table(table)} where ${holdsWords('name', word)})`;
  return sql<SqlBool>`(own.typeId in ${named('itemTypes')}
    or own.placeId in ${named('places')}
    or own.clientId in ${named('names')})`;
}

function filteredTransactions(db: Db, filter: TransactionFilter) {
  return db
    .selectFrom('marketTransactions as own')
    .where(inWallets(filter))
    .where((where) => where.and(searchWords(filter.search).map(namesHold)))
    .$if(filter.side !== null, (query) =>
      query.where('isBuy', '=', filter.side === 'bought' ? 1 : 0)
    )
    .where(isTheCopyThatCounts);
}

/** Newest first. */
export function listTransactions(db: Db, filter: TransactionFilter, limit: number) {
  const order = sql`at desc, transactionId desc`;
  return db
    .selectFrom(filteredTransactions(db, filter).selectAll().orderBy(order).limit(limit).as('own'))
    .selectAll()
    .select([divisionName, ...typeAndPlaceOf('own'), partyName('own.clientId').as('clientName')])
    .orderBy(order)
    .execute();
}

export function totalTransactions(db: Db, filter: TransactionFilter): Promise<LedgerTotals> {
  return filteredTransactions(db, filter)
    .select([
      sql<number>`count(*)`.as('count'),
      sql<number>`total(quantity * unitPrice) filter (where not isBuy)`.as('income'),
      sql<number>`total(quantity * unitPrice) filter (where isBuy)`.as('spending'),
    ])
    .executeTakeFirstOrThrow();
}

export async function hasTransaction(
  db: Db,
  key: { ownerId: number; division: number; transactionId: number }
) {
  const found = db
    .selectFrom('marketTransactions')
    .select('at')
    .where((where) => where.and(key));
  return (await found.orderBy('at', 'desc').limit(1).executeTakeFirst()) !== undefined;
}
