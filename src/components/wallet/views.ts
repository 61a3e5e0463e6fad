import { startOfDay } from 'date-fns/startOfDay';
import { groupBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { ListSection } from '@/components/ui';
import type { WalletFilter } from '@/db/wallet/scope';
import { formatDay } from '@/features/format';

export const WALLET_VIEWS = ['journal', 'transactions', 'sources', 'balances'] as const;

export type WalletView = (typeof WALLET_VIEWS)[number];

export interface LedgerViewProps {
  header: ReactNode;
  /** Those that choose the wallets. */
  chips: ReactNode;
  scope: WalletFilter;
  onSearch(search: string): void;
}

/** Newest first, under the name of each local day. */
export function sectionsByDay<Row extends { at: number }>(
  rows: readonly Row[],
  now: number
): ListSection<Row>[] {
  return Object.entries(groupBy(rows, ({ at }) => startOfDay(at).getTime()))
    .map(([day, some]) => ({ key: Number(day), label: formatDay(Number(day), now), rows: some }))
    .sort((a, b) => b.key - a.key);
}
