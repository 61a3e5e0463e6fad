import { router } from 'expo-router';
import { formatIsk } from '@/features/format';
import type { OwnerWealth } from '@/features/wealth/wealth';
import { partsLine } from '@/features/wealth/wording';
import { useOwners } from '@/hooks/roster';
import { Portrait } from '../game';
import { ListRow, useLayout } from '../ui';
import { WealthBar } from './WealthBar';

export function WealthRow({ wealth, richest }: { wealth: OwnerWealth; richest: number }) {
  const { ownerId, total, isWhole } = wealth;
  const owner = useOwners().get(ownerId);
  const { isCompact } = useLayout();
  return (
    <ListRow
      leading={<Portrait id={ownerId} />}
      title={owner?.name ?? ''}
      subtitle={isCompact && isWhole ? null : partsLine(wealth)}
      subtitleTone={isWhole ? 'muted' : 'attention'}
      value={formatIsk(Math.round(total))}
      valueTone="plain"
      footer={<WealthBar wealth={wealth} max={richest} />}
      onPress={() =>
        router.push(owner?.kind === 'corporation' ? '/corporations' : `/character/${ownerId}`)
      }
      testID="wealth-row"
    />
  );
}
