import type { Attribute } from '../training/attributes';

/** One row of each table in `assets/gameData/tables.json`. */
export interface BundleRow {
  itemTypes: {
    id: number;
    name: string;
    groupId: number;
    categoryId: number;
    isPublished: 0 | 1;
    volume: number | null;
    raceId: number | null;
    factionId: number | null;
    metaGroupId: number | null;
  };
  itemGroups: { id: number; name: string; categoryId: number };
  skillTypes: {
    id: number;
    rank: number;
    primaryAttribute: Attribute;
    secondaryAttribute: Attribute;
  };
  requiredSkills: { typeId: number; position: number; skillId: number; level: number };
  implantBonuses: { typeId: number; attribute: Attribute; bonus: number };
  schematics: { id: number; name: string; cycleSeconds: number; productTypeId: number | null };
  regions: { id: number; name: string };
  solarSystems: { id: number; name: string; regionId: number; security: number };
  /** Stations. */
  places: { id: number; name: string; systemId: number };
}

export type BundleTable = keyof BundleRow;
export type BundleRows = { [Table in BundleTable]: BundleRow[Table][] };

export interface PackedTable {
  columns: string[];
  rows: (string | number | null)[][];
}

export type Bundle = Record<BundleTable, PackedTable>;

export interface Edition {
  /** Differs whenever the tables do. */
  version: string;
  /** The game's release that the tables describe: `2024-06-18`. */
  releasedOn: string;
}

export function readTable<Table extends BundleTable>(bundle: Bundle, table: Table) {
  const { columns, rows } = bundle[table];
  return rows.map((cells) =>
    Object.fromEntries(columns.map((column, index) => [column, cells[index]]))
  ) as BundleRow[Table][];
}
