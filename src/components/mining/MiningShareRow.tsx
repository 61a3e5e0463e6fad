import { PlaceName, Portrait, TypeIcon } from '@/components/game';
import { ListRow, Meter } from '@/components/ui';
import {
  formatCompact,
  formatCount,
  formatPercent,
  formatVolume,
  joinFacts,
} from '@/features/format';
import type { MiningShare } from '@/features/mining/ledger';
import { partyLabel, typeLabel } from '@/features/names';
import { t } from '@/i18n';

function subjectOf({ grouping, id, name, security }: MiningShare) {
  if (grouping === 'ore') return { leading: <TypeIcon typeId={id} />, title: typeLabel(name) };
  if (grouping === 'character') return { leading: <Portrait id={id} />, title: partyLabel(name) };
  return { title: <PlaceName place={{ placeId: id, placeName: name, security }} /> };
}

interface MiningShareRowProps {
  share: MiningShare;
  totalValue: number;
  /** What a full bar stands for. */
  largestValue: number;
}

export function MiningShareRow({ share, totalValue, largestValue }: MiningShareRowProps) {
  const { quantity, volume, value } = share;
  const units = t('mining.units', { count: quantity, total: formatCount(quantity) });
  const isPriced = value > 0;
  return (
    <ListRow
      {...subjectOf(share)}
      subtitle={joinFacts(units, volume > 0 && formatVolume(volume))}
      value={isPriced ? formatCompact(value) : null}
      valueTone="isk"
      subValue={isPriced ? formatPercent(value / totalValue, 1) : t('mining.noPrice')}
      footer={isPriced && <Meter value={value / largestValue} tone="isk" />}
      testID="mining-row"
    />
  );
}
