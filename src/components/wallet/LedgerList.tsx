import { startOfDay } from 'date-fns/startOfDay';
import { groupBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { FilterBar, GroupedList } from '@/components/ui';
import type { WalletFilter } from '@/db/wallet/scope';
import { formatDay } from '@/features/format';
import { useNow } from '@/hooks/useNow';
import type { Ledger } from '@/hooks/wallet';
import { t } from '@/i18n';
import { LedgerTotalsLine } from './LedgerTotalsLine';
import { WalletEmpty } from './WalletEmpty';

export interface LedgerViewProps {
  header: ReactNode;
  /** Those that choose the wallets. */
  chips: ReactNode;
  scope: WalletFilter;
  onSearch(search: string): void;
}

interface LedgerListProps<Row> extends LedgerViewProps {
  name: keyof typeof WORDS;
  ledger: Ledger<Row>;
  ownChips: ReactNode;
  isNarrowed: boolean;
  exportButton: ReactNode;
  keyOf: (row: Row) => string;
  renderRow: (row: Row) => ReactNode;
}

const WORDS = {
  journal: { search: 'wallet.searchJournal', counting: 'entries' },
  transactions: { search: 'wallet.searchTransactions', counting: 'transactions' },
} as const;

function sectionsByDay<Row extends { at: number }>(rows: readonly Row[], now: number) {
  return Object.entries(groupBy(rows, ({ at }) => startOfDay(at).getTime()))
    .map(([day, some]) => ({ key: Number(day), label: formatDay(Number(day), now), rows: some }))
    .sort((a, b) => b.key - a.key);
}

/** A ledger's rows, newest first, under its filters, its totals and the name of each local day. */
export function LedgerList<Row extends { at: number }>(props: LedgerListProps<Row>) {
  const { name, ledger, scope } = props;
  const now = useNow();
  const isFiltered = props.isNarrowed || scope.search.trim() !== '';
  return (
    <GroupedList
      header={
        <>
          {props.header}
          <FilterBar
            value={scope.search}
            onChangeText={props.onSearch}
            placeholder={t(WORDS[name].search)}>
            {props.chips}
            {props.ownChips}
          </FilterBar>
          <LedgerTotalsLine totals={ledger.totals} counting={WORDS[name].counting}>
            {props.exportButton}
          </LedgerTotalsLine>
        </>
      }
      sections={sectionsByDay(ledger.data ?? [], now)}
      keyOf={props.keyOf}
      renderRow={props.renderRow}
      onEndReached={ledger.loadMore}
      empty={<WalletEmpty read={ledger} of={isFiltered ? 'filtered' : name} />}
    />
  );
}
