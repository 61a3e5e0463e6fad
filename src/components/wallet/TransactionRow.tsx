import { memo } from 'react';
import { TypeIcon } from '@/components/game';
import { OwnerAndPlace } from '@/components/game/OwnerAndPlace';
import { ListRow } from '@/components/ui';
import type { ListedTransaction } from '@/db/wallet/transactions';
import { formatCount, formatTime, joinFacts } from '@/features/format';
import { formatUnitPrice } from '@/features/format/unitPrice';
import { partyLabel, typeLabel } from '@/features/names';
import { divisionLabel } from '@/features/wallet/wording';
import { useOwnerLabel } from '@/hooks/useOwnerLabel';
import { t } from '@/i18n';
import { changeTone, formatChange } from './change';

export const TransactionRow = memo(function TransactionRow({
  transaction,
}: {
  transaction: ListedTransaction;
}) {
  const { isBuy, quantity, unitPrice, division, divisionName } = transaction;
  const owner = useOwnerLabel(transaction.ownerId);
  const wallet = transaction.isForCorporation
    ? t('wallet.forCorporation')
    : divisionLabel(division, divisionName);
  const change = quantity * unitPrice * (isBuy ? -1 : 1);
  return (
    <ListRow
      leading={<TypeIcon typeId={transaction.typeId} categoryId={transaction.categoryId} />}
      title={typeLabel(transaction.typeName)}
      subtitle={t(isBuy ? 'wallet.bought' : 'wallet.sold', {
        quantity: formatCount(quantity),
        price: formatUnitPrice(unitPrice),
        client: partyLabel(transaction.clientName),
      })}
      subtitleTone="soft"
      value={formatChange(change)}
      valueTone={changeTone(change)}
      subValue={formatTime(transaction.at)}
      footer={<OwnerAndPlace owner={joinFacts(owner, wallet)} place={transaction} />}
      testID="transaction-row"
    />
  );
});
