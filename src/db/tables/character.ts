import type { Attributes } from '@/features/training/attributes';
import type { HeldSkill } from '@/features/training/heldSkills';
import type { QueueEntry } from '@/features/training/queue';
import type { Flag } from './columns';

type OfCharacter<Columns> = { characterId: number } & Columns;

export interface CharacterTables {
  skillTotals: OfCharacter<{ totalSp: number; unallocatedSp: number }>;
  /** As the game reports them, which lags until log-in: see `withFinishedLevels`. */
  skillLevels: OfCharacter<HeldSkill>;
  queueEntries: OfCharacter<QueueEntry>;
  /** Implants and boosters included. */
  attributes: OfCharacter<Attributes & { bonusRemaps: number; nextRemapAt: number | null }>;
  implants: OfCharacter<{ typeId: number }>;
  cloneHomes: OfCharacter<{ placeId: number | null; lastJumpAt: number | null }>;
  jumpClones: OfCharacter<{ cloneId: number; name: string | null; placeId: number }>;
  jumpCloneImplants: OfCharacter<{ cloneId: number; typeId: number }>;
  /** In space, the place is the system itself. */
  locations: OfCharacter<{ systemId: number; placeId: number }>;
  flownShips: OfCharacter<{ itemId: number; typeId: number; name: string }>;
  affiliations: OfCharacter<{ corporationId: number; allianceId: number | null }>;
  affiliationChecks: OfCharacter<{ checkedAt: number }>;
  corporationProfiles: { id: number; name: string; ticker: string; memberCount: number };
  roles: OfCharacter<{ isDirector: Flag }>;
  walletBalances: { ownerId: number; division: number; balance: number };
}
