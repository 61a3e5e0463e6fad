import { chunk, range } from 'es-toolkit';
import { CompiledQuery, sql, type Insertable } from 'kysely';
import type { Db, Tables } from './tables';

type Table = keyof Tables;
type Row<T extends Table> = Insertable<Tables[T]>;
type Column<T extends Table> = keyof Tables[T] & string;

const ROWS_PER_STATEMENT = 2500;
const KEEPING_HELD = 'on conflict do nothing';

// A sync runs these statements tens of thousands of times, so they skip the query builder.
const run = (db: Db, text: string, values: unknown[]) =>
  db.executeQuery(CompiledQuery.raw(text, values));

const columnList = (columns: readonly string[], prefix = '') =>
  columns.map((column) => `${prefix}"${column.replaceAll('"', '""')}"`).join();

const slotsFor = (values: object) => Object.keys(values).map(() => '?');

const columnsOf = (rows: readonly object[]) => Object.keys(rows[0] ?? {});

/**
 * Rows cross to SQLite as one JSON text, which is many times faster than binding each value.
 * The statement takes the values that all rows share, and then that text.
 */
function intoFromJson(table: Table, columns: readonly string[], shared: object = {}) {
  const cells = range(columns.length).map((index) => `cells ->> '$[${index}]'`);
  // The offset keeps SQLite from merging the two selects, which would parse a row for every cell.
  return `into ${table} (${columnList([...Object.keys(shared), ...columns])})
    select ${[...slotsFor(shared), ...cells].join()}
    from (select jsonb(value) as cells from json_each(?) limit -1 offset 0) where true`;
}

async function writeRows(db: Db, table: Table, rows: readonly object[], tail: string, shared = {}) {
  const columns = columnsOf(rows).filter((column) => !(column in shared));
  const text = `insert ${intoFromJson(table, columns, shared)} ${tail}`;
  for (const batch of chunk(rows as Record<string, unknown>[], ROWS_PER_STATEMENT)) {
    const cells = batch.map((row) => columns.map((column) => row[column]));
    await run(db, text, [...Object.values(shared), JSON.stringify(cells)]);
  }
}

/** Adds rows, passing over those whose key is there already. All rows name the same columns. */
export function insertRows<T extends Table>(db: Db, table: T, rows: readonly Row<T>[]) {
  return writeRows(db, table, rows, KEEPING_HELD);
}

/** Adds rows or updates them by key. A row that would stay the same is not rewritten. */
export function upsertRows<T extends Table>(
  db: Db,
  table: T,
  key: Column<T>[],
  rows: readonly Row<T>[]
) {
  const others = columnsOf(rows).filter((column) => !key.includes(column as Column<T>));
  const [held, given] = [columnList(others), columnList(others, 'excluded.')];
  const updating = `on conflict (${columnList(key)})
    do update set (${held}) = (${given}) where (${held}) is not (${given})`;
  return writeRows(db, table, rows, others.length > 0 ? updating : KEEPING_HELD);
}

/** Swaps the rows that match `scope`, such as one owner's, for new ones. Use in a transaction. */
export async function replaceRows<T extends Table, Scope extends Partial<Row<T>>>(
  db: Db,
  table: T,
  scope: Scope,
  rows: readonly Omit<Row<T>, keyof Scope>[]
) {
  const isInScope = `(${columnList(Object.keys(scope))}) = (${slotsFor(scope).join()})`;
  await run(db, `delete from ${table} where ${isInScope}`, Object.values(scope));
  await writeRows(db, table, rows, KEEPING_HELD, scope);
}

/** Puts rows that are lists of cells in place of any with the same key. */
export function overwriteRows(db: Db, table: Table, columns: readonly string[], rows: unknown[][]) {
  return run(db, `insert or replace ${intoFromJson(table, columns)}`, [JSON.stringify(rows)]);
}

/** A list for `in`, bound as one value however long it is. */
export function idList(ids: readonly number[]) {
  return sql<number>`(select value from json_each(${JSON.stringify(ids)}))`;
}
