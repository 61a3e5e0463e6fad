import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const name = (en) => ({ de: 'Größe \u2028 大', en });
const dogma = (values) =>
  Object.entries(values).map(([id, value]) => ({ attributeID: Number(id), value }));

/** An invented universe, as the static data service would serve it. */
export const RECORDS = {
  groups: [
    { groupID: 25, categoryID: 6, name: name('Frigate') },
    { groupID: 99, categoryID: 11, name: name('Pirates') },
    { groupID: 226, categoryID: 2, name: name('Scenery') },
  ],
  types: [
    { typeID: 1001, groupID: 25, name: name('Skiff II'), published: true, volume: 2.5, raceID: 2 },
    { typeID: 1002, groupID: 99, name: name('Marauding Rat') },
    { typeID: 1003, groupID: 226, name: name('Rock') },
  ],
  typeDogma: [{ typeID: 1001, dogmaAttributes: dogma({ 182: 3329, 277: 1, 183: 3327, 278: 3 }) }],
  planetSchematics: [
    {
      schematicID: 1,
      name: name('Tea'),
      cycleTime: 1800,
      types: [
        { typeID: 1001, isInput: true },
        { typeID: 1002, isInput: false },
      ],
    },
  ],
  mapRegions: [{ regionID: 10000001, name: name('The Far Side') }],
  mapSolarSystems: [
    { solarSystemID: 30000001, name: name('1E-234'), regionID: 10000001, securityStatus: 0.449991 },
  ],
  npcStations: [{ stationID: 60000001, solarSystemID: 30000001 }],
};

export const STATION_NAME = '1E-234 I - Last Stop';

export const sourceOf = (records) => ({
  releasedOn: '2027-01-05',
  records: (table) => records[table],
  stationNames: async (ids) => new Map(ids.map((id) => [id, STATION_NAME])),
});

const YAML_FILES = {
  'fsd/groups.yaml': `
25: {categoryID: 6, name: {en: Frigate}}
99: {categoryID: 11, name: {en: Pirates}}
226: {categoryID: 2, name: {en: Scenery}}`,
  'fsd/types.yaml': `
1001: {groupID: 25, name: {en: Skiff II}, published: true, volume: 2.5, raceID: 2}
1002: {groupID: 99, name: {en: Marauding Rat}, published: false}
1003: {groupID: 226, name: {en: Rock}, published: false}`,
  'fsd/typeDogma.yaml': `
1001:
  dogmaAttributes:
  - {attributeID: 182, value: 3329.0}
  - {attributeID: 277, value: 1.0}
  - {attributeID: 183, value: 3327.0}
  - {attributeID: 278, value: 3.0}`,
  'fsd/planetSchematics.yaml': `
1: {cycleTime: 1800, nameID: {en: Tea}, types: {1001: {isInput: true}, 1002: {isInput: false}}}`,
  'bsd/invNames.yaml': `
- {itemID: 10000001, itemName: The Far Side}
- {itemID: 30000001, itemName: 1E-234}`,
  'bsd/staStations.yaml': `
- {stationID: 60000001, solarSystemID: 30000001, stationName: ${STATION_NAME}}`,
  'universe/eve/TheFarSide/region.yaml': 'regionID: 10000001',
  'universe/eve/TheFarSide/Edge/OldName/solarsystem.yaml': `
planets:
  40000001:
    security: 1
security: 0.449991
solarSystemID: 30000001`,
};

/** Writes the same universe in the form of the YAML export. */
export function writeYamlExport(folder) {
  for (const [file, yaml] of Object.entries(YAML_FILES)) {
    mkdirSync(path.join(folder, path.dirname(file)), { recursive: true });
    writeFileSync(path.join(folder, file), yaml);
  }
}
