import { orderBy } from 'es-toolkit';
import type { RosterCharacter } from '../roster/character';
import { isStopped, trainingOf, type StoppedTraining } from '../training/standing';
import type { Account } from './account';

export interface UnusedSlot {
  /** Who is asked to fill it. */
  character: RosterCharacter;
  training: StoppedTraining;
  /** Null for a character on no account. */
  slotsInUse: number | null;
}

/**
 * Each unused slot goes to whoever trained last, of those who `wantsAlert`. A character on no
 * account has a slot of its own. One whose queue has not synced may be training, so holds a slot.
 */
export function unusedSlots(
  roster: readonly RosterCharacter[],
  accounts: readonly Account[],
  wantsAlert: (characterId: number) => boolean,
  now: number
): UnusedSlot[] {
  const stopped = roster.flatMap((character) => {
    const training = trainingOf(character, now);
    return isStopped(training) ? { character, training, slotsInUse: null } : [];
  });
  const isWilling = ({ character }: UnusedSlot) => wantsAlert(character.id);
  const groupedIds = new Set(accounts.flatMap(({ memberIds }) => memberIds));

  const ofAccounts = accounts.flatMap(({ memberIds, trainingSlots }) => {
    const idlers = stopped.filter(({ character }) => memberIds.includes(character.id));
    const slotsInUse = memberIds.length - idlers.length;
    return orderBy(
      idlers.filter(isWilling),
      [(each) => each.character.trainingEndsAt ?? 0],
      ['desc']
    )
      .slice(0, Math.max(0, trainingSlots - slotsInUse))
      .map((idler) => ({ ...idler, slotsInUse }));
  });
  const loners = stopped.filter(({ character }) => !groupedIds.has(character.id));
  return [...ofAccounts, ...loners.filter(isWilling)];
}
