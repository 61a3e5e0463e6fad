import { useState } from 'react';
import { ExportButton } from '@/components/csv/ExportButton';
import { ChipChoice } from '@/components/ui';
import type { TransactionFilter } from '@/db/wallet/transactions';
import { useTransactions } from '@/hooks/wallet';
import { t } from '@/i18n';
import { LedgerList, type LedgerViewProps } from './LedgerList';
import { TransactionRow } from './TransactionRow';

const SIDES = ['bought', 'sold'] as const;

export function TransactionsView(view: LedgerViewProps) {
  const [side, setSide] = useState<TransactionFilter['side']>(null);
  const filter = { ...view.scope, side };
  const transactions = useTransactions(filter);
  return (
    <LedgerList
      {...view}
      name="transactions"
      ledger={transactions}
      ownChips={
        <ChipChoice
          options={SIDES.map((value) => ({ value, label: t(`wallet.sides.${value}`) }))}
          value={side}
          onChange={setSide}
        />
      }
      isNarrowed={side !== null}
      exportButton={<ExportButton sheet="transactions" filter={filter} />}
      keyOf={({ ownerId, division, transactionId }) => [ownerId, division, transactionId].join()}
      renderRow={(transaction) => <TransactionRow transaction={transaction} />}
    />
  );
}
