import { sql } from 'kysely';
import type { MiningDay, MiningGrouping, MiningShare } from '@/features/mining/ledger';
import type { OwnerIds } from '@/features/owners';
import { insertRows, upsertRows } from './bulk';
import { partyName, placeName, placeSecurity, typeName } from './names/lookups';
import { mention } from './names/mentions';
import { ownedBy } from './owners';
import type { Db, Tables } from './tables';

export type MiningEntry = Tables['miningEntries'];

export interface MiningFilter {
  ownerIds: OwnerIds;
  /** The first game day to count. Null is all time. */
  fromDay: string | null;
}

/**
 * Adds to the ledger, which never loses a row. A day's total grows, so the game's figure replaces
 * the one held. Entries from anywhere else may be the older ones: those pass `keepsHeld`.
 */
export async function storeMining(db: Db, entries: MiningEntry[], { keepsHeld = false } = {}) {
  if (keepsHeld) await insertRows(db, 'miningEntries', entries);
  else await upsertRows(db, 'miningEntries', ['characterId', 'day', 'systemId', 'typeId'], entries);
  const types = entries.map(({ typeId }) => typeId);
  await mention(db, { types, places: entries.map(({ systemId }) => systemId) });
}

/** The filter's entries, as `entry`, each beside its ore and its price. */
export function filteredMining(db: Db, { ownerIds, fromDay }: MiningFilter) {
  // Going by character lets the key skip the days before the period.
  const miners = db.selectFrom('owners').select('id').where(ownedBy('owners.id', ownerIds));
  return db
    .selectFrom('miningEntries as entry')
    .leftJoin('itemTypes as ore', 'ore.id', 'entry.typeId')
    .leftJoin('prices', 'prices.typeId', 'entry.typeId')
    .where('entry.characterId', 'in', miners)
    .where('entry.day', '>=', fromDay ?? '');
}

const sums = [
  sql<number>`total(entry.quantity)`.as('quantity'),
  sql<number>`total(entry.quantity * ore.volume)`.as('volume'),
  sql<number>`total(entry.quantity * prices.price)`.as('value'),
] as const;

/** Oldest first. A day without mining is absent. */
export function sumMiningByDay(db: Db, filter: MiningFilter): Promise<MiningDay[]> {
  return filteredMining(db, filter)
    .select(['day', ...sums])
    .groupBy('day')
    .orderBy('day')
    .execute();
}

const GROUPINGS = {
  ore: { column: 'entry.typeId', nameOf: typeName },
  character: { column: 'entry.characterId', nameOf: partyName },
  system: { column: 'entry.systemId', nameOf: placeName },
} as const;

/** The most valuable first. */
export async function sumMiningBy(
  db: Db,
  filter: MiningFilter,
  grouping: MiningGrouping
): Promise<MiningShare[]> {
  const { column, nameOf } = GROUPINGS[grouping];
  const security = grouping === 'system' ? placeSecurity(column) : sql<null>`null`;
  const shares = await filteredMining(db, filter)
    .select([sql.ref<number>(column).as('id'), nameOf(column).as('name'), ...sums])
    .select(security.as('security'))
    .groupBy(column)
    .orderBy('value', 'desc')
    .orderBy('volume', 'desc')
    .execute();
  return shares.map((share) => ({ ...share, grouping }));
}
