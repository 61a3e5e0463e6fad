import { keyBy } from 'es-toolkit';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { readCharacterSheet, readSkillSheet, readWhereabouts } from '@/db/characterSheet';
import { saveRosterOrder } from '@/db/rosterOrder';
import { listTroubledStatuses } from '@/db/sync/sectionStatuses';
import { firstSyncProgress } from '@/features/signIn/firstSync';
import { lastSyncAt } from '@/features/sync/freshness';
import { hasFailed, type OwnedStatus } from '@/features/sync/sectionStatus';
import { sections } from '@/sync/sections';
import { removeCharacter } from '@/sync/signIn/removeCharacter';
import { useCore } from './core';
import { useConnection, useSectionStatuses } from './sync';
import { useRead } from './useRead';
import { useAction, useWrite } from './useWrite';

const CHARACTER_SECTIONS = sections.filter(({ ownerKinds }) => ownerKinds.includes('character'));

export const useCharacterSheet = (characterId: number) => useRead(readCharacterSheet, characterId);

export const useSkillSheet = (characterId: number) => useRead(readSkillSheet, characterId);

export const useRemoveCharacter = () => useAction(removeCharacter);

export const useSaveRosterOrder = () => useWrite(saveRosterOrder);

export function useWhereabouts(characterId: number) {
  const { data, isOutdated } = useRead(readWhereabouts, characterId);
  return isOutdated ? undefined : data;
}

/** One section that has failed, for each owner that has any. */
export function useSyncFailures(): Partial<Record<number, OwnedStatus>> {
  const { data } = useRead(listTroubledStatuses);
  return useMemo(() => keyBy(data?.filter(hasFailed) ?? [], ({ ownerId }) => ownerId), [data]);
}

/** Until it has, having no rows does not mean having nothing. */
export function useHasSynced(characterId: number, sectionId: string): boolean {
  return lastSyncAt(useSectionStatuses(characterId), [sectionId]) !== null;
}

export function useFirstSync(characterId: number) {
  return firstSyncProgress({
    statuses: useSectionStatuses(characterId),
    sectionsLeft: useStore(useCore().progress, (state) => state.sectionsLeft.get(characterId) ?? 0),
    sectionCount: CHARACTER_SECTIONS.length,
    canSync: useConnection().canRefresh,
  });
}

/** Makes the route's character the active one, and moves the route to whoever is chosen next. */
export function useRouteAsActiveCharacter(characterId: number) {
  const { settings } = useCore();
  useFocusEffect(
    useCallback(() => {
      settings.setState({ activeCharacterId: characterId });
      return settings.subscribe(({ activeCharacterId: id }, before) => {
        if (id !== null && id !== before.activeCharacterId) router.setParams({ id });
      });
    }, [characterId, settings])
  );
}
