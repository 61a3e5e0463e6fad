import { useState } from 'react';
import { ExportButton } from '@/components/csv/ExportButton';
import { ChipChoice } from '@/components/ui';
import type { Flow } from '@/features/wallet/journal';
import { useJournal } from '@/hooks/wallet';
import { t } from '@/i18n';
import { JournalRow } from './JournalRow';
import { KindChip } from './KindChip';
import { LedgerList, type LedgerViewProps } from './LedgerList';

const FLOWS: Flow[] = ['income', 'spending', 'transfers'];

export function JournalView(view: LedgerViewProps) {
  const [flow, setFlow] = useState<Flow | null>(null);
  const [kinds, setKinds] = useState<string[]>([]);
  const filter = { ...view.scope, flow, kinds };
  const journal = useJournal(filter);
  return (
    <LedgerList
      {...view}
      name="journal"
      ledger={journal}
      ownChips={
        <>
          <KindChip kinds={kinds} onChange={setKinds} />
          <ChipChoice
            options={FLOWS.map((value) => ({ value, label: t(`wallet.flows.${value}`) }))}
            value={flow}
            onChange={setFlow}
          />
        </>
      }
      isNarrowed={flow !== null || kinds.length > 0}
      exportButton={<ExportButton sheet="journal" filter={filter} />}
      keyOf={({ ownerId, division, entryId, kind, amount }) =>
        [ownerId, division, entryId, kind, amount].join()
      }
      renderRow={(entry) => <JournalRow entry={entry} />}
    />
  );
}
