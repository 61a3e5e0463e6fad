import { chunk, range } from 'es-toolkit';
import { sql, type Insertable, type RawBuilder, type Selectable } from 'kysely';
import type { Db, Tables } from './tables';

type Table = keyof Tables;
type Rows<T extends Table> = readonly Insertable<Tables[T]>[];
type Column<T extends Table> = keyof Tables[T] & string;

const ROWS_PER_STATEMENT = 2500;

export const columnList = (columns: readonly string[], prefix = '') =>
  sql.raw(columns.map((column) => `${prefix}"${column.replaceAll('"', '""')}"`).join(', '));

const columnsOf = (rows: readonly object[]) => Object.keys(rows[0] ?? {});

/** Rows cross to SQLite as one JSON text, which is many times faster than binding each value. */
export function selectFromJson(columnCount: number, rows: readonly unknown[][]) {
  const cells = range(columnCount).map((index) => `cells ->> '$[${index}]'`);
  // The offset keeps SQLite from merging the two selects, which would parse a row for every cell.
  return sql`select ${sql.raw(cells.join(', '))} from (
    select jsonb(value) as cells from json_each(${JSON.stringify(rows)}) limit -1 offset 0
  ) where true`;
}

async function writeRows(db: Db, table: Table, rows: readonly object[], tail: RawBuilder<unknown>) {
  const columns = columnsOf(rows);
  for (const batch of chunk(rows as Record<string, unknown>[], ROWS_PER_STATEMENT)) {
    const cells = batch.map((row) => columns.map((column) => row[column]));
    await sql`insert into ${sql.table(table)} (${columnList(columns)})
      ${selectFromJson(columns.length, cells)} ${tail}`.execute(db);
  }
}

/** Adds rows, passing over those whose key is there already. All rows name the same columns. */
export function insertRows<T extends Table>(db: Db, table: T, rows: Rows<T>) {
  return writeRows(db, table, rows, sql`on conflict do nothing`);
}

/** Adds rows or updates them by key. A row that would stay the same is not rewritten. */
export async function upsertRows<T extends Table>(
  db: Db,
  table: T,
  key: Column<T>[],
  rows: Rows<T>
) {
  const others = columnsOf(rows).filter((column) => !key.includes(column as Column<T>));
  if (others.length === 0) return insertRows(db, table, rows);
  const held = sql`(${columnList(others)})`;
  const given = sql`(${columnList(others, 'excluded.')})`;
  const update = sql`do update set ${held} = ${given} where ${held} is not ${given}`;
  await writeRows(db, table, rows, sql`on conflict (${columnList(key)}) ${update}`);
}

/** Swaps the rows that match `scope`, such as one owner's, for new ones. Use in a transaction. */
export async function replaceRows<T extends Table, Scope extends Partial<Selectable<Tables[T]>>>(
  db: Db,
  table: T,
  scope: Scope,
  rows: readonly Omit<Insertable<Tables[T]>, keyof Scope>[]
) {
  const matches = Object.entries(scope).map(([name, value]) => sql`${sql.id(name)} = ${value}`);
  await sql`delete from ${sql.table(table)} where ${sql.join(matches, sql` and `)}`.execute(db);
  const scopedRows = rows.map((row) => ({ ...row, ...scope }));
  await writeRows(db, table, scopedRows, sql`on conflict do nothing`);
}

/** A list for `in`, bound as one value however long it is. */
export function idList(ids: readonly number[]) {
  return sql<number>`(select value from json_each(${JSON.stringify(ids)}))`;
}
