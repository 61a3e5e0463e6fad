import { sortBy, sum, sumBy } from 'es-toolkit';
import type { Attacker } from '../types';
import { idOf } from './catalogue';
import { COMBAT_FITS } from './combatFits';
import { times, type Context } from './context';
import type { Fit } from './fit';
import { NPC, OWN_ALLIANCE, OWN_CORPORATION, type Stranger } from './parties';
import { nth } from './random';

type Shooter = Omit<Attacker, 'damage_done' | 'final_blow'>;

export const WARSHIPS: Fit[] = Object.values(COMBAT_FITS);

const PIRATES = ['Scout', 'Guard', 'Patroller'].map((rank) => idOf(`Serpentis Chief ${rank}`));

export function identityOf({ id, corporationId, allianceId }: Stranger) {
  const alliance = corporationId === OWN_CORPORATION.id ? OWN_ALLIANCE.id : allianceId;
  return {
    character_id: id,
    corporation_id: corporationId,
    ...(alliance !== undefined && { alliance_id: alliance }),
  };
}

export const player = ({ random }: Context, who: Stranger, fit: Fit): Shooter => ({
  security_status: random.int(-50, 50) / 10,
  ship_type_id: idOf(fit.hull),
  weapon_type_id: idOf(nth(Object.keys(fit.loaded ? fit.high : (fit.drones ?? fit.high)), 0)),
  ...identityOf(who),
});

export const pirates = ({ random }: Context): Shooter[] =>
  times(random.int(1, 3), () => ({
    faction_id: NPC.serpentis.id,
    security_status: 0,
    ship_type_id: random.pick(PIRATES),
  }));

/** Splits the damage unevenly. The first shooter lands the final blow. */
export function shareDamage({ random }: Context, shooters: Shooter[], total: number): Attacker[] {
  const efforts = shooters.map(() => random.around(1, 4));
  const perEffort = total / sum(efforts);
  const attackers = shooters.map((shooter, index) => ({
    damage_done: Math.floor(nth(efforts, index) * perEffort),
    final_blow: index === 0,
    ...shooter,
  }));
  nth(attackers, 0).damage_done += total - sumBy(attackers, (attacker) => attacker.damage_done);
  return sortBy(attackers, [(attacker) => -attacker.damage_done]);
}
