import { difference } from 'es-toolkit';
import type { Insertable } from 'kysely';
import { idList, replaceRows, upsertRows } from '../bulk';
import { mention } from '../names/mentions';
import type { Db, Tables } from '../tables';
import type { ColonyKey } from '../tables/planets';

type ListedColony = Omit<Insertable<Tables['colonies']>, 'characterId'>;

interface Layout {
  extractors: Omit<Tables['extractors'], keyof ColonyKey>[];
  factories: Omit<Tables['factories'], keyof ColonyKey>[];
}

export async function listPlanetIds(db: Db, characterId: number) {
  const held = db.selectFrom('colonies').select('planetId').where('characterId', '=', characterId);
  return (await held.execute()).map(({ planetId }) => planetId);
}

/** Colonies that are still listed keep their layouts. Returns the planets that were abandoned. */
export async function storeColonies(db: Db, characterId: number, listed: ListedColony[]) {
  const listedIds = listed.map(({ planetId }) => planetId);
  const abandonedIds = difference(await listPlanetIds(db, characterId), listedIds);
  await db
    .deleteFrom('colonies')
    .where('characterId', '=', characterId)
    .where('planetId', 'in', idList(abandonedIds))
    .execute();
  const rows = listed.map((colony) => ({ ...colony, characterId }));
  await upsertRows(db, 'colonies', ['characterId', 'planetId'], rows);
  await mention(db, { places: listed.map(({ systemId }) => systemId) });
  return abandonedIds;
}

export async function storeLayout(db: Db, colony: ColonyKey, { extractors, factories }: Layout) {
  await replaceRows(db, 'extractors', colony, extractors);
  await replaceRows(db, 'factories', colony, factories);
  await db
    .updateTable('colonies')
    .set({ isLayoutKnown: 1 })
    .where((where) => where.and({ ...colony, isLayoutKnown: 0 }))
    .execute();
  await mention(db, { types: extractors.map(({ typeId }) => typeId) });
}
