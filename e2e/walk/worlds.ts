import { maxBy } from 'es-toolkit';
import { generateWorld, type WorldOptions } from '~/dev/standIn/world/generate';
import { NOW } from '../support/time';

export const LONG_PLAN_NAME = 'Everything for the Wednesday armour fleet, with logistics';

/** The game allows 37 characters for a pilot and 50 for a corporation or an alliance. */
const stretched = (name: string, length: number) =>
  `${name} Wommersham Montgomery Hammersmith Wolmarans Mowbray`.slice(0, length - 1) + 'n';

export function typicalWorld(amounts?: Partial<WorldOptions>) {
  const world = generateWorld({ seed: 1, now: NOW, ...amounts });
  // The walk opens the newest killmail, which should have more attackers than are shown at first.
  const details = world.killmails.map(({ detail }) => detail);
  const newest = maxBy(details, (detail) => Date.parse(detail.killmail_time))!;
  const busiest = maxBy(details, (detail) => detail.attackers.length)!;
  newest.attackers.push(...busiest.attackers.filter((attacker) => !attacker.final_blow));
  return world;
}

/** A full roster with few rows each, the longest names, and trillions of ISK. */
export function extremeWorld(pilots: number) {
  const amounts = { assets: 125 * pilots, journalRows: 600, killmails: 60, colonies: 20, jobs: 30 };
  const world = typicalWorld({ pilots, ...amounts });
  for (const pilot of world.pilots) {
    pilot.name = stretched(pilot.name, 37);
    pilot.wallet += 8_888_888_888_888.88;
    for (const entry of pilot.journal) entry.amount &&= entry.amount * 10_001;
    for (const trade of pilot.transactions) trade.unit_price *= 10_001;
    for (const order of pilot.orders) order.price *= 10_001;
    for (const contract of pilot.contracts) contract.price &&= 1_888_888_888_888.88;
  }
  for (const price of world.prices) price.average_price &&= price.average_price * 1001;
  for (const killmail of world.killmails) killmail.value *= 1001;
  for (const each of [...world.corporations, ...world.structures])
    each.name = stretched(each.name, 50);
  for (const party of world.names)
    party.name = stretched(party.name, party.category === 'character' ? 37 : 50);
  for (const { assetNames } of [...world.pilots, ...world.corporations])
    for (const [id, name] of Object.entries(assetNames))
      assetNames[Number(id)] = stretched(name, 40);
  return world;
}
