import { isEqual, sumBy } from 'es-toolkit';
import { useState } from 'react';
import { listBalances } from '@/db/wallet/balances';
import {
  listJournal,
  listJournalKinds,
  readCashFlow,
  readNetOfDay,
  totalJournal,
  type JournalFilter,
} from '@/db/wallet/journal';
import type { LedgerTotals } from '@/db/wallet/scope';
import {
  listTransactions,
  totalTransactions,
  type TransactionFilter,
} from '@/db/wallet/transactions';
import { gameDayStart } from '@/features/gameDayStart';
import type { OwnerIds } from '@/features/owners';
import { MINUTE } from '@/features/time';
import type { Reader } from './liveReads';
import { useNow } from './useNow';
import { useGrowingRead, useRead, type Read } from './useRead';

const useTodayStart = () => gameDayStart(useNow(MINUTE));

export function useBalances(ownerIds: OwnerIds) {
  const read = useRead(listBalances, ownerIds);
  return { ...read, total: read.data && sumBy(read.data, ({ balance }) => balance) };
}

export const useCashFlow = (ownerIds: OwnerIds) => useRead(readCashFlow, ownerIds, useTodayStart());

export const useNetToday = () => useRead(readNetOfDay, useTodayStart()).data;

export const useJournalKinds = (ownerIds: OwnerIds) => useRead(listJournalKinds, ownerIds).data;

export interface Ledger<Row> extends Read<Row[]> {
  totals: LedgerTotals | undefined;
  loadMore(): void;
}

/**
 * A search may have to read a whole ledger. So that fast typing cannot queue up such reads, the
 * next starts only when the last has answered, and the totals wait until the rows have caught up.
 */
function useLedger<Filter, Row>(
  list: Reader<[Filter, number], Row[]>,
  total: Reader<[Filter], LedgerTotals>,
  filter: Filter
): Ledger<Row> {
  const [asked, setAsked] = useState({ rows: filter, totals: filter });
  const rows = useGrowingRead(list, asked.rows);
  const totals = useRead(total, asked.totals).data;
  if (!rows.isOutdated) {
    if (!isEqual(asked.rows, filter)) setAsked({ ...asked, rows: filter });
    else if (!isEqual(asked.totals, filter)) setAsked({ ...asked, totals: filter });
  }
  return { ...rows, totals };
}

export const useJournal = (filter: JournalFilter) => useLedger(listJournal, totalJournal, filter);

export const useTransactions = (filter: TransactionFilter) =>
  useLedger(listTransactions, totalTransactions, filter);
