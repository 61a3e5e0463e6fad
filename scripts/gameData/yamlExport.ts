import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { once } from 'es-toolkit';
import { FAILSAFE_SCHEMA, load } from 'js-yaml';
import type { SourceTable, StaticDataSource } from './staticData';

type Fields = Record<string, unknown>;

// Every value stays text. YAML's own typing would read the system 6E-578 as a number.
const parse = <Shape>(yaml: string) => load(yaml, { schema: FAILSAFE_SCHEMA }) as Shape;

// A system's file is mostly planets and moons, which would take minutes to parse.
const TOP_LEVEL_VALUES = /^\w+: .+$/gm;

const withIds = (idField: string, byId: unknown): Fields[] =>
  Object.entries(byId as Record<string, Fields>).map(([id, rest]) => ({ ...rest, [idField]: id }));

/** CCP's older static data export: the folder that holds `fsd`, `bsd` and `universe`. */
export function openYamlExport(folder: string, releasedOn: string): StaticDataSource {
  const text = (...file: string[]) => readFileSync(path.join(folder, ...file), 'utf8');
  const table = (idField: string, file: string) => withIds(idField, parse(text('fsd', file)));

  function names(file: string, idField: string, nameField: string) {
    const rows = parse<Fields[]>(text('bsd', file));
    return new Map(rows.map((row) => [Number(row[idField]), String(row[nameField])]));
  }

  // Folders are named without spaces or punctuation, so names come from a table of their own.
  const mapNames = once(() => names('invNames.yaml', 'itemID', 'itemName'));
  const mapName = (id: unknown) => ({ en: mapNames().get(Number(id)) });
  const mapFiles = (name: string) =>
    readdirSync(path.join(folder, 'universe'), { recursive: true, encoding: 'utf8' }).filter(
      (file) => path.basename(file) === name
    );
  const mapFields = (...file: string[]) =>
    parse<Fields>((text('universe', ...file).match(TOP_LEVEL_VALUES) ?? []).join('\n'));

  const readers: Record<SourceTable, () => Fields[]> = {
    types: () => table('typeID', 'types.yaml'),
    groups: () => table('groupID', 'groups.yaml'),
    typeDogma: () => table('typeID', 'typeDogma.yaml'),
    planetSchematics: () =>
      table('schematicID', 'planetSchematics.yaml').map((schematic) => ({
        ...schematic,
        name: schematic.nameID,
        types: withIds('typeID', schematic.types),
      })),
    mapRegions: () =>
      mapFiles('region.yaml').map((file) => {
        const { regionID } = mapFields(file);
        return { regionID, name: mapName(regionID) };
      }),
    mapSolarSystems: () =>
      mapFiles('solarsystem.yaml').map((file) => {
        const { solarSystemID, security } = mapFields(file);
        const { regionID } = mapFields(file, '../../../region.yaml');
        return { solarSystemID, name: mapName(solarSystemID), regionID, securityStatus: security };
      }),
    npcStations: () => parse(text('bsd', 'staStations.yaml')),
  };

  return {
    releasedOn,
    records: (name) => readers[name](),
    stationNames: async () => names('staStations.yaml', 'stationID', 'stationName'),
  };
}
