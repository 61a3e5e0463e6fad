import { MINUTE } from '@/features/time';
import type { Attacker, KillmailDetail } from './bodies';
import { JITA, STARTER_CORPORATION } from './builders';
import { esiTime } from './esiTime';
import type { Killmail, Name } from './types';

export const RIFTER = 587;

/** The victim of a killmail that names no other. List it in the world's `names`. */
export const STRANGER: Name = { id: 95_000_001, name: 'Vex Halloran', category: 'character' };

const FIRST_FIGHT = Date.parse('2026-11-01T12:00:00Z');

export function anAttacker(overrides: Partial<Attacker> = {}): Attacker {
  return { damage_done: 100, final_blow: false, security_status: 0, ...overrides };
}

interface KillmailParts {
  victim?: Partial<KillmailDetail['victim']>;
  attackers?: Attacker[];
  value?: number;
}

/** A higher id is a later fight. */
export function aKillmail(
  id: number,
  { victim, attackers, value = 1_000_000 }: KillmailParts = {}
): Killmail {
  return {
    hash: String(id).padStart(40, 'a'),
    value,
    detail: {
      killmail_id: id,
      killmail_time: esiTime(FIRST_FIGHT + id * MINUTE),
      solar_system_id: JITA,
      victim: {
        character_id: STRANGER.id,
        corporation_id: STARTER_CORPORATION.id,
        ship_type_id: RIFTER,
        damage_taken: 100,
        ...victim,
      },
      attackers: attackers ?? [anAttacker({ final_blow: true, ship_type_id: RIFTER })],
    },
  };
}
