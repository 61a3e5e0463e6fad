import { standingOf } from '@/features/corporations/standing';
import type { Db } from './tables';

export async function listDirectors(db: Db) {
  const directors = await db
    .selectFrom('directors')
    .innerJoin('characters', 'characters.id', 'directors.characterId')
    .leftJoin('roles', 'roles.characterId', 'characters.id')
    .leftJoin('affiliations', 'affiliations.characterId', 'characters.id')
    .leftJoin('sectionStatuses', (join) =>
      join.onRef('sectionStatuses.ownerId', '=', 'characters.id').on('sectionId', '=', 'roles')
    )
    .select([
      'directors.characterId',
      'directors.corporationId',
      'directors.refusedAt',
      'characters.scopes',
      'characters.isSignedOut',
      'roles.isDirector',
      'affiliations.corporationId as currentCorporationId',
      'sectionStatuses.confirmedAt as rolesConfirmedAt',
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
