import { readFileSync } from 'node:fs';
import { once } from 'es-toolkit';
import { readTable, type Bundle } from '@/features/gameData/bundle';
import { ATTRIBUTES } from '@/features/training/attributes';
import type { ItemGroup, ItemType, SolarSystem, Station } from '../world/types';

// Stated here and not shared with the app, so that a wrong number on either side fails a test.
const REQUIRED_SKILL = [182, 183, 184, 1285, 1289, 1290];
const REQUIRED_LEVEL = [277, 278, 279, 1286, 1287, 1288];
const DOGMA = { rank: 275, primary: 180, secondary: 181, charisma: 164, charismaBonus: 175 };

function index<Row extends { id: number }, Body>(rows: Row[], toBody: (row: Row) => Body) {
  return new Map(rows.map((row) => [row.id, toBody(row)]));
}

function readTypes(bundle: Bundle) {
  const types = index(readTable(bundle, 'itemTypes'), (row): ItemType => ({
    type_id: row.id,
    name: row.name,
    group_id: row.groupId,
    published: row.isPublished === 1,
    volume: row.volume ?? undefined,
  }));

  function setDogma(typeId: number, attributeId: number | undefined, value: number): void {
    const type = types.get(typeId);
    if (type && attributeId)
      (type.dogma_attributes ??= []).push({ attribute_id: attributeId, value });
  }

  for (const { typeId, position, skillId, level } of readTable(bundle, 'requiredSkills')) {
    setDogma(typeId, REQUIRED_SKILL[position], skillId);
    setDogma(typeId, REQUIRED_LEVEL[position], level);
  }
  for (const { id, rank, primaryAttribute, secondaryAttribute } of readTable(
    bundle,
    'skillTypes'
  )) {
    setDogma(id, DOGMA.rank, rank);
    setDogma(id, DOGMA.primary, DOGMA.charisma + ATTRIBUTES.indexOf(primaryAttribute));
    setDogma(id, DOGMA.secondary, DOGMA.charisma + ATTRIBUTES.indexOf(secondaryAttribute));
  }
  for (const { typeId, attribute, bonus } of readTable(bundle, 'implantBonuses')) {
    setDogma(typeId, DOGMA.charismaBonus + ATTRIBUTES.indexOf(attribute), bonus);
  }
  return types;
}

/** The app's bundled game data in ESI's shapes, read on first use. */
export const bundled = once(() => {
  const file = require.resolve('../../../assets/gameData/tables.json');
  const bundle: Bundle = JSON.parse(readFileSync(file, 'utf8'));
  return {
    types: readTypes(bundle),
    groups: index(readTable(bundle, 'itemGroups'), (row): ItemGroup => ({
      group_id: row.id,
      name: row.name,
      category_id: row.categoryId,
    })),
    stations: index(readTable(bundle, 'places'), (row): Station => ({
      station_id: row.id,
      name: row.name,
      system_id: row.systemId,
    })),
    systems: index(readTable(bundle, 'solarSystems'), (row): SolarSystem => ({
      system_id: row.id,
      name: row.name,
      security_status: row.security,
      region_id: row.regionId,
    })),
    regions: index(readTable(bundle, 'regions'), (row) => ({ name: row.name })),
    schematics: index(readTable(bundle, 'schematics'), (row) => ({
      schematic_name: row.name,
      cycle_time: row.cycleSeconds,
    })),
  };
});
