import { sql, type SqlBool } from 'kysely';
import { insertRows, upsertRows } from '../bulk';
import type { Db } from '../tables';
import { STATIC_KINDS, type StaticKind } from '../tables/topUp';

/** One miss may be an odd id. This many in a row mean that the route is gone. */
export const MISSES_OF_A_GONE_ROUTE = 3;

/** A `where` condition: the game has not denied knowing this id. */
export const isNotMissed = (kind: StaticKind, column: string) =>
  sql<SqlBool>`not exists (select 1 from staticMisses as miss
    where miss.kind = ${kind} and miss.id = ${sql.ref(column)})`;

export async function countMissesInARow(db: Db, kind: StaticKind) {
  const route = db.selectFrom('staticRoutes').select('missesInARow').where('kind', '=', kind);
  return (await route.executeTakeFirst())?.missesInARow ?? 0;
}

export async function noteMisses(db: Db, kind: StaticKind, ids: number[], missesInARow: number) {
  const misses = ids.map((id) => ({ kind, id }));
  await insertRows(db, 'staticMisses', misses);
  if (missesInARow > 0) await upsertRows(db, 'staticRoutes', ['kind'], [{ kind, missesInARow }]);
  else await db.deleteFrom('staticRoutes').where('kind', '=', kind).execute();
}

export function closeStaticRoutes(db: Db) {
  const routes = STATIC_KINDS.map((kind) => ({ kind, missesInARow: MISSES_OF_A_GONE_ROUTE }));
  return upsertRows(db, 'staticRoutes', ['kind'], routes);
}

export async function reopenStaticRoutes(db: Db) {
  await db.deleteFrom('staticRoutes').execute();
  await db.deleteFrom('staticMisses').execute();
}
