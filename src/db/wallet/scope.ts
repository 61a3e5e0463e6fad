import { sql, type SqlBool } from 'kysely';
import type { OwnerIds } from '@/features/owners';
import { ownedBy } from '../owners';

// The parts that the wallet's queries share. Each of them calls its table `own`.

export interface WalletFilter {
  ownerIds: OwnerIds;
  division: number | null;
  search: string;
}

export interface LedgerTotals {
  count: number;
  income: number;
  spending: number;
}

/** Names even "everyone" one by one, which lets SQLite read only each owner's newest rows. */
export function inWallets({ ownerIds, division }: WalletFilter) {
  return sql<SqlBool>`own.ownerId in (select id from owners where ${ownedBy('id', ownerIds)})
    and ${division === null ? sql`true` : sql`own.division = ${division}`}`;
}

export const divisionName = sql<string | null>`(select name from walletDivisions as named
  where named.ownerId = own.ownerId and named.division = own.division)`.as('divisionName');
