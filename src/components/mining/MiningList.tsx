import { useState } from 'react';
import { ExportButton } from '@/components/csv/ExportButton';
import { OwnerChip, ReadState } from '@/components/shell';
import { ChipRow, EmptyState, GroupedList, Segmented } from '@/components/ui';
import type { MiningFilter } from '@/db/mining';
import {
  firstDayOf,
  MINING_GROUPINGS,
  totalYield,
  USUAL_PERIOD,
  type MiningGrouping,
} from '@/features/mining/ledger';
import { MINUTE } from '@/features/time';
import { useMiningDays, useMiningShares } from '@/hooks/mining';
import { useOwnerScope } from '@/hooks/ownerScope';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { MiningShareRow } from './MiningShareRow';
import { MiningSummary } from './MiningSummary';
import { PeriodChip } from './PeriodChip';

export function MiningList() {
  const { ownerIds } = useOwnerScope();
  const [period, setPeriod] = useState(USUAL_PERIOD);
  const [grouping, setGrouping] = useState<MiningGrouping>('ore');
  const now = useNow(MINUTE);
  const filter: MiningFilter = { ownerIds, fromDay: firstDayOf(period, now) };
  const { data: days = [] } = useMiningDays(filter);
  const shares = useMiningShares(filter, grouping);
  const rows = shares.data ?? [];
  const scale = { totalValue: totalYield(rows).value, largestValue: rows[0]?.value ?? 0 };

  return (
    <GroupedList
      header={
        <>
          {days.length > 0 && <MiningSummary days={days} period={period} now={now} />}
          {days.length > 0 && (
            <Segmented
              label={t('mining.grouping')}
              options={MINING_GROUPINGS.map((value) => ({
                value,
                label: t(`mining.groupings.${value}`),
              }))}
              value={grouping}
              onChange={setGrouping}
            />
          )}
          <ChipRow>
            <OwnerChip charactersOnly />
            <PeriodChip value={period} onChange={setPeriod} />
            {days.length > 0 && <ExportButton sheet="mining" filter={filter} />}
          </ChipRow>
        </>
      }
      sections={[{ key: 'shares', rows }]}
      keyOf={(share) => share.id}
      shapeOf={(share) => share.grouping}
      renderRow={(share) => <MiningShareRow share={share} {...scale} />}
      empty={
        <ReadState read={shares}>
          <EmptyState
            icon="pickaxe"
            title={t(period === 'all' ? 'mining.empty.title' : 'mining.empty.inPeriod')}
            message={t('mining.empty.message')}
          />
        </ReadState>
      }
    />
  );
}
