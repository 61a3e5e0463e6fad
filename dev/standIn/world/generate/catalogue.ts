import { groupBy } from 'es-toolkit';
import { readTable, type BundleRow } from '@/features/gameData/bundle';
import bundle from '~/assets/gameData/tables.json';

export type Type = BundleRow['itemTypes'];

// Throws, so that a name which a new edition has changed fails loudly.
function finder<Row, Key extends keyof Row>(what: string, rows: Row[], key: Key) {
  const byKey = new Map(rows.map((row) => [row[key], row]));
  return (value: Row[Key]) => {
    const row = byKey.get(value);
    if (!row) throw new Error(`The game data has no ${what} "${value}".`);
    return row;
  };
}

const types = readTable(bundle, 'itemTypes');
const groups = readTable(bundle, 'itemGroups');
const systems = readTable(bundle, 'solarSystems');
const requirements = groupBy(readTable(bundle, 'requiredSkills'), (row) => row.typeId);

export const publishedTypes = types.filter((type) => type.isPublished);
export const stations = readTable(bundle, 'places');

// Where two types share a name, the published one comes last and wins.
export const typeNamed = finder('type', [...types, ...publishedTypes], 'name');
export const typeWithId = finder('type', types, 'id');
export const groupWithId = finder('group', groups, 'id');
export const skillWithId = finder('skill', readTable(bundle, 'skillTypes'), 'id');
export const schematicNamed = finder('schematic', readTable(bundle, 'schematics'), 'name');
export const systemNamed = finder('system', systems, 'name');
export const systemWithId = finder('system', systems, 'id');
export const stationNamed = finder('station', stations, 'name');

const typesByGroup = groupBy(publishedTypes, (type) => groupWithId(type.groupId).name);

export function typesInGroup(name: string): Type[] {
  const members = typesByGroup[name];
  if (!members) throw new Error(`The game data has no group "${name}".`);
  return members;
}

export const idOf = (typeName: string) => typeNamed(typeName).id;
export const requirementsOf = (typeId: number) => requirements[typeId] ?? [];
