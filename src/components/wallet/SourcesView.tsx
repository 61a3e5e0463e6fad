import type { ReactNode } from 'react';
import { OwnerChipRow } from '@/components/shell';
import { GroupedList, ListRow, Meter, Toned } from '@/components/ui';
import { formatCompact, formatCompactIsk, formatPercent } from '@/features/format';
import type { CashFlow } from '@/features/wallet/cashFlow';
import { kindLabel } from '@/features/wallet/wording';
import { useOwnerScope } from '@/hooks/ownerScope';
import { useCashFlow } from '@/hooks/wallet';
import { t } from '@/i18n';
import { SIDE_TONES, SIDES } from './change';
import { WalletEmpty } from './WalletEmpty';

function sectionsOf(flow: CashFlow) {
  return SIDES.map((side) => {
    const { total, sources } = flow[side];
    return {
      key: side,
      label: t(`wallet.biggest.${side}`),
      trailing: formatCompactIsk(total),
      rows: sources.map((source) => ({
        ...source,
        share: source.value / total,
        tone: SIDE_TONES[side],
      })),
    };
  });
}

export function SourcesView({ header }: { header: ReactNode }) {
  const flow = useCashFlow(useOwnerScope().ownerIds);
  return (
    <GroupedList
      header={
        <>
          {header}
          <OwnerChipRow />
        </>
      }
      sections={flow.data ? sectionsOf(flow.data) : []}
      keyOf={({ kind }) => kind}
      renderRow={({ kind, value, share, tone }) => (
        <ListRow
          title={
            <>
              {kindLabel(kind)} <Toned tone="muted">{formatPercent(share)}</Toned>
            </>
          }
          value={formatCompact(value)}
          valueTone="plain"
          footer={<Meter value={share} tone={tone} />}
          testID="source-row"
        />
      )}
      empty={<WalletEmpty read={flow} of="sources" />}
    />
  );
}
