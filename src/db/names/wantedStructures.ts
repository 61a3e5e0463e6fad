import { upsertRows } from '../bulk';
import type { Db, Tables } from '../tables';

export interface WantedStructure {
  structureId: number;
  characterId: number;
}

/** A structure that nobody has been told of since `since`, and a character who has not asked. */
export function nextWantedStructure(db: Db, since: number): Promise<WantedStructure | undefined> {
  const answered = db
    .selectFrom('wantedStructures')
    .select('structureId')
    .where('askedAt', '>', since)
    .where('isRefused', '=', 0);
  return db
    .selectFrom('wantedStructures')
    .innerJoin('characters', 'characters.id', 'characterId')
    .select(['structureId', 'characterId'])
    .where('isSignedOut', '=', 0)
    .where((where) => where('askedAt', 'is', null).or('askedAt', '<=', since))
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
