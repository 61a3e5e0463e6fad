import { useState } from 'react';
import { OwnerChip, ReadState } from '@/components/shell';
import {
  EmptyState,
  FigureStrip,
  FilterBar,
  GroupedList,
  NoMatches,
  Segmented,
} from '@/components/ui';
import type { ContractFilter } from '@/db/contracts';
import type { ContractTotals } from '@/features/contracts/contract';
import { formatCompact, formatCount } from '@/features/format';
import { useContractCounts, useContracts, useContractTotals } from '@/hooks/contracts';
import { useOwnerScope } from '@/hooks/ownerScope';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { ContractRow } from './ContractRow';
import { useChosenContract } from './useChosenContract';

const OWN_VIEWS = ['open', 'history'] as const;

function ContractFigures({ totals }: { totals: ContractTotals | undefined }) {
  const none = t('common.noValue');
  return (
    <FigureStrip
      figures={[
        {
          label: t('contracts.views.open'),
          value: totals ? formatCount(totals.open) : none,
          testID: 'contracts-open',
        },
        {
          label: t('contracts.openValue'),
          value: totals ? formatCompact(totals.value) : none,
          tone: 'isk',
        },
        {
          label: t('contracts.collateral'),
          value: totals ? formatCompact(totals.collateral) : none,
        },
      ]}
    />
  );
}

export function ContractList() {
  const { ownerIds } = useOwnerScope();
  const [chosenView, setView] = useState<ContractFilter['view']>();
  const [search, setSearch] = useState('');
  const [chosenId, open] = useChosenContract();
  const now = useNow();
  const totals = useContractTotals(ownerIds);
  const scope = { ownerIds, search, asOf: totals?.asOf ?? 0 };
  const listed = useContractCounts({ ...scope, search: '' });
  const view = chosenView ?? (listed?.open === 0 && listed.history > 0 ? 'history' : 'open');
  const contracts = useContracts({ ...scope, view });
  const count = useContractCounts(scope)?.[view] ?? 0;
  const views =
    listed?.alliance || view === 'alliance' ? ([...OWN_VIEWS, 'alliance'] as const) : OWN_VIEWS;

  return (
    <GroupedList
      header={
        <>
          <ContractFigures totals={totals} />
          <Segmented
            label={t('contracts.view')}
            options={views.map((value) => ({ value, label: t(`contracts.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
          <FilterBar value={search} onChangeText={setSearch} placeholder={t('contracts.search')}>
            <OwnerChip />
          </FilterBar>
        </>
      }
      sections={[
        {
          key: view,
          label: t('contracts.count', { count, total: formatCount(count) }),
          trailing: view === 'alliance' ? t('contracts.notCounted') : undefined,
          rows: contracts.data ?? [],
        },
      ]}
      keyOf={({ contractId }) => contractId}
      renderRow={(contract) => (
        <ContractRow
          contract={contract}
          now={now}
          isSelected={String(contract.contractId) === chosenId}
          onPress={() => open(contract.contractId)}
        />
      )}
      onEndReached={contracts.loadMore}
      empty={
        <ReadState read={contracts}>
          {search.trim() ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon="file-sign"
              title={t(`contracts.empty.${view}.title`)}
              message={t(`contracts.empty.${view}.message`)}
            />
          )}
        </ReadState>
      }
    />
  );
}
