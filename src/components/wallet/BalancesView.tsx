import { groupBy, sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Portrait } from '@/components/game';
import { OwnerChipRow } from '@/components/shell';
import { GroupedList, ListRow } from '@/components/ui';
import type { WalletBalance } from '@/db/wallet/balances';
import { formatCompactIsk, formatIsk } from '@/features/format';
import { PERSONAL_DIVISION } from '@/features/owners';
import { divisionLabel } from '@/features/wallet/wording';
import { useOwnerScope } from '@/hooks/ownerScope';
import { useOwners } from '@/hooks/roster';
import { useBalances } from '@/hooks/wallet';
import { t } from '@/i18n';
import { WalletEmpty } from './WalletEmpty';

interface BalancesViewProps {
  header: ReactNode;
  onOpen(wallet: WalletBalance): void;
}

export function BalancesView({ header, onOpen }: BalancesViewProps) {
  const owners = useOwners();
  const balances = useBalances(useOwnerScope().ownerIds);
  const ownerOf = ({ ownerId }: WalletBalance) => owners.get(ownerId)?.name ?? '';
  const groups = groupBy(balances.data ?? [], (wallet) =>
    wallet.division === PERSONAL_DIVISION ? t('wallet.characters') : ownerOf(wallet)
  );

  return (
    <GroupedList
      header={
        <>
          {header}
          <OwnerChipRow />
        </>
      }
      sections={Object.entries(groups).map(([label, rows]) => ({
        key: label,
        label,
        trailing: formatCompactIsk(sumBy(rows, ({ balance }) => balance)),
        rows,
      }))}
      keyOf={({ ownerId, division }) => `${ownerId}/${division}`}
      renderRow={(wallet) => (
        <ListRow
          leading={<Portrait id={wallet.ownerId} />}
          title={divisionLabel(wallet.division, wallet.divisionName) ?? ownerOf(wallet)}
          value={formatIsk(wallet.balance)}
          valueTone="isk"
          onPress={() => onOpen(wallet)}
          testID="balance-row"
        />
      )}
      empty={<WalletEmpty read={balances} of="balances" />}
    />
  );
}
