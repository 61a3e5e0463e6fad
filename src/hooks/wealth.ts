import { useMemo } from 'react';
import { hasSnapshotBefore, listSnapshots, readWealth } from '@/db/wealth';
import type { OwnerIds } from '@/features/owners';
import { DAY, gameDay, HOUR } from '@/features/time';
import { RANGES, wealthLine, type Range } from '@/features/wealth/history';
import { sumWealth, type OwnerWealth } from '@/features/wealth/wealth';
import { useNow } from './useNow';
import { useRead } from './useRead';

/** Each owner's wealth, richest first. */
export const useWealth = () => useRead(readWealth);

/** Of every character and corporation. Undefined until some of it has synced. */
export function useTotalWealth(): number | undefined {
  const { data } = useWealth();
  return data?.length ? sumWealth(data).total : undefined;
}

export function useOwnerWealth(id: number): OwnerWealth | undefined {
  return useWealth().data?.find(({ ownerId }) => ownerId === id);
}

/** The line that leads up to these owners' `total`. Undefined until it has been read. */
export function useWealthLine(total: number | undefined, ownerIds: OwnerIds, range: Range) {
  const today = gameDay(useNow(HOUR));
  const { data } = useRead(listSnapshots, { ownerIds, range, today });
  return useMemo(
    () => (data && total !== undefined ? wealthLine(data, total) : undefined),
    [data, total]
  );
}

/** Whether the history reaches back beyond the shortest range. */
export function useHasLongHistory(): boolean {
  const monthAgo = gameDay(useNow(HOUR) - RANGES.month.days * DAY);
  return useRead(hasSnapshotBefore, monthAgo).data ?? false;
}
