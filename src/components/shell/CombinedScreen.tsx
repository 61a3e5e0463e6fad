import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import type { OwnerIds } from '@/features/owners';
import { OwnerScopeContext } from '@/hooks/ownerScope';
import { useOwners } from '@/hooks/roster';
import { Screen, type ScreenProps } from './Screen';

/** A screen of everyone's rows, which an `OwnerChip` narrows. `?owner=1,2` opens it narrowed. */
export function CombinedScreen(props: Omit<ScreenProps, 'ownerIds'>) {
  const owners = useOwners();
  const { owner } = useLocalSearchParams<{ owner?: string }>();
  const [chosenIds, narrowTo] = useState<OwnerIds>(() => String(owner).split(',').map(Number));
  const scope = useMemo(() => {
    const knownIds = chosenIds?.filter((id) => owners.has(id));
    return { ownerIds: knownIds?.length ? knownIds : null, narrowTo };
  }, [chosenIds, owners]);

  return (
    <OwnerScopeContext value={scope}>
      <Screen {...props} ownerIds={scope.ownerIds} />
    </OwnerScopeContext>
  );
}
