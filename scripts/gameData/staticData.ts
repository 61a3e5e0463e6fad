import { z } from 'zod';

// The YAML export is read as plain text, so numbers and flags may arrive as strings.
const number = z.coerce.number();
const flag = z.union([z.boolean(), z.stringbool()]);
const english = z.object({ en: z.string().nullish() }).transform(({ en }) => en ?? '');

/** The records that the build reads, under the static data service's table and field names. */
export const recordSchemas = {
  types: z.object({
    typeID: number,
    groupID: number,
    name: english,
    published: flag.default(false),
    volume: number.optional(),
    raceID: number.optional(),
    factionID: number.optional(),
    metaGroupID: number.optional(),
  }),
  groups: z.object({ groupID: number, categoryID: number, name: english }),
  typeDogma: z.object({
    typeID: number,
    dogmaAttributes: z.array(z.object({ attributeID: number, value: number })).default([]),
  }),
  planetSchematics: z.object({
    schematicID: number,
    name: english,
    cycleTime: number,
    types: z.array(z.object({ typeID: number, isInput: flag.default(false) })),
  }),
  mapRegions: z.object({ regionID: number, name: english }),
  mapSolarSystems: z.object({
    solarSystemID: number,
    name: english,
    regionID: number,
    securityStatus: number,
  }),
  npcStations: z.object({ stationID: number, solarSystemID: number }),
};

export type SourceTable = keyof typeof recordSchemas;
export type SourceRecord<Table extends SourceTable> = z.output<(typeof recordSchemas)[Table]>;

export interface StaticDataSource {
  releasedOn: string;
  records(table: SourceTable): AsyncIterable<unknown> | Iterable<unknown>;
  stationNames(ids: number[]): Promise<Map<number, string>>;
}

/** Reads a table record by record, keeping only the fields that the build uses. */
export async function readRecords<Table extends SourceTable>(
  source: StaticDataSource,
  table: Table
) {
  const records = [];
  for await (const record of source.records(table)) {
    const { data, error } = recordSchemas[table].safeParse(record);
    if (error) {
      throw new Error(`Record ${records.length + 1} of ${table}: ${z.prettifyError(error)}`);
    }
    records.push(data);
  }
  if (records.length === 0) throw new Error(`The static data has no ${table}.`);
  return records as SourceRecord<Table>[];
}
