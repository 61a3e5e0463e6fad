import { byId } from '../../world/lookUp';
import type { Pilot } from '../../world/types';
import { EsiError, found } from '../errors';
import type { Call, EsiRoute, RouteFacts } from '../route';
import { contractItems, jobsAskedFor, killmailKeys, transactionsFrom } from './owner';

type Access = Pick<RouteFacts, 'scope' | 'group'>;

const skills: Access = { scope: 'esi-skills.read_skills.v1', group: 'char-detail' };
const queue: Access = { scope: 'esi-skills.read_skillqueue.v1', group: 'char-detail' };
const implants: Access = { scope: 'esi-clones.read_implants.v1', group: 'char-detail' };
const roles: Access = { scope: 'esi-characters.read_corporation_roles.v1', group: 'char-detail' };
const clones: Access = { scope: 'esi-clones.read_clones.v1', group: 'char-location' };
const location: Access = { scope: 'esi-location.read_location.v1', group: 'char-location' };
const ship: Access = { scope: 'esi-location.read_ship_type.v1', group: 'char-location' };
const wallet: Access = { scope: 'esi-wallet.read_character_wallet.v1', group: 'char-wallet' };
const assets: Access = { scope: 'esi-assets.read_assets.v1', group: 'char-asset' };
const orders: Access = { scope: 'esi-markets.read_character_orders.v1' };
const contracts: Access = {
  scope: 'esi-contracts.read_character_contracts.v1',
  group: 'char-contract',
};
const jobs: Access = { scope: 'esi-industry.read_character_jobs.v1', group: 'char-industry' };
const mining: Access = { scope: 'esi-industry.read_character_mining.v1', group: 'char-industry' };
const planets: Access = { scope: 'esi-planets.manage_planets.v1', group: 'char-industry' };
const killmails: Access = { scope: 'esi-killmails.read_killmails.v1', group: 'char-killmail' };

function route(
  path: string,
  facts: Omit<RouteFacts, 'path'>,
  read: (pilot: Pilot, call: Call) => unknown
): EsiRoute {
  return {
    ...facts,
    path: `/characters/{character_id}${path}`,
    admit(caller, call) {
      if (caller.id === call.id('character_id')) return;
      throw new EsiError(403, 'Character ID mismatch between request path and auth token');
    },
    read: (call) =>
      read(found(byId(call.world.pilots, call.id('character_id')), 'Character not found'), call),
  };
}

/** An assembled item without a name is called `None`, and anything else is left out. */
function assetNames(pilot: Pilot, { ids }: Call) {
  const assembled = new Set(
    pilot.assets.filter((item) => item.is_singleton).map((item) => item.item_id)
  );
  return ids
    .filter((id) => id in pilot.assetNames || assembled.has(id))
    .map((id) => ({ item_id: id, name: pilot.assetNames[id] ?? 'None' }));
}

export const characterRoutes = [
  route('/skills', { ...skills, cache: 60, isNewer: true }, (pilot) => pilot.skills),
  route('/skillqueue', { ...queue, cache: 60, isNewer: true }, (pilot) => pilot.skillqueue),
  route('/attributes', { ...skills, cache: 120 }, (pilot) => pilot.attributes),
  route('/implants', { ...implants, cache: 120 }, (pilot) => pilot.implants),
  route('/clones', { ...clones, cache: 120 }, (pilot) => pilot.clones),
  route('/location', { ...location, cache: 5, isNewer: true }, (pilot) => pilot.location),
  route('/ship', { ...ship, cache: 5, isNewer: true }, (pilot) => found(pilot.ship, 'Not found')),
  route('/roles', { ...roles, cache: 3600 }, (pilot) =>
    pilot.roles.length > 0 ? { roles: pilot.roles } : {}
  ),
  route('/wallet', { ...wallet, cache: 120 }, (pilot) => pilot.wallet),
  route('/wallet/journal', { ...wallet, cache: 3600, isPaged: true }, (pilot) => pilot.journal),
  route('/wallet/transactions', { ...wallet, cache: 3600 }, (pilot, call) =>
    transactionsFrom(pilot.transactions, call)
  ),
  route('/assets', { ...assets, cache: 3600, isPaged: true }, (pilot) => pilot.assets),
  route('/assets/names', { ...assets, method: 'POST' }, assetNames),
  route('/orders', { ...orders, cache: 1200 }, (pilot) => pilot.orders),
  route(
    '/orders/history',
    { ...orders, cache: 3600, isPaged: true },
    (pilot) => pilot.orderHistory
  ),
  route('/contracts', { ...contracts, cache: 300, isPaged: true }, (pilot) => pilot.contracts),
  route('/contracts/{contract_id}/items', { ...contracts, cache: 3600 }, contractItems),
  route('/industry/jobs', { ...jobs, cache: 300 }, jobsAskedFor),
  route('/mining', { ...mining, cache: 600, isPaged: true }, (pilot) => pilot.mining),
  route('/planets', { ...planets, cache: 600 }, (pilot) => pilot.planets),
  route('/planets/{planet_id}', { ...planets, cache: 600 }, (pilot, call) =>
    found(pilot.layouts[call.id('planet_id')], 'Colony not found')
  ),
  route('/killmails/recent', { ...killmails, cache: 300, isPaged: true }, (pilot, call) =>
    killmailKeys(pilot.recentKillmailIds, call)
  ),
];
