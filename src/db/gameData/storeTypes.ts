import { isEqual, keyBy, omit, sortBy } from 'es-toolkit';
import type { BundleRow } from '@/features/gameData/bundle';
import { typeRows, type Dogma, type GameType } from '@/features/gameData/typeRows';
import { idList, insertRows, upsertRows } from '../bulk';
import { mention } from '../names/mentions';
import type { Db } from '../tables';

export interface FetchedType extends Omit<GameType, 'categoryId'> {
  dogma: Dogma;
}

export async function readGroups(db: Db, ids: readonly number[]) {
  const groups = db.selectFrom('itemGroups').selectAll().where('id', 'in', idList(ids));
  return keyBy(await groups.execute(), ({ id }) => id);
}

// Most re-reads change nothing, and a write would have every ship and plan worked out afresh.
async function storeRequirements(db: Db, typeIds: number[], rows: BundleRow['requiredSkills'][]) {
  const held = await db
    .selectFrom('requiredSkills')
    .selectAll()
    .where('typeId', 'in', idList(typeIds))
    .execute();
  const cellsOf = (each: typeof rows) =>
    sortBy(each, ['typeId', 'position']).map((row) => [row.typeId, row.skillId, row.level]);
  if (isEqual(cellsOf(held), cellsOf(rows))) return;
  await db.deleteFrom('requiredSkills').where('typeId', 'in', idList(typeIds)).execute();
  await insertRows(db, 'requiredSkills', rows);
  await mention(db, { types: rows.map(({ skillId }) => skillId) });
}

/** Lays types from ESI over what is held. One whose group is unknown counts as a miss. */
export async function storeTypes(db: Db, fetched: readonly FetchedType[]) {
  const groupIds = fetched.map(({ groupId }) => groupId);
  const groups = await readGroups(db, groupIds);
  const described = fetched.flatMap((type) => {
    const categoryId = groups[type.groupId]?.categoryId;
    return categoryId === undefined ? [] : typeRows({ ...type, categoryId }, type.dogma);
  });

  // ESI does not tell these three, so the bundle's stay.
  const types = described
    .flatMap((rows) => rows.itemTypes)
    .map((type) => omit(type, ['raceId', 'factionId', 'metaGroupId']));
  const typeIds = types.map(({ id }) => id);
  const withdrawnIds = types.filter((type) => !type.isPublished).map(({ id }) => id);
  const skills = described.flatMap((rows) => rows.skillTypes);
  const bonuses = described.flatMap((rows) => rows.implantBonuses);
  const requirements = described.flatMap((rows) => rows.requiredSkills);
  const misses = fetched
    .filter(({ groupId }) => !groups[groupId])
    .map(({ id }) => ({ kind: 'type' as const, id }));

  await insertRows(db, 'staticMisses', misses);
  await upsertRows(db, 'itemTypes', ['id'], types);
  await upsertRows(db, 'skillTypes', ['id'], skills);
  await db.deleteFrom('skillTypes').where('id', 'in', idList(withdrawnIds)).execute();
  await upsertRows(db, 'implantBonuses', ['typeId', 'attribute'], bonuses);
  await storeRequirements(db, typeIds, requirements);
  await db.deleteFrom('wantedTypes').where('id', 'in', idList(typeIds)).execute();
}
