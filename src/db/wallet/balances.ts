import type { OwnerIds } from '@/features/owners';
import { ownedBy } from '../owners';
import type { Db } from '../tables';
import { divisionName } from './scope';

export type WalletBalance = Awaited<ReturnType<typeof listBalances>>[number];

export function listBalances(db: Db, ownerIds: OwnerIds) {
  return db
    .selectFrom('walletBalances as own')
    .select(['ownerId', 'division', 'balance', divisionName])
    .where(ownedBy('own.ownerId', ownerIds))
    .orderBy('division')
    .orderBy('balance', 'desc')
    .execute();
}
