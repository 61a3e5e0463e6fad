import type { Generated } from 'kysely';
import type { OwnerKind } from '@/features/owners';
import type { Flag } from './columns';

export interface RosterTables {
  /** Every private row refers to its owner, so deleting one here deletes all it had. */
  owners: { id: number; kind: OwnerKind; name: string };
  characters: {
    id: number;
    /** The sign-in's mark of the game account. It changes when the character is sold. */
    ownerHash: string;
    /** Separated by spaces. */
    scopes: string;
    sortIndex: number;
    isSignedOut: Flag;
    isQueueKnown: Generated<0 | 1>;
    /** Kept because logging in clears the queue that would have told. */
    trainingEndsAt: Generated<number | null>;
  };
  directors: {
    characterId: number;
    corporationId: number;
    /** When the game last refused this director a corporation route. */
    refusedAt: number | null;
  };
}
