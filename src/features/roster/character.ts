import { unreportedSp, type QueuedSkill } from '../training/heldSkills';

export const MOST_CHARACTERS = 100;

/** What every screen knows of a character. Figures are null until their first sync. */
export interface RosterCharacter {
  id: number;
  name: string;
  isSignedOut: 0 | 1;
  corporationId: number | null;
  corporationName: string | null;
  corporationTicker: string | null;
  reportedSp: number | null;
  unallocatedSp: number | null;
  wallet: number | null;
  /** Until it has synced, an empty queue does not mean that the character is idle. */
  isQueueKnown: 0 | 1;
  queue: QueuedSkill[];
  trainingEndsAt: number | null;
}

export function totalSpOf({ reportedSp, queue }: RosterCharacter, now: number): number | null {
  return reportedSp === null ? null : reportedSp + unreportedSp(queue, now);
}
