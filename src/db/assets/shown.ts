import type { OwnerIds } from '@/features/owners';
import { ownedBy } from '../owners';
import type { Db } from '../tables';

export const shownHangars = (db: Db, ownerIds: OwnerIds) =>
  db
    .selectFrom('hangars')
    .innerJoin('inventories', 'inventories.id', 'hangars.inventoryId')
    .where('inventories.isShown', '=', 1)
    .where(ownedBy('inventories.ownerId', ownerIds));

/** The cross join makes SQLite choose hangars first, and then read each as one run of rows. */
export const shownAssets = (db: Db, ownerIds: OwnerIds) =>
  shownHangars(db, ownerIds).crossJoin('assets').whereRef('assets.hangarId', '=', 'hangars.id');
