import { aWorld } from '../builders';
import type { World } from '../types';
import { createContext } from './context';
import { addContracts } from './contracts';
import { generateCorporation } from './corporation';
import { generateKillmails } from './killmails';
import { generateNewTypes } from './newTypes';
import { generateNames } from './parties';
import { generatePilot } from './pilot';
import { generateStructures } from './places';
import { SITES } from './planets';
import { generatePrices } from './prices';
import type { Amounts } from './profile';
import { createRandom } from './random';
import { generateProfiles } from './roster';
import { addWallets } from './wallets';

export { CAST } from './cast';
export { NEW_SHIP, NEW_SKILL } from './newTypes';
export { OWN_CORPORATION } from './parties';
export { STATION, STRUCTURE } from './places';

/** The amounts are exact totals across the pilots. The corporation's rows come on top. */
export interface WorldOptions extends Partial<Amounts> {
  seed: number;
  now: number;
  pilots?: number;
}

/** One player's pilots and corporation as they stand at `now`. A seed always gives the same world. */
export function generateWorld({ seed, now, pilots = 12, ...totals }: WorldOptions): World {
  const random = createRandom(seed);
  const prices = generatePrices(random);
  const context = createContext(now, random, prices);

  const members = generateProfiles(random, pilots, totals).map((profile) => ({
    profile,
    pilot: generatePilot(context, profile),
  }));
  const corporation = generateCorporation(context, members);
  addWallets(context, members, corporation);
  addContracts(context, members, corporation);

  return aWorld({
    pilots: members.map(({ pilot }) => pilot),
    corporations: [corporation],
    killmails: generateKillmails(context, members),
    prices,
    structures: generateStructures(),
    names: generateNames(),
    planets: SITES.map(({ planet }) => ({ ...planet })),
    extraTypes: generateNewTypes(),
  });
}
