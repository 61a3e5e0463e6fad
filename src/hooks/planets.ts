import { listColonies, tallyColonies, type ColonyFilter } from '@/db/planets/colonies';
import type { OwnerIds } from '@/features/owners';
import { extractionOf } from '@/features/planets/colony';
import { useGrowingRead, useRead } from './useRead';

export type ColonyTotals = NonNullable<ReturnType<typeof useColonyTotals>>;

export const useColonies = (filter: ColonyFilter) => useGrowingRead(listColonies, filter);

export function useColonyTotals(ownerIds: OwnerIds, now: number) {
  const { data: tally } = useRead(tallyColonies, ownerIds);
  return tally && { colonies: tally.colonies, ...extractionOf(tally.extractors, now) };
}
