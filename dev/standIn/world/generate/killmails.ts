import { createHash } from 'node:crypto';
import { sortBy } from 'es-toolkit';
import { DAY, HOUR } from '@/features/time';
import { esiTime } from '../esiTime';
import type { Killmail } from '../types';
import { identityOf, pirates, player, shareDamage, WARSHIPS } from './attackers';
import { systemNamed } from './catalogue';
import { COMBAT_FITS } from './combatFits';
import { times, type Context } from './context';
import { STRANGERS } from './parties';
import type { Member } from './profile';
import { nth } from './random';
import { WORK_FITS } from './workFits';
import { capsuleWreck, shipWreck, valueOf } from './wreck';

type Part = 'finalBlow' | 'assist' | 'withWingman' | 'loss' | 'lossToPirates' | 'podded';

interface Fight {
  member: Member;
  part: Part;
  time: number;
  hasContainer: boolean;
}

// Each pilot's history goes round one of these, from the newest fight back.
const FIGHTER_PARTS: Part[] = [
  'finalBlow',
  'withWingman',
  'loss',
  'assist',
  'finalBlow',
  'assist',
  'podded',
  'withWingman',
  'assist',
  'finalBlow',
];
const CIVILIAN_PARTS: Part[] = ['loss', 'lossToPirates', 'loss', 'podded'];

const RECENT = 90 * DAY;
const TIME_BETWEEN_FIGHTS = 6 * DAY;
const LONGEST_HISTORY = 500 * DAY;
const BATTLEFIELDS = ['Ostingele', 'Poitot', 'Tama', 'Amamake', '6E-578', 'PF-346', 'Uedama'].map(
  (name) => systemNamed(name).id
);
const CAREFULLY_FLOWN = [COMBAT_FITS.paladin, WORK_FITS.orca, WORK_FITS.charon].map(
  (fit) => fit.hull
);
const isExpendable = (fit: { hull: string }) => !CAREFULLY_FLOWN.includes(fit.hull);
const PREY = [...WARSHIPS, ...Object.values(WORK_FITS)].filter(isExpendable);
const GANG_SHIPS = WARSHIPS.filter(isExpendable);

const gangShipsOf = ({ profile }: Member) =>
  profile.career.fits.filter((fit) => GANG_SHIPS.includes(fit));
const isFighter = (member: Member) => gangShipsOf(member).length > 2;

function fightsOf({ now, random }: Context, member: Member): Fight[] {
  const count = member.profile.amounts.killmails ?? 0;
  const gap = Math.min(TIME_BETWEEN_FIGHTS, LONGEST_HISTORY / count);
  const parts = isFighter(member) ? FIGHTER_PARTS : CIVILIAN_PARTS;
  return times(count, (index) => ({
    member,
    part: nth(parts, index),
    time: now - HOUR - random.between(index, index + 1) * gap,
    hasContainer: index % 8 === 0,
  }));
}

/** Who shot whom, final blow first, and which of the player's pilots were there. */
function sidesOf(context: Context, { member, part, hasContainer }: Fight, fighters: Member[]) {
  const { random } = context;
  const first = random.int(0, STRANGERS.length - 1);
  const gang = times(Math.ceil(random.around(2.5, 5)), (index) =>
    player(context, nth(STRANGERS, first + 1 + index), random.pick(GANG_SHIPS))
  );

  if (part === 'loss' || part === 'lossToPirates' || part === 'podded') {
    const fit = random.pick(member.profile.career.fits.filter(isExpendable));
    return {
      present: [member],
      victim: member.profile,
      wreck: part === 'podded' ? capsuleWreck(context) : shipWreck(context, fit, hasContainer),
      shooters: part === 'lossToPirates' ? pirates(context) : gang,
    };
  }

  const others = part === 'withWingman' ? fighters.filter((other) => other !== member) : [];
  const present = [member, ...random.sample(others, 1)];
  const own = present.map((one) => player(context, one.profile, random.pick(gangShipsOf(one))));
  return {
    present,
    victim: nth(STRANGERS, first),
    wreck: shipWreck(context, random.pick(PREY), hasContainer),
    shooters: part === 'assist' ? [...gang, ...own] : [...own, ...gang.slice(1)],
  };
}

/** Also lists each killmail for its pilots: all on the killboard, some in ESI's recent list. */
export function generateKillmails(context: Context, members: Member[]): Killmail[] {
  const { now, random, nextId } = context;
  const fighters = members.filter(isFighter);
  const fights = members.flatMap((member) => fightsOf(context, member));

  return sortBy(fights, ['time']).map((fight) => {
    const id = nextId('killmail');
    const { present, victim, wreck, shooters } = sidesOf(context, fight, fighters);
    for (const { pilot } of present) {
      pilot.killboardIds.unshift(id);
      const isOwnMail = pilot.id === victim.id || pilot.id === shooters[0]?.character_id;
      if (isOwnMail && fight.time > now - RECENT) pilot.recentKillmailIds.unshift(id);
    }
    return {
      hash: createHash('sha1').update(String(id)).digest('hex'),
      value: valueOf(context, wreck),
      detail: {
        killmail_id: id,
        killmail_time: esiTime(fight.time),
        solar_system_id: random.pick(BATTLEFIELDS),
        victim: { ...identityOf(victim), ...wreck },
        attackers: shareDamage(context, shooters, wreck.damage_taken),
      },
    };
  });
}
