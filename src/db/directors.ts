import { standingOf } from '@/features/corporations/standing';
import { t } from '@/i18n';
import { insertRows } from './bulk';
import type { Db } from './tables';

export type Director = Awaited<ReturnType<typeof listDirectors>>[number];

export async function listDirectors(db: Db) {
  const directors = await db
    .selectFrom('directors')
    .innerJoin('characters', 'characters.id', 'directors.characterId')
    .leftJoin('roles', 'roles.characterId', 'characters.id')
    .leftJoin('affiliations', 'affiliations.characterId', 'characters.id')
    .select([
      'directors.characterId',
      'directors.corporationId',
      'directors.refusedAt',
      'characters.scopes',
      'characters.isSignedOut',
      'roles.isDirector',
      'affiliations.corporationId as currentCorporationId',
    ])
    .orderBy('characters.id')
    .execute();
  return directors.map((director) => ({ ...director, standing: standingOf(director) }));
}

export async function findActingDirector(db: Db, corporationId: number) {
  const directors = await listDirectors(db);
  return directors.find(
    (each) => each.corporationId === corporationId && each.standing === 'acting'
  )?.characterId;
}

export async function markDirectorRefused(db: Db, characterId: number, refusedAt: number) {
  await db
    .updateTable('directors')
    .set({ refusedAt })
    .where('characterId', '=', characterId)
    .execute();
}

export async function forgiveRefusal(db: Db, characterId: number) {
  await db
    .updateTable('directors')
    .set({ refusedAt: null })
    .where('characterId', '=', characterId)
    .where('refusedAt', 'is not', null)
    .execute();
}

export function readCandidate(db: Db, characterId: number) {
  return db
    .selectFrom('characters')
    .leftJoin('roles', 'roles.characterId', 'characters.id')
    .leftJoin('affiliations', 'affiliations.characterId', 'characters.id')
    .leftJoin('directors', 'directors.characterId', 'characters.id')
    .select(['isDirector', 'isSignedOut', 'scopes', 'affiliations.corporationId'])
    .select('directors.corporationId as linkedCorporationId')
    .where('characters.id', '=', characterId)
    .executeTakeFirst();
}

/** Links a character to its present corporation, which becomes an owner. Use in a transaction. */
export async function insertDirector(db: Db, characterId: number) {
  const { corporationId, name } = await db
    .selectFrom('affiliations')
    .leftJoin('corporationProfiles', 'corporationProfiles.id', 'corporationId')
    .select(['corporationId', 'name'])
    .where('characterId', '=', characterId)
    .executeTakeFirstOrThrow();
  await insertRows(db, 'owners', [
    { id: corporationId, kind: 'corporation', name: name ?? t('corporations.unnamed') },
  ]);
  await insertRows(db, 'directors', [{ characterId, corporationId }]);
}

/** A trigger deletes the corporation, and all it had, with its last director. */
export async function deleteDirector(db: Db, characterId: number) {
  await db.deleteFrom('directors').where('characterId', '=', characterId).execute();
}

export async function findSolelyDirectedCorporation(db: Db, characterId: number) {
  const found = await db
    .selectFrom('directors')
    .select('corporationId')
    .groupBy('corporationId')
    .having(({ fn }) => fn.countAll(), '=', 1)
    .having('characterId', '=', characterId)
    .executeTakeFirst();
  return found?.corporationId;
}
