import { sql, type SqlBool } from 'kysely';
import { upsertRows } from '../bulk';
import type { Db, Tables } from '../tables';

export interface WantedStructure {
  structureId: number;
  characterId: number;
}

/**
 * A structure that nobody has been told of between these times, and a character who has not asked.
 * A time past `to` was noted on a clock that has since been set back.
 */
export function nextWantedStructure(
  db: Db,
  from: number,
  to: number
): Promise<WantedStructure | undefined> {
  const isRecent = sql<SqlBool>`coalesce(askedAt, 0) > ${from} and askedAt <= ${to}`;
  const answered = db
    .selectFrom('wantedStructures')
    .select('structureId')
    .where(isRecent)
    .where('isRefused', '=', 0);
  return db
    .selectFrom('wantedStructures')
    .innerJoin('characters', 'characters.id', 'characterId')
    .select(['structureId', 'characterId'])
    .where('isSignedOut', '=', 0)
    .where(sql<SqlBool>`not (${isRecent})`)
    .where('structureId', 'not in', answered)
    .orderBy('askedAt')
    .limit(1)
    .executeTakeFirst();
}

export async function countRefusals(db: Db, from: number, to: number): Promise<number> {
  const { count } = await db
    .selectFrom('wantedStructures')
    .select((select) => select.fn.countAll<number>().as('count'))
    .where('isRefused', '=', 1)
    .where('askedAt', '>', from)
    .where('askedAt', '<=', to)
    .executeTakeFirstOrThrow();
  return count;
}

/** A refusal leaves any name that was known before. */
export async function settleStructure(
  db: Db,
  wanted: WantedStructure,
  place: Tables['places'] | null,
  askedAt: number
) {
  if (place) await upsertRows(db, 'places', ['id'], [place]);
  await db
    .updateTable('wantedStructures')
    .set({ askedAt, isRefused: place ? 0 : 1 })
    .where((where) => where.and(wanted))
    .execute();
}
