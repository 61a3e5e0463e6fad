import { createHash } from 'node:crypto';
import { mapValues, sortBy } from 'es-toolkit';
import type { Bundle, BundleRows, Edition, PackedTable } from '@/features/gameData/bundle';
import { CATEGORY, GROUP, TYPE } from '@/features/gameData/ids';
import { typeRows, type GameType } from '@/features/gameData/typeRows';
import { readRecords, type StaticDataSource } from './staticData';

// Players meet unpublished types of these: NPC ships, retired modules, expired boosters.
const ALWAYS_KEPT_CATEGORIES = new Set<number>([
  CATEGORY.ship,
  CATEGORY.module,
  CATEGORY.charge,
  CATEGORY.npc,
  CATEGORY.drone,
  CATEGORY.implant,
  CATEGORY.planetaryFacility,
  CATEGORY.orbital,
]);
const ALWAYS_KEPT_TYPES = new Set<number>(Object.values(TYPE));

const isKept = ({ id, groupId, categoryId, isPublished }: GameType) =>
  isPublished ||
  ALWAYS_KEPT_CATEGORIES.has(categoryId) ||
  groupId === GROUP.planet ||
  ALWAYS_KEPT_TYPES.has(id);

function lookUp<Value>(values: Map<number, Value>, id: number, what: string): Value {
  const value = values.get(id);
  if (value === undefined) throw new Error(`The static data lacks ${what} ${id}.`);
  return value;
}

async function typeTables(source: StaticDataSource) {
  const groups = sortBy(await readRecords(source, 'groups'), ['groupID']);
  const categoryIds = new Map(groups.map((group) => [group.groupID, group.categoryID]));
  const dogmaByType = new Map(
    (await readRecords(source, 'typeDogma')).map(({ typeID, dogmaAttributes }) => [
      typeID,
      new Map(dogmaAttributes.map(({ attributeID, value }) => [attributeID, value])),
    ])
  );
  const types = sortBy(await readRecords(source, 'types'), ['typeID'])
    .map((type) => ({
      id: type.typeID,
      name: type.name,
      groupId: type.groupID,
      categoryId: lookUp(categoryIds, type.groupID, 'group'),
      isPublished: type.published,
      volume: type.volume,
      raceId: type.raceID,
      factionId: type.factionID,
      metaGroupId: type.metaGroupID,
    }))
    .filter(isKept)
    .map((type) => typeRows(type, dogmaByType.get(type.id) ?? new Map()));

  return {
    itemTypes: types.flatMap((rows) => rows.itemTypes),
    itemGroups: groups.map((group) => ({
      id: group.groupID,
      name: group.name.trim(),
      categoryId: group.categoryID,
    })),
    skillTypes: types.flatMap((rows) => rows.skillTypes),
    requiredSkills: types.flatMap((rows) => rows.requiredSkills),
    implantBonuses: types.flatMap((rows) => rows.implantBonuses),
  };
}

async function schematicRows(source: StaticDataSource) {
  const schematics = sortBy(await readRecords(source, 'planetSchematics'), ['schematicID']);
  return schematics.map(({ schematicID, name, cycleTime, types }) => ({
    id: schematicID,
    name,
    cycleSeconds: cycleTime,
    productTypeId: types.find((type) => !type.isInput)?.typeID ?? null,
  }));
}

async function mapTables(source: StaticDataSource) {
  const regions = sortBy(await readRecords(source, 'mapRegions'), ['regionID']);
  const systems = sortBy(await readRecords(source, 'mapSolarSystems'), ['solarSystemID']);
  const stations = sortBy(await readRecords(source, 'npcStations'), ['stationID']);
  const stationNames = await source.stationNames(stations.map((station) => station.stationID));
  return {
    regions: regions.map(({ regionID, name }) => ({ id: regionID, name })),
    solarSystems: systems.map((system) => ({
      id: system.solarSystemID,
      name: system.name,
      regionId: system.regionID,
      security: system.securityStatus,
    })),
    places: stations.map(({ stationID, solarSystemID }) => ({
      id: stationID,
      name: lookUp(stationNames, stationID, 'the name of station'),
      systemId: solarSystemID,
    })),
  };
}

const pack = (rows: object[]): PackedTable => ({
  columns: Object.keys(rows[0] ?? {}),
  rows: rows.map(Object.values),
});

export async function buildBundle(
  source: StaticDataSource
): Promise<{ bundle: Bundle; edition: Edition }> {
  const tables: BundleRows = {
    ...(await typeTables(source)),
    schematics: await schematicRows(source),
    ...(await mapTables(source)),
  };
  const bundle = mapValues(tables, pack);
  // A digest, so that devices also reseed when only the builder has changed.
  const version = createHash('sha256').update(JSON.stringify(bundle)).digest('hex').slice(0, 12);
  return { bundle, edition: { version, releasedOn: source.releasedOn } };
}
