import { uniqBy } from 'es-toolkit';
import { CATEGORY } from '@/features/gameData/ids';
import { FIRST_PARTY_ID, isStationId } from '@/features/ids';
import type { Db } from '../tables';
import { isNotMissed } from './staticRoutes';

/** Types that are listed but absent, only named, or nameless. Skills lead, as hulls need them. */
export async function listTypeGaps(db: Db, limit: number) {
  const listed = await db
    .selectFrom('wantedTypes')
    .select('id')
    .where(isNotMissed('type', 'wantedTypes.id'))
    .where('id', 'not in', db.selectFrom('itemTypes').select('id').where('categoryId', 'is', null))
    .orderBy((order) => order('categoryId', '=', CATEGORY.skill), 'desc')
    .limit(limit)
    .execute();
  const named = await db
    .selectFrom('itemTypes')
    .select('id')
    .where('categoryId', 'is', null)
    .where(isNotMissed('type', 'itemTypes.id'))
    .limit(limit - listed.length)
    .execute();
  const nameless = await db
    .selectFrom('wantedNames')
    .select('id')
    .where('id', '<', FIRST_PARTY_ID)
    .where('isRefused', '=', 1)
    .where('id', 'not in', db.selectFrom('itemTypes').select('id'))
    .where(isNotMissed('type', 'wantedNames.id'))
    .execute();
  return uniqBy([...listed, ...named, ...nameless], ({ id }) => id).slice(0, limit);
}

export async function listStationGaps(db: Db, limit: number) {
  const places = await db
    .selectFrom('places')
    .select('id')
    .where('systemId', 'is', null)
    .where(isNotMissed('station', 'places.id'))
    .execute();
  return places.filter(({ id }) => isStationId(id)).slice(0, limit);
}

export function listSystemGaps(db: Db, limit: number) {
  return db
    .selectFrom('solarSystems')
    .select('id')
    .where('security', 'is', null)
    .where(isNotMissed('system', 'solarSystems.id'))
    .limit(limit)
    .execute();
}
