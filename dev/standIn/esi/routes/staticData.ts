import { bundled } from '../../universe/bundled';
import {
  allGroups,
  allSystems,
  typesInGroup,
  findGroup,
  findStation,
  findSystem,
  findType,
} from '../../universe/staticData';
import { found } from '../errors';
import type { Call, EsiRoute } from '../route';

const CATEGORY_NAMES: Record<number, string> = { 6: 'Ship', 9: 'Blueprint', 16: 'Skill' };
const position = { x: 0, y: 0, z: 0 };

/** The bundle has no constellations, so each region gets one, numbered after it. */
const REGION_TO_CONSTELLATION = 10_000_000;

function type({ world, id }: Call) {
  return { ...found(findType(world, id('type_id')), 'Type not found!'), description: '' };
}

function group({ world, id }: Call) {
  const groupId = id('group_id');
  const types = typesInGroup(world, groupId);
  return {
    ...found(findGroup(world, groupId), 'Group not found'),
    published: types.some((member) => member.published),
    types: types.map((member) => member.type_id),
  };
}

function category({ world, id }: Call) {
  const categoryId = id('category_id');
  const groups = allGroups(world).filter((member) => member.category_id === categoryId);
  found(groups[0], 'Category not found');
  return {
    category_id: categoryId,
    name: CATEGORY_NAMES[categoryId] ?? `Category ${categoryId}`,
    published: true,
    groups: groups.map((member) => member.group_id),
  };
}

function station({ world, id }: Call) {
  return {
    ...found(findStation(world, id('station_id')), 'Station not found'),
    type_id: 1531,
    position,
    services: ['market'],
    max_dockable_ship_volume: 50_000_000,
    office_rental_cost: 10_000,
    reprocessing_efficiency: 0.5,
    reprocessing_stations_take: 0.05,
  };
}

function system({ world, id }: Call) {
  const { region_id, ...rest } = found(findSystem(world, id('system_id')), 'System not found');
  return { ...rest, constellation_id: region_id + REGION_TO_CONSTELLATION, position };
}

function constellation({ world, id }: Call) {
  const regionId = id('constellation_id') - REGION_TO_CONSTELLATION;
  const systems = allSystems(world).filter((member) => member.region_id === regionId);
  return {
    constellation_id: id('constellation_id'),
    name: found(systems[0], 'Constellation not found').name,
    region_id: regionId,
    systems: systems.map((member) => member.system_id),
    position,
  };
}

function planet({ world, id }: Call) {
  const planetId = id('planet_id');
  const match = world.planets.find((candidate) => candidate.planet_id === planetId);
  return { ...found(match, 'Planet not found'), position };
}

function schematic({ id }: Call) {
  return found(bundled().schematics.get(id('schematic_id')), 'Schematic not found');
}

function route(path: string, read: EsiRoute['read'], cache: EsiRoute['cache'] = 'daily'): EsiRoute {
  return { path: `/universe${path}`, cache, isStatic: true, read };
}

export const staticRoutes = [
  route('/types/{type_id}', type),
  route('/groups/{group_id}', group),
  route('/categories/{category_id}', category),
  route('/stations/{station_id}', station),
  route('/systems/{system_id}', system),
  route('/constellations/{constellation_id}', constellation),
  route('/planets/{planet_id}', planet),
  route('/schematics/{schematic_id}', schematic, 3600),
];
