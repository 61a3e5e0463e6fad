import { sumBy } from 'es-toolkit';
import { listBalances } from '@/db/wallet/balances';
import {
  listJournal,
  listJournalKinds,
  readCashFlow,
  readNetOfDay,
  totalJournal,
  type JournalFilter,
} from '@/db/wallet/journal';
import {
  listTransactions,
  totalTransactions,
  type TransactionFilter,
} from '@/db/wallet/transactions';
import { gameDayStart } from '@/features/gameDayStart';
import type { OwnerIds } from '@/features/owners';
import { MINUTE } from '@/features/time';
import { useNow } from './useNow';
import { useGrowingRead, useRead } from './useRead';

const useTodayStart = () => gameDayStart(useNow(MINUTE));

export function useBalances(ownerIds: OwnerIds) {
  const read = useRead(listBalances, ownerIds);
  return { ...read, total: read.data && sumBy(read.data, ({ balance }) => balance) };
}

export const useCashFlow = (ownerIds: OwnerIds) => useRead(readCashFlow, ownerIds, useTodayStart());

export const useNetToday = () => useRead(readNetOfDay, useTodayStart()).data;

export const useJournalKinds = (ownerIds: OwnerIds) => useRead(listJournalKinds, ownerIds).data;

export function useJournal(filter: JournalFilter) {
  return { ...useGrowingRead(listJournal, filter), totals: useRead(totalJournal, filter).data };
}

export function useTransactions(filter: TransactionFilter) {
  return {
    ...useGrowingRead(listTransactions, filter),
    totals: useRead(totalTransactions, filter).data,
  };
}
