import { CATEGORY, CONTAINER_GROUPS } from '@/features/gameData/ids';
import { categoryOfType, findType } from '../../universe/staticData';
import { byId, membersOf } from '../../world/lookUp';
import type { Asset, Corporation, World } from '../../world/types';
import { EsiError, found } from '../errors';
import type { Call, EsiRoute, RouteFacts } from '../route';
import { contractItems, jobsAskedFor, killmailKeys, transactionsFrom } from './owner';

const SHIPS_AND_STRUCTURES: number[] = [CATEGORY.ship, CATEGORY.structure];

type Access = Pick<RouteFacts, 'scope' | 'group' | 'roles'>;

const wallets: Access = {
  scope: 'esi-wallet.read_corporation_wallets.v1',
  group: 'corp-wallet',
  roles: ['Accountant', 'Junior_Accountant'],
};
const divisions: Access = {
  scope: 'esi-corporations.read_divisions.v1',
  group: 'corp-wallet',
  roles: ['Director'],
};
const assets: Access = {
  scope: 'esi-assets.read_corporation_assets.v1',
  group: 'corp-asset',
  roles: ['Director'],
};
const orders: Access = {
  scope: 'esi-markets.read_corporation_orders.v1',
  roles: ['Accountant', 'Trader'],
};
const contracts: Access = {
  scope: 'esi-contracts.read_corporation_contracts.v1',
  group: 'corp-contract',
};
const jobs: Access = {
  scope: 'esi-industry.read_corporation_jobs.v1',
  group: 'corp-industry',
  roles: ['Factory_Manager'],
};
const killmails: Access = {
  scope: 'esi-killmails.read_corporation_killmails.v1',
  group: 'corp-killmail',
  roles: ['Director'],
};

function route(
  path: string,
  facts: Omit<RouteFacts, 'path'>,
  read: (corporation: Corporation, call: Call) => unknown
): EsiRoute {
  return {
    ...facts,
    path: `/corporations/{corporation_id}${path}`,
    admit(caller, call) {
      if (caller.corporationId !== call.id('corporation_id')) {
        throw new EsiError(403, 'Character is not in the corporation');
      }
      if (
        facts.roles &&
        ![...facts.roles, 'Director'].some((role) => caller.roles.includes(role))
      ) {
        throw new EsiError(403, 'Character does not have required role(s)');
      }
    },
    read(call) {
      const corporation = byId(call.world.corporations, call.id('corporation_id'));
      return read(found(corporation, 'Corporation not found'), call);
    },
  };
}

function canBeNamed(world: World, item: Asset): boolean {
  const type = findType(world, item.type_id);
  if (!item.is_singleton || !type) return false;
  return (
    CONTAINER_GROUPS.includes(type.group_id) ||
    SHIPS_AND_STRUCTURES.includes(categoryOfType(world, type))
  );
}

/** Unlike a character's, this refuses the whole batch for one item that cannot have a name. */
function assetNames(corporation: Corporation, { world, ids }: Call) {
  const invalid = new Set(ids.filter((id) => !(id in corporation.assetNames)));
  for (const item of corporation.assets) {
    if (invalid.has(item.item_id) && canBeNamed(world, item)) invalid.delete(item.item_id);
  }
  if (invalid.size > 0) throw new EsiError(404, 'Invalid IDs in the request');
  return ids.map((id) => ({ item_id: id, name: corporation.assetNames[id] ?? 'None' }));
}

export const corporationRoutes = [
  route('/wallets', { ...wallets, cache: 300 }, (owner) => owner.wallets),
  route(
    '/wallets/{division}/journal',
    { ...wallets, cache: 3600, isPaged: true },
    (owner, call) => owner.journals[call.id('division')] ?? []
  ),
  route('/wallets/{division}/transactions', { ...wallets, cache: 3600 }, (owner, call) =>
    transactionsFrom(owner.transactions[call.id('division')] ?? [], call)
  ),
  route('/divisions', { ...divisions, cache: 3600 }, (owner) => owner.divisions),
  route('/assets', { ...assets, cache: 3600, isPaged: true }, (owner) => owner.assets),
  route('/assets/names', { ...assets, method: 'POST' }, assetNames),
  route('/orders', { ...orders, cache: 1200, isPaged: true }, (owner) => owner.orders),
  route(
    '/orders/history',
    { ...orders, cache: 3600, isPaged: true },
    (owner) => owner.orderHistory
  ),
  route('/contracts', { ...contracts, cache: 300, isPaged: true }, (owner) => owner.contracts),
  route('/contracts/{contract_id}/items', { ...contracts, cache: 3600 }, contractItems),
  route('/industry/jobs', { ...jobs, cache: 300, isPaged: true }, jobsAskedFor),
  route('/killmails/recent', { ...killmails, cache: 300, isPaged: true }, (owner, call) => {
    const ids = membersOf(call.world, owner.id).flatMap((pilot) => pilot.recentKillmailIds);
    return killmailKeys(ids, call);
  }),
];
