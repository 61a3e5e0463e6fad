import { gameDay } from '@/features/time';
import { JITA, JITA_4_4 } from '~/dev/standIn/world/builders';
import { esiTime } from '~/dev/standIn/world/esiTime';

const TRITANIUM = 34;
const VELDSPAR = 1230;

/** What pilots do in the game. `newId` gives an id above every one so far. */
export const ACTIVITIES = [
  function haul({ pilot, corporation, random, newId }) {
    const owner = random.pick([pilot, corporation]);
    const bought = Array.from({ length: random.int(0, 30) }, () => ({
      item_id: newId(),
      type_id: TRITANIUM,
      quantity: random.int(1, 1000),
      is_singleton: false,
      location_id: JITA_4_4,
      location_flag: 'Hangar',
      location_type: 'station',
    }));
    const kept = owner.assets.filter((item) => item.is_singleton || random.chance(0.7));
    owner.assets = random.chance(0.5) ? [...bought, ...kept] : [...owner.assets, ...bought];
  },

  function earn({ pilot, random, newId, now }) {
    const amount = random.int(1, 1_000_000);
    const entry = {
      id: newId(),
      date: esiTime(now),
      ref_type: 'bounty_prizes',
      description: '',
      amount,
    };
    pilot.wallet += amount;
    // The oldest row leaves the game's 30 days.
    pilot.journal = [entry, ...pilot.journal.slice(0, -1)];
  },

  function mine({ pilot, random, now }) {
    const date = gameDay(now);
    const today = { date, solar_system_id: JITA, type_id: VELDSPAR, quantity: random.int(1, 9999) };
    pilot.mining = [today, ...pilot.mining.slice(0, -1).filter((row) => row.date !== date)];
  },

  function train({ pilot, random }) {
    const skill = random.pick(pilot.skills.skills);
    skill.skillpoints_in_skill += 100;
    pilot.skills.total_sp += 100;
    pilot.skillqueue = pilot.skillqueue.slice(1);
  },

  function closeBusiness({ pilot, corporation, random }) {
    const owner = random.pick([pilot, corporation]);
    for (const list of ['orders', 'jobs', 'contracts']) owner[list] = owner[list].slice(1);
    pilot.planets = pilot.planets.slice(1);
  },

  function moveMarket({ world, random }) {
    random.pick(world.prices).average_price = random.int(1, 1_000_000);
  },
];
