import { orderBy } from 'es-toolkit';
import { sortByUrgency } from '../training/standing';
import { totalSpOf, type RosterCharacter } from './character';

export const ROSTER_SORTS = ['name', 'skillPoints', 'wallet', 'trainingEnd', 'manual'] as const;

export type RosterSort = (typeof ROSTER_SORTS)[number];

// Players number their alts, and "Miner 2" belongs before "Miner 10".
const nameKey = ({ name }: RosterCharacter) =>
  name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(12, '0'));

/** Takes the roster in the player's own order, which breaks ties. Unknown figures go last. */
export function sortRoster(
  roster: readonly RosterCharacter[],
  sort: RosterSort,
  now: number
): readonly RosterCharacter[] {
  switch (sort) {
    case 'name':
      return orderBy(roster, [nameKey], ['asc']);
    case 'skillPoints':
      return orderBy(roster, [(character) => totalSpOf(character, now) ?? -Infinity], ['desc']);
    case 'wallet':
      return orderBy(roster, [({ wallet }) => wallet ?? -Infinity], ['desc']);
    case 'trainingEnd':
      return sortByUrgency(roster, ({ current }) => current.endsAt, now);
    case 'manual':
      return roster;
  }
}
