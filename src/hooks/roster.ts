import { createContext, use } from 'react';
import type { Owner } from '@/features/owners';
import type { RosterCharacter } from '@/features/roster/character';
import { useSetting } from './core';

// Nearly every screen needs these two, so they are read once, before the first is shown.
export const RosterContext = createContext<readonly RosterCharacter[]>([]);
export const OwnersContext = createContext<ReadonlyMap<number, Owner>>(new Map());

/** Every character, in the player's own order. */
export const useRoster = () => use(RosterContext);

/** Characters by name, then corporations, keyed by id. */
export const useOwners = () => use(OwnersContext);

/** The character last chosen, or else the first. Undefined on an empty roster. */
export function useActiveCharacter() {
  const roster = useRoster();
  const [activeId, setActiveId] = useSetting('activeCharacterId');
  return [roster.find(({ id }) => id === activeId) ?? roster[0], setActiveId] as const;
}
