import type { Generated } from 'kysely';
import type { Cursor } from '@/features/killmails/backfill';

export interface KillmailTables {
  /** One row however many characters took part. From `time` on, null until it is stored. */
  killmails: {
    id: number;
    hash: string;
    state: Generated<'wanted' | 'stored' | 'refused'>;
    failures: Generated<number>;
    retryAt: Generated<number>;
    killboardValue: number | null;
    time: number | null;
    placeId: number | null;
    shipTypeId: number | null;
    victimCharacterId: number | null;
    /** Whom the victim is named after: a structure has only its corporation. */
    victimPartyId: number | null;
  };
  /** JSON, kept apart so that lists never read it. Attackers are in order of damage. */
  killmailDetails: {
    killmailId: number;
    victim: string;
    items: string;
    attackerCount: number;
    attackers: string;
  };
  /** What to price, for a killmail that arrived without the killboard's value. */
  killmailGoods: { killmailId: number; typeId: number; quantity: number };
  killmailLinks: { characterId: number; killmailId: number };
  killboardCursors: Cursor;
}
