import { useState } from 'react';
import { ExportButton } from '@/components/csv/ExportButton';
import { ChipChoice, FilterBar, GroupedList } from '@/components/ui';
import type { TransactionFilter } from '@/db/wallet/transactions';
import { useNow } from '@/hooks/useNow';
import { useTransactions } from '@/hooks/wallet';
import { t } from '@/i18n';
import { LedgerTotalsLine } from './LedgerTotalsLine';
import { TransactionRow } from './TransactionRow';
import { sectionsByDay, type LedgerViewProps } from './views';
import { WalletEmpty } from './WalletEmpty';

const SIDES = ['bought', 'sold'] as const;

export function TransactionsView({ header, chips, scope, onSearch }: LedgerViewProps) {
  const [side, setSide] = useState<TransactionFilter['side']>(null);
  const filter = { ...scope, side };
  const transactions = useTransactions(filter);
  const now = useNow();
  const isFiltered = scope.search.trim() !== '' || side !== null;

  return (
    <GroupedList
      header={
        <>
          {header}
          <FilterBar
            value={scope.search}
            onChangeText={onSearch}
            placeholder={t('wallet.searchTransactions')}>
            {chips}
            <ChipChoice
              options={SIDES.map((value) => ({ value, label: t(`wallet.sides.${value}`) }))}
              value={side}
              onChange={setSide}
            />
          </FilterBar>
          <LedgerTotalsLine totals={transactions.totals} counting="transactions">
            <ExportButton sheet="transactions" filter={filter} />
          </LedgerTotalsLine>
        </>
      }
      sections={sectionsByDay(transactions.data ?? [], now)}
      keyOf={({ ownerId, division, transactionId }) => [ownerId, division, transactionId].join()}
      renderRow={(transaction) => <TransactionRow transaction={transaction} />}
      onEndReached={transactions.loadMore}
      empty={<WalletEmpty read={transactions} of={isFiltered ? 'filtered' : 'transactions'} />}
    />
  );
}
