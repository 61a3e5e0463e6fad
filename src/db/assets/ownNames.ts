import { ROOT_POSITION } from '@/features/assets/tree';
import { CATEGORY, CONTAINER_GROUPS } from '@/features/gameData/ids';
import { searchable } from '@/features/search';
import { upsertRows } from '../bulk';
import type { Db } from '../tables';
import { shownAssets } from './shown';

export interface OwnName {
  itemId: number;
  typeId: number;
  name: string | null;
  isRefused: boolean;
}

const assembledItems = (db: Db, ownerId: number) =>
  shownAssets(db, [ownerId]).select('assets.itemId').where('isAssembled', '=', 1);

/** Listed ships and containers. `isRefused` is null for those never asked about. */
export function listNameable(db: Db, ownerId: number) {
  return assembledItems(db, ownerId)
    .innerJoin('itemTypes', 'itemTypes.id', 'assets.typeId')
    .leftJoin('assetNames', (join) =>
      join.on('assetNames.ownerId', '=', ownerId).onRef('assetNames.itemId', '=', 'assets.itemId')
    )
    .select(['assets.typeId', 'isRefused'])
    .where('position', '!=', ROOT_POSITION)
    .where((where) => where('categoryId', '=', CATEGORY.ship).or('groupId', 'in', CONTAINER_GROUPS))
    .execute();
}

export function saveOwnNames(tx: Db, ownerId: number, names: OwnName[]) {
  const rows = names.map((each) => ({
    ...each,
    ownerId,
    searchableName: each.name && searchable(each.name),
  }));
  return upsertRows(tx, 'assetNames', ['ownerId', 'itemId'], rows);
}

export async function forgetNamesOfGoneItems(tx: Db, ownerId: number) {
  await tx
    .deleteFrom('assetNames')
    .where('ownerId', '=', ownerId)
    .where('itemId', 'not in', assembledItems(tx, ownerId))
    .execute();
}

export async function readNamesCheckedAt(db: Db, ownerId: number) {
  const check = db.selectFrom('assetNameChecks').select('checkedAt').where('ownerId', '=', ownerId);
  return (await check.executeTakeFirst())?.checkedAt ?? 0;
}

export function markNamesChecked(tx: Db, ownerId: number, checkedAt: number) {
  return upsertRows(tx, 'assetNameChecks', ['ownerId'], [{ ownerId, checkedAt }]);
}
