import { upsertRows } from './bulk';
import { mention } from './names/mentions';
import type { Db, Tables } from './tables';

export function listAffiliationChecks(db: Db) {
  return db
    .selectFrom('characters')
    .leftJoin('affiliationChecks', 'characterId', 'id')
    .select(['id', 'checkedAt'])
    .execute();
}

export async function settleAffiliations(
  db: Db,
  askedIds: readonly number[],
  found: Tables['affiliations'][],
  checkedAt: number
) {
  // A character may have been removed while the request was under way.
  const onRoster = await db
    .selectFrom('characters')
    .select('id')
    .where('id', 'in', askedIds)
    .execute();
  const ids = onRoster.map(({ id }) => id);
  const affiliations = found.filter(({ characterId }) => ids.includes(characterId));
  const checks = ids.map((characterId) => ({ characterId, checkedAt }));
  await upsertRows(db, 'affiliations', ['characterId'], affiliations);
  await upsertRows(db, 'affiliationChecks', ['characterId'], checks);
  await mention(db, { parties: affiliations.map(({ allianceId }) => allianceId) });
}

export async function listRosterCorporationIds(db: Db): Promise<number[]> {
  const rows = await db.selectFrom('affiliations').select('corporationId').distinct().execute();
  return rows.map(({ corporationId }) => corporationId);
}
