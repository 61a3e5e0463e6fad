import { sql } from 'kysely';

// Columns to select for an id, as in `typeName('orders.typeId').as('typeName')`. Null until named.

const nameIn = (table: string) => (column: string) =>
  sql<
    string | null
  >`(select named.name from ${sql.table(table)} as named where named.id = ${sql.ref(column)})`;

export const typeName = nameIn('itemTypes');

export const placeName = nameIn('places');

export const partyName = (column: string) =>
  sql<string | null>`coalesce(${nameIn('owners')(column)}, ${nameIn('names')(column)})`;

export const typeCategory = (column: string) =>
  sql<
    number | null
  >`(select kind.categoryId from itemTypes as kind where kind.id = ${sql.ref(column)})`;

export const placeSecurity = (column: string) =>
  sql<number | null>`(select system.security from places as place
    join solarSystems as system on system.id = place.systemId where place.id = ${sql.ref(column)})`;

/** What a list shows of a table's `typeId` and `placeId`. */
export const typeAndPlaceOf = (table: string) =>
  [
    typeName(`${table}.typeId`).as('typeName'),
    typeCategory(`${table}.typeId`).as('categoryId'),
    placeName(`${table}.placeId`).as('placeName'),
    placeSecurity(`${table}.placeId`).as('security'),
  ] as const;
