import { listDirectors } from './directors';
import type { Db } from './tables';

export type Corporation = Awaited<ReturnType<typeof listCorporations>>[number];

/** The corporations that have a registered director, by name. */
export async function listCorporations(db: Db) {
  const directors = await listDirectors(db);
  const corporations = await db
    .selectFrom('owners')
    .leftJoin('corporationProfiles as profile', 'profile.id', 'owners.id')
    .select(['owners.id', 'owners.name', 'ticker', 'memberCount'])
    .where('kind', '=', 'corporation')
    .orderBy('owners.name', (order) => order.collate('nocase'))
    .execute();
  return corporations.map((corporation) => ({
    ...corporation,
    directors: directors.filter(({ corporationId }) => corporationId === corporation.id),
  }));
}

/** The characters that are not registered. Those who hold the role come first. */
export function listUnregistered(db: Db) {
  return db
    .selectFrom('owners')
    .leftJoin('roles', 'roles.characterId', 'owners.id')
    .leftJoin('affiliations', 'affiliations.characterId', 'owners.id')
    .leftJoin('corporationProfiles as profile', 'profile.id', 'corporationId')
    .select(['owners.id', 'owners.name', 'isDirector', 'profile.name as corporationName'])
    .where('kind', '=', 'character')
    .where('owners.id', 'not in', db.selectFrom('directors').select('characterId'))
    .orderBy('isDirector', 'desc')
    .orderBy('owners.name', (order) => order.collate('nocase'))
    .execute();
}
