import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { OwnerChip } from '@/components/shell';
import { FilterChip, Segmented, useLayout } from '@/components/ui';
import type { WalletBalance } from '@/db/wallet/balances';
import { divisionLabel } from '@/features/wallet/wording';
import { useOwnerScope } from '@/hooks/ownerScope';
import { t } from '@/i18n';
import { BalancesView } from './BalancesView';
import { JournalView } from './JournalView';
import { SourcesView } from './SourcesView';
import { TransactionsView } from './TransactionsView';
import { WALLET_VIEWS, type WalletView } from './views';
import { WalletSummary } from './WalletSummary';

export const WALLET_SECTION_IDS = ['balances', 'journal', 'transactions', 'divisions'];

export function WalletList() {
  const { ownerIds, narrowTo } = useOwnerScope();
  const { isCompact } = useLayout();
  const [view, setView] = useState<WalletView>('journal');
  const [search, setSearch] = useState('');
  const [opened, setOpened] = useState<WalletBalance | null>(null);
  const wallet = opened && isEqual(ownerIds, [opened.ownerId]) ? opened : null;
  const walletLabel = wallet && divisionLabel(wallet.division, wallet.divisionName);
  const views = WALLET_VIEWS.filter((each) => narrowTo || each !== 'balances');

  function show(next: WalletView) {
    setView(next);
    setSearch('');
  }

  function openWallet(balance: WalletBalance) {
    narrowTo?.([balance.ownerId]);
    setOpened(balance);
    show('journal');
  }

  const header = (
    <>
      {/* On a phone, the chart would leave no room for results above the keyboard. */}
      {!(isCompact && search) && <WalletSummary />}
      <Segmented
        label={t('wallet.view')}
        options={views.map((value) => ({ value, label: t(`wallet.views.${value}`) }))}
        value={view}
        onChange={show}
      />
    </>
  );
  if (view === 'sources') return <SourcesView header={header} />;
  if (view === 'balances') return <BalancesView header={header} onOpen={openWallet} />;

  const LedgerView = view === 'journal' ? JournalView : TransactionsView;
  return (
    <LedgerView
      header={header}
      chips={
        <>
          <OwnerChip />
          {walletLabel ? (
            <FilterChip isActive label={walletLabel} onPress={() => setOpened(null)} />
          ) : null}
        </>
      }
      scope={{ ownerIds, division: wallet?.division ?? null, search }}
      onSearch={setSearch}
    />
  );
}
