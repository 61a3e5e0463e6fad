import { groupBy } from 'es-toolkit';
import { sql, type Insertable } from 'kysely';
import { gameDayStart } from '@/features/gameDayStart';
import { DAY } from '@/features/time';
import { mayBeTransfer, type JournalEntry } from '@/features/wallet/journal';
import { insertRows } from '../bulk';
import { mention } from '../names/mentions';
import type { Db, Tables } from '../tables';

export type MarketTransaction = Insertable<Tables['marketTransactions']>;

// Days are summed afresh, never added to, so storing an entry twice does no harm.
function sumDays(db: Db, ownerId: number, entries: readonly JournalEntry[]) {
  const first = entries.reduce((time, { at }) => Math.min(time, at), Infinity);
  const last = entries.reduce((time, { at }) => Math.max(time, at), first);
  return sql`insert into journalDays (dayStart, kind, ownerId, division, direction,
      firstPartyId, secondPartyId, mayBeTransfer, change, entryCount)
    select at - at % ${sql.lit(DAY)}, kind, ownerId, division, sign(change),
      iif(mayBeTransfer, firstPartyId, 0), iif(mayBeTransfer, secondPartyId, 0),
      mayBeTransfer, total(change), count(*)
    from journalEntries
    where ownerId = ${ownerId} and at >= ${gameDayStart(first)} and at < ${gameDayStart(last) + DAY}
    group by 1, 2, 4, 5, 6, 7
    on conflict do update set change = excluded.change, entryCount = excluded.entryCount
    where entryCount != excluded.entryCount`.execute(db);
}

/** The one way into the journal: adds what is new, and keeps the daily sums. Use in a transaction. */
export async function storeJournal(db: Db, entries: readonly JournalEntry[]) {
  const rows = entries.map((entry) => ({
    change: entry.amount ?? 0,
    mayBeTransfer: mayBeTransfer(entry),
    ...entry,
  }));
  await insertRows(db, 'journalEntries', rows);
  for (const [ownerId, own] of Object.entries(groupBy(entries, (entry) => entry.ownerId))) {
    await sumDays(db, Number(ownerId), own);
  }
}

/** Adds what is new. Structures are named with the character's token. */
export async function storeTransactions(
  db: Db,
  transactions: readonly MarketTransaction[],
  characterId?: number
) {
  await insertRows(db, 'marketTransactions', transactions);
  const mentions = {
    types: transactions.map(({ typeId }) => typeId),
    places: transactions.map(({ placeId }) => placeId),
    parties: transactions.map(({ clientId }) => clientId),
  };
  await mention(db, mentions, characterId);
}
