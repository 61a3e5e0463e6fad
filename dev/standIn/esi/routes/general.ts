import { range } from 'es-toolkit';
import { TYPE } from '@/features/gameData/ids';
import { DAY, gameDay } from '@/features/time';
import { resolveNames } from '../../universe/names';
import { esiTime } from '../../world/esiTime';
import { byId } from '../../world/lookUp';
import type { Pilot } from '../../world/types';
import { positiveInteger } from '../checks';
import { EsiError, found } from '../errors';
import type { Call, EsiRoute } from '../route';
import { lastRestart } from '../snapshots';

const LARGEST_NAMEABLE_ID = 2 ** 31 - 1;
const PLEX = { typeId: TYPE.plex, regionId: 19000001, price: 5_000_000 };

function names({ world, ids }: Call) {
  if (ids.some((id) => id > LARGEST_NAMEABLE_ID))
    throw new EsiError(400, 'failed to coerce value into type integer (format: int32)');
  const resolved = resolveNames(world, ids);
  if (resolved.length < ids.length)
    throw new EsiError(404, 'Ensure all IDs are valid before resolving.');
  return resolved.map(({ id, name, category }) => ({ id, name, category }));
}

function killmail({ world, id, params }: Call) {
  const killmailId = id('killmail_id');
  const match = world.killmails.find(({ detail }) => detail.killmail_id === killmailId);
  if (!match || match.hash !== params.killmail_hash)
    throw new EsiError(422, 'Invalid killmail_id and/or killmail_hash');
  return match.detail;
}

/** Only the global PLEX market has a history: a steady week at the world's price, if it has one. */
function marketHistory({ world, now, id, query }: Call) {
  const typeId = positiveInteger('type_id', query.type_id);
  if (typeId !== PLEX.typeId || id('region_id') !== PLEX.regionId) return [];
  const average = world.prices.find((row) => row.type_id === typeId)?.average_price ?? PLEX.price;
  return range(-7, 0).map((day) => ({
    date: gameDay(now + day * DAY),
    average,
    highest: average * 1.02,
    lowest: average * 0.98,
    order_count: 4200,
    volume: 1_300_000,
  }));
}

function admitToStructure(caller: Pilot, { world, id }: Call): void {
  const access = byId(world.structures, id('structure_id'))?.access ?? [];
  const mayDock =
    access === 'everyone' || access.includes(caller.id) || access.includes(caller.corporationId);
  if (!mayDock) throw new EsiError(403, 'Forbidden');
}

function structure({ world, id }: Call) {
  const { name, solar_system_id, owner_id, type_id } = found(
    byId(world.structures, id('structure_id')),
    'Structure not found'
  );
  return { name, solar_system_id, owner_id, type_id };
}

function status({ world, now }: Call) {
  return {
    players: 24_816,
    server_version: world.serverVersion,
    start_time: esiTime(lastRestart(now)),
    vip: false,
  };
}

export const generalRoutes: EsiRoute[] = [
  { path: '/status', cache: 30, group: 'status', isNewer: true, read: status },
  { path: '/markets/prices', cache: 3600, read: ({ world }) => world.prices },
  { path: '/markets/{region_id}/history', cache: 'daily', read: marketHistory },
  { path: '/universe/names', method: 'POST', read: names },
  {
    path: '/killmails/{killmail_id}/{killmail_hash}',
    cache: 2592000,
    group: 'killmail',
    read: killmail,
  },
  {
    path: '/universe/structures/{structure_id}',
    scope: 'esi-universe.read_structures.v1',
    cache: 3600,
    admit: admitToStructure,
    read: structure,
  },
];
