import { CATEGORY } from '@/features/gameData/ids';
import type { HullType } from '@/features/ships/hull';
import { raceOf } from '@/features/ships/races';
import { withRequirements } from './skills/catalogue';
import type { Db } from './tables';

/** Every ship that a player can fly, by name. */
export async function readHullTypes(db: Db): Promise<HullType[]> {
  const rows = await db
    .selectFrom('itemTypes')
    .leftJoin('itemGroups', 'itemGroups.id', 'itemTypes.groupId')
    .select([
      'itemTypes.id',
      'itemTypes.name',
      'itemGroups.name as groupName',
      'raceId',
      'factionId',
    ])
    .where('itemTypes.categoryId', '=', CATEGORY.ship)
    .where('isPublished', '=', 1)
    .orderBy('itemTypes.name', (order) => order.collate('nocase'))
    .execute();
  return withRequirements(
    db,
    rows.map(({ raceId, factionId, ...hull }) => ({ ...hull, race: raceOf(raceId, factionId) }))
  );
}
