import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { askForOlder, readBackfillProgress } from '@/db/killmails/backfill';
import { mentionKillmail, readKillmail } from '@/db/killmails/detail';
import { listKillmails, totalKillmails, type KillmailFilter } from '@/db/killmails/list';
import type { OwnerIds } from '@/features/owners';
import { useCore, useSetting } from './core';
import { useConnection } from './sync';
import { useGrowingRead, useRead } from './useRead';
import { useWrite } from './useWrite';

export type Backfill = NonNullable<ReturnType<typeof useBackfill>>;

export const useKillmails = (filter: KillmailFilter) => useGrowingRead(listKillmails, filter);

export const useKillmailTotals = (ownerIds: OwnerIds) => useRead(totalKillmails, ownerIds);

export const useNewestKillmailId = () =>
  useRead(listKillmails, { ownerIds: null, side: 'all' }, 1).data?.[0]?.id;

/** Opening a killmail is what sends for the names on it. */
export function useKillmail(id: number, hasAllAttackers: boolean) {
  const { db } = useCore();
  const read = useRead(readKillmail, id, hasAllAttackers);
  const shownId = read.data?.id;
  useEffect(() => {
    // It reads well enough without them, and the next opening asks again.
    if (shownId !== undefined) mentionKillmail(db, shownId).catch(noop);
  }, [db, shownId]);
  return read;
}

export function useBackfill(ownerIds: OwnerIds) {
  const { data: progress } = useRead(readBackfillProgress, ownerIds);
  const [usesKillboard] = useSetting('usesKillboard');
  const { canRefresh } = useConnection();
  const ask = useWrite(askForOlder);
  if (!progress) return undefined;

  const hasKillboardFailed = usesKillboard && progress.hasKillboardFailed;
  const canSearch = usesKillboard && canRefresh && !hasKillboardFailed;
  const isBusy = (canRefresh && progress.waiting > 0) || (canSearch && progress.charactersLeft > 0);
  return {
    ...progress,
    usesKillboard,
    hasKillboardFailed,
    isBusy,
    canGoFurther: usesKillboard && canRefresh && progress.hasOlder && !isBusy,
    goFurther: () => ask(ownerIds),
  };
}
