import { idList, insertRows, upsertRows } from '../bulk';
import type { Db } from '../tables';

export interface ResolvedName {
  id: number;
  name: string;
  kind: string;
}

const GAME_DATA_KINDS = ['inventory_type', 'station', 'solar_system'];

export async function listWantedNames(db: Db, limit: number): Promise<number[]> {
  const wanted = db.selectFrom('wantedNames').select('id').where('isRefused', '=', 0);
  return (await wanted.limit(limit).execute()).map(({ id }) => id);
}

/** Files each name where screens look for it. Those asked for in vain are not asked for again. */
export async function settleNames(db: Db, asked: readonly number[], found: ResolvedName[]) {
  const named = (kind: string) =>
    found.filter((each) => each.kind === kind).map(({ id, name }) => ({ id, name }));
  const types = named('inventory_type').map((type) => ({ ...type, isPublished: false }));
  const systems = named('solar_system');
  const openSpace = systems.map((system) => ({ ...system, systemId: system.id }));
  const parties = found.filter(({ kind }) => !GAME_DATA_KINDS.includes(kind));

  await insertRows(db, 'itemTypes', types);
  await insertRows(db, 'places', named('station'));
  await insertRows(db, 'solarSystems', systems);
  await insertRows(db, 'places', openSpace);
  await upsertRows(db, 'names', ['id'], parties);

  const foundIds = idList(found.map(({ id }) => id));
  await db.deleteFrom('wantedNames').where('id', 'in', foundIds).execute();
  await db
    .updateTable('wantedNames')
    .set({ isRefused: 1 })
    .where('id', 'in', idList(asked))
    .execute();
}
