import { groupBy, once, uniqBy } from 'es-toolkit';
import type { ItemType, World } from '../world/types';
import { bundled } from './bundled';

/** A table of the bundled data, with the world's extra rows laid over it. */
function overlay<Row>(
  table: () => Map<number, Row>,
  extras: (world: World) => Row[],
  idOf: (row: Row) => number
) {
  return {
    find: (world: World, id: number) =>
      extras(world).find((row) => idOf(row) === id) ?? table().get(id),
    all: (world: World) => uniqBy([...extras(world), ...table().values()], idOf),
  };
}

export const { find: findType } = overlay(
  () => bundled().types,
  (world) => world.extraTypes,
  (type) => type.type_id
);

const bundledTypesByGroup = once(() =>
  groupBy([...bundled().types.values()], (type) => type.group_id)
);

export function typesInGroup(world: World, groupId: number): ItemType[] {
  const candidates = [...world.extraTypes, ...(bundledTypesByGroup()[groupId] ?? [])];
  return uniqBy(candidates, (type) => type.type_id).filter((type) => type.group_id === groupId);
}

export const { find: findGroup, all: allGroups } = overlay(
  () => bundled().groups,
  (world) => world.extraGroups,
  (group) => group.group_id
);

export const { find: findSystem, all: allSystems } = overlay(
  () => bundled().systems,
  (world) => world.extraSystems,
  (system) => system.system_id
);

export const { find: findStation } = overlay(
  () => bundled().stations,
  (world) => world.extraStations,
  (station) => station.station_id
);

/** 0 for a type whose group is unknown. */
export function categoryOfType(world: World, type: ItemType): number {
  return findGroup(world, type.group_id)?.category_id ?? 0;
}
