import { useMemo } from 'react';
import { useStore } from 'zustand';
import { listStatuses } from '@/db/sync/sectionStatuses';
import type { OwnerIds } from '@/features/owners';
import { freshnessOf, type Freshness } from '@/features/sync/freshness';
import { t } from '@/i18n';
import { isSyncing } from '@/stores/syncProgress';
import { sections } from '@/sync/sections';
import { useCore } from './core';
import { useOwners } from './roster';
import { useRead } from './useRead';

export function sectionLabel(sectionId: string): string {
  const section = sections.find(({ id }) => id === sectionId);
  return section ? t(section.label) : '';
}

export function useConnection() {
  const { progress } = useCore();
  const isOnline = useStore(progress, (state) => state.isOnline);
  const holdReason = useStore(progress, (state) => state.hold?.reason ?? null);
  return { isOnline, holdReason, canRefresh: isOnline && holdReason === null };
}

export function useIsSyncing(ownerIds: OwnerIds): boolean {
  return useStore(useCore().progress, (progress) =>
    ownerIds ? ownerIds.some((id) => progress.sectionsLeft.has(id)) : isSyncing(progress)
  );
}

/** How fresh these sections are across these owners. Undefined until that has been read. */
export function useFreshness(
  sectionIds: readonly string[],
  ownerIds: OwnerIds
): Freshness | undefined {
  const owners = useOwners();
  const { data: statuses } = useRead(listStatuses, { sectionIds });
  return useMemo(() => {
    const shown = sections.filter(({ id }) => sectionIds.includes(id));
    const shownOwners = [...owners.values()]
      .filter(({ id }) => ownerIds?.includes(id) ?? true)
      .map(({ id, kind, isSignedOut }) => ({
        id,
        isSignedOut: isSignedOut === 1,
        sectionIds: shown.filter((each) => each.ownerKinds.includes(kind)).map((each) => each.id),
      }))
      .filter((owner) => owner.sectionIds.length > 0);
    return statuses && freshnessOf(shownOwners, statuses);
  }, [owners, ownerIds, sectionIds, statuses]);
}
