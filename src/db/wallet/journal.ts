import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { OwnerIds } from '@/features/owners';
import { matchesSearch, searchWords } from '@/features/search';
import { DAY } from '@/features/time';
import { CASH_FLOW_DAYS, cashFlowOf } from '@/features/wallet/cashFlow';
import type { Flow } from '@/features/wallet/journal';
import { kindLabel } from '@/features/wallet/wording';
import { ownedBy } from '../owners';
import { holdsWords } from '../search';
import type { Db } from '../tables';
import { divisionName, inWallets, type LedgerTotals, type WalletFilter } from './scope';

export interface JournalFilter extends WalletFilter {
  flow: Flow | null;
  /** Empty for every kind. */
  kinds: readonly string[];
}

export type ListedEntry = Awaited<ReturnType<typeof listJournal>>[number];

// These fit both the entries and their daily sums. Who is an owner is settled on reading, so adding
// or removing one needs no sum to be redone.
const isTransfer = sql<0 | 1>`iif(own.mayBeTransfer
  and own.firstPartyId in (select id from owners)
  and own.secondPartyId in (select id from owners), 1, 0)`;

const IS_FLOW: Record<Flow, RawBuilder<SqlBool>> = {
  income: sql`own.change > 0 and not ${isTransfer}`,
  spending: sql`own.change < 0 and not ${isTransfer}`,
  transfers: isTransfer,
};

const income = sql<number>`total(own.change) filter (where ${IS_FLOW.income})`.as('income');
const spending = sql<number>`total(-own.change) filter (where ${IS_FLOW.spending})`.as('spending');

const daysOf = (db: Db, ownerIds: OwnerIds) =>
  db.selectFrom('journalDays as own').where(ownedBy('own.ownerId', ownerIds));

const isOfKinds = (kinds: readonly string[]) => sql`own.kind in (${sql.join(kinds)})`;

export async function listJournalKinds(db: Db, ownerIds: OwnerIds): Promise<string[]> {
  const rows = await daysOf(db, ownerIds).select('kind').distinct().execute();
  return rows.map(({ kind }) => kind);
}

async function conditionOf(db: Db, filter: JournalFilter) {
  const words = searchWords(filter.search);
  const kinds = words.length > 0 ? await listJournalKinds(db, filter.ownerIds) : [];
  const holds = (word: string) => sql`(
    ${isOfKinds(kinds.filter((kind) => matchesSearch(kindLabel(kind), word)))}
    or ${holdsWords('own.description', word)}
    or own.reason is not null and ${holdsWords('own.reason', word)})`;
  const conditions = [
    inWallets(filter),
    ...(filter.flow ? [IS_FLOW[filter.flow]] : []),
    ...(filter.kinds.length > 0 ? [isOfKinds(filter.kinds)] : []),
    ...words.map(holds),
  ];
  return sql<SqlBool>`${sql.join(conditions, sql` and `)}`;
}

/** Newest first. */
export async function listJournal(db: Db, filter: JournalFilter, limit: number) {
  return db
    .selectFrom('journalEntries as own')
    .select(['ownerId', 'division', 'entryId', 'at', 'kind', 'amount', 'balance'])
    .select(['description', 'reason', divisionName, isTransfer.as('isTransfer')])
    .where(await conditionOf(db, filter))
    .orderBy('at', 'desc')
    .orderBy('entryId', 'desc')
    .limit(limit)
    .execute();
}

/** Only a search has to go through the entries themselves. */
export async function totalJournal(db: Db, filter: JournalFilter): Promise<LedgerTotals> {
  const isSearch = searchWords(filter.search).length > 0;
  const count = isSearch ? sql<number>`count(*)` : sql<number>`total(entryCount)`;
  return db
    .selectFrom(sql.table(isSearch ? 'journalEntries' : 'journalDays').as('own'))
    .select([count.as('count'), income, spending])
    .where(await conditionOf(db, filter))
    .executeTakeFirstOrThrow();
}

/** The month up to today or, where that is empty, the month up to the latest entry. */
export async function readCashFlow(db: Db, ownerIds: OwnerIds, todayStart: number) {
  const span = CASH_FLOW_DAYS * DAY;
  const days = daysOf(db, ownerIds).select('dayStart');
  const latest = await days.orderBy('dayStart', 'desc').limit(1).executeTakeFirst();
  const last = latest && latest.dayStart <= todayStart - span ? latest.dayStart : todayStart;
  const flows = await days
    .select(['kind', income, spending])
    .where('dayStart', '>', last - span)
    .where('dayStart', '<=', last)
    .groupBy(['dayStart', 'kind'])
    .execute();
  return cashFlowOf(flows, last);
}

export async function readNetOfDay(db: Db, dayStart: number): Promise<number> {
  const day = await daysOf(db, null)
    .select([income, spending])
    .where('dayStart', '=', dayStart)
    .executeTakeFirstOrThrow();
  return day.income - day.spending;
}
