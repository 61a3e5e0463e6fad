import { useMemo } from 'react';
import { readHullPlaces, readOwnedHulls } from '@/db/assets/ownedHulls';
import { readHullTypes } from '@/db/ships';
import { NOBODY } from '@/features/owners';
import { browseHulls, type BrowsedHull } from '@/features/ships/browse';
import { hullsOf, type Hull } from '@/features/ships/hull';
import { derivedRead } from './derivedRead';
import { useSkillCatalogue, useTrainee } from './skills';
import { useRead, type Read } from './useRead';

function useHulls(onlyId?: number): Read<Hull[]> {
  const types = useRead(readHullTypes);
  const catalogue = useSkillCatalogue();
  const hulls = useMemo(() => {
    const wanted = types.data?.filter(({ id }) => id === (onlyId ?? id));
    return wanted && catalogue.data && hullsOf(wanted, catalogue.data);
  }, [catalogue.data, onlyId, types.data]);
  return derivedRead(hulls, types, catalogue);
}

/** Every hull or only one, with how far this character is from flying it and how many they own. */
export function useBrowsedHulls(
  characterId: number | undefined,
  onlyId?: number
): Read<BrowsedHull[]> {
  const hulls = useHulls(onlyId);
  const catalogue = useSkillCatalogue().data;
  const trainee = useTrainee(characterId);
  const owned = useRead(readOwnedHulls, characterId ?? NOBODY);
  const browsed = useMemo(() => {
    if (!hulls.data || !catalogue || trainee.data === undefined || !owned.data) return undefined;
    return browseHulls(hulls.data, trainee.data, owned.data, catalogue);
  }, [catalogue, hulls.data, owned.data, trainee.data]);
  return derivedRead(browsed, hulls, trainee, owned);
}

export const useHullPlaces = (typeId: number) => useRead(readHullPlaces, typeId);
