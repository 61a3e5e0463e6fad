import { useMemo } from 'react';
import { useStore } from 'zustand';
import { listConfirmations, listStatuses, listTroubledStatuses } from '@/db/sync/sectionStatuses';
import type { OwnerIds } from '@/features/owners';
import { freshnessOf, type Freshness } from '@/features/sync/freshness';
import type { OwnedStatus } from '@/features/sync/sectionStatus';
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

/** The sections that have been tried for an owner, in the order that they are declared. */
export function useSectionStatuses(ownerId: number): OwnedStatus[] {
  const { data = [] } = useRead(listStatuses, { ownerIds: [ownerId] });
  return sections.flatMap(({ id }) => data.filter(({ sectionId }) => sectionId === id));
}

/** How fresh these sections are across these owners. Undefined until that has been read. */
export function useFreshness(
  sectionIds: readonly string[],
  ownerIds: OwnerIds
): Freshness | undefined {
  const owners = useOwners();
  const confirmations = useRead(listConfirmations, sectionIds).data;
  const troubled = useRead(listTroubledStatuses).data;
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
    return confirmations && troubled && freshnessOf(shownOwners, confirmations, troubled);
  }, [confirmations, owners, ownerIds, sectionIds, troubled]);
}
