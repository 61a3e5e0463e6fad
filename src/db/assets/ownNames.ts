import { searchable } from '@/features/search';
import { upsertRows } from '../bulk';
import type { Db } from '../tables';

export interface OwnName {
  itemId: number;
  name: string | null;
  isRefused: boolean;
}

export function saveOwnNames(tx: Db, ownerId: number, names: OwnName[]) {
  const rows = names.map((each) => ({
    ...each,
    ownerId,
    searchableName: each.name && searchable(each.name),
  }));
  return upsertRows(tx, 'assetNames', ['ownerId', 'itemId'], rows);
}
