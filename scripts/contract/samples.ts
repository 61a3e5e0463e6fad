import { CATEGORY, SKILL, TYPE } from '@/features/gameData/ids';
import type { EsiRoute } from '~/dev/standIn/esi/route';
import { JITA, JITA_4_4 } from '~/dev/standIn/world/builders';
import { membersOf } from '~/dev/standIn/world/lookUp';
import type { Owner, Pilot, World } from '~/dev/standIn/world/types';

const RIFTER = 587;
const FRIGATES = 25;
const SUPERCONDUCTORS = 65;
const A_CONSTELLATION = 20000002;
const PLEX_MARKET = 19000001;

export interface Sample {
  address: string;
  pilotId?: number;
  /** A POST's body. */
  ids?: number[];
}

/** Values to try, by the part of a path that they fill. */
type Values = Record<string, (string | number)[]>;

function fill(template: string, values: Values): string[] {
  return Object.entries(values).reduce(
    (addresses, [blank, options]) =>
      template.includes(blank)
        ? addresses.flatMap((address) =>
            options.map((option) => address.replace(blank, String(option)))
          )
        : addresses,
    [template]
  );
}

const idsOf = (list: { id: number }[]) => list.map(({ id }) => id);

function ownerSamples({ path }: EsiRoute, owner: Owner, caller: Pilot): Sample[] {
  const query = path.endsWith('/jobs') ? '?include_completed=true' : '';
  const ids = Object.keys(owner.assetNames).map(Number).slice(0, 1000);
  return fill(path + query, {
    '{character_id}': [owner.id],
    '{corporation_id}': [owner.id],
    '{contract_id}': Object.keys(owner.contractItems),
    '{planet_id}': Object.keys(caller.layouts),
    '{division}': [1, 2, 3, 4, 5, 6, 7],
  }).map((address) => ({ address, pilotId: caller.id, ids }));
}

function generalSamples({ path }: EsiRoute, world: World): Sample[] {
  const query = path.endsWith('/history') ? `?type_id=${TYPE.plex}` : '';
  const nameable = path.endsWith('/names') ? [JITA, JITA_4_4, RIFTER, ...idsOf(world.names)] : [];
  const ids = [...idsOf(world.pilots), ...nameable].slice(0, 1000);
  return fill(path + query, {
    '{character_id}': idsOf(world.pilots),
    '{corporation_id}': world.pilots.map((pilot) => pilot.corporationId),
    '{alliance_id}': idsOf(world.names.filter((name) => name.category === 'alliance')),
    '{killmail_id}/{killmail_hash}': world.killmails.map(
      ({ detail, hash }) => `${detail.killmail_id}/${hash}`
    ),
    '{structure_id}': idsOf(world.structures),
    '{planet_id}': world.planets.map((planet) => planet.planet_id),
    '{type_id}': [
      RIFTER,
      SKILL.trade,
      TYPE.capsule,
      ...world.extraTypes.map((type) => type.type_id),
    ],
    '{group_id}': [FRIGATES, ...world.extraGroups.map((group) => group.group_id)],
    '{category_id}': [CATEGORY.ship, CATEGORY.skill],
    '{station_id}': [JITA_4_4, ...world.extraStations.map((station) => station.station_id)],
    '{system_id}': [JITA, ...world.extraSystems.map((system) => system.system_id)],
    '{constellation_id}': [A_CONSTELLATION],
    '{schematic_id}': [SUPERCONDUCTORS],
    '{region_id}': [PLEX_MARKET],
  }).map((address) => ({ address, pilotId: world.pilots[0]?.id, ids }));
}

/** Requests that between them read what the world holds for a route. */
export function samplesFor(route: EsiRoute, world: World): Sample[] {
  if (route.path.startsWith('/characters/{character_id}/')) {
    return world.pilots.flatMap((pilot) => ownerSamples(route, pilot, pilot));
  }
  if (route.path.startsWith('/corporations/{corporation_id}/')) {
    return world.corporations.flatMap((corporation) =>
      membersOf(world, corporation.id).flatMap((member) => ownerSamples(route, corporation, member))
    );
  }
  return generalSamples(route, world);
}
