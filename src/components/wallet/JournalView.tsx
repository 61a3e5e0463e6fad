import { useState } from 'react';
import { ExportButton } from '@/components/csv/ExportButton';
import { ChipChoice, FilterBar, GroupedList } from '@/components/ui';
import type { Flow } from '@/features/wallet/journal';
import { useNow } from '@/hooks/useNow';
import { useJournal } from '@/hooks/wallet';
import { t } from '@/i18n';
import { JournalRow } from './JournalRow';
import { KindChip } from './KindChip';
import { LedgerTotalsLine } from './LedgerTotalsLine';
import { sectionsByDay, type LedgerViewProps } from './views';
import { WalletEmpty } from './WalletEmpty';

const FLOWS: Flow[] = ['income', 'spending', 'transfers'];

export function JournalView({ header, chips, scope, onSearch }: LedgerViewProps) {
  const [flow, setFlow] = useState<Flow | null>(null);
  const [kinds, setKinds] = useState<string[]>([]);
  const filter = { ...scope, flow, kinds };
  const journal = useJournal(filter);
  const now = useNow();
  const isFiltered = scope.search.trim() !== '' || flow !== null || kinds.length > 0;

  return (
    <GroupedList
      header={
        <>
          {header}
          <FilterBar
            value={scope.search}
            onChangeText={onSearch}
            placeholder={t('wallet.searchJournal')}>
            {chips}
            <KindChip kinds={kinds} onChange={setKinds} />
            <ChipChoice
              options={FLOWS.map((value) => ({ value, label: t(`wallet.flows.${value}`) }))}
              value={flow}
              onChange={setFlow}
            />
          </FilterBar>
          <LedgerTotalsLine totals={journal.totals} counting="entries">
            <ExportButton sheet="journal" filter={filter} />
          </LedgerTotalsLine>
        </>
      }
      sections={sectionsByDay(journal.data ?? [], now)}
      keyOf={({ ownerId, division, entryId, kind, amount }) =>
        [ownerId, division, entryId, kind, amount].join()
      }
      renderRow={(entry) => <JournalRow entry={entry} />}
      onEndReached={journal.loadMore}
      empty={<WalletEmpty read={journal} of={isFiltered ? 'filtered' : 'journal'} />}
    />
  );
}
