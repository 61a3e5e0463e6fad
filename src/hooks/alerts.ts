import { useMemo } from 'react';
import { isStopped, trainingOf } from '@/features/training/standing';
import { useRoster } from './roster';
import { useNow } from './useNow';

/** How many things wait for the player, by character id. */
export function useAlertCounts(): ReadonlyMap<number, number> {
  const roster = useRoster();
  const now = useNow();
  return useMemo(
    () => new Map(roster.map((each) => [each.id, isStopped(trainingOf(each, now)) ? 1 : 0])),
    [roster, now]
  );
}
