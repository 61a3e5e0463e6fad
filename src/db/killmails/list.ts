import { sql, type NotNull, type SqlBool } from 'kysely';
import type { OwnerIds } from '@/features/owners';
import { partyName, placeName, placeSecurity, typeName } from '../names/lookups';
import { ownedBy } from '../owners';
import type { Db } from '../tables';

export interface KillmailFilter {
  ownerIds: OwnerIds;
  side: 'all' | 'kills' | 'losses';
}

export type ListedKillmail = Awaited<ReturnType<typeof listKillmails>>[number];
export type KillmailTotals = Awaited<ReturnType<typeof totalKillmails>>;

// Estimates are worked out on reading, so they follow the prices.
const value = sql<number | null>`coalesce(killboardValue, (select sum(quantity * price)
  from killmailGoods join prices using (typeId) where killmailId = killmails.id))`;

const isLossOf = (ownerIds: OwnerIds) => sql<SqlBool>`exists (select 1 from owners
  where owners.id = victimCharacterId and ${ownedBy('victimCharacterId', ownerIds)})`;

export function killmailsOf(db: Db, ownerIds: OwnerIds) {
  const linked = db
    .selectFrom('killmailLinks')
    .select('killmailId')
    .where(ownedBy('characterId', ownerIds));
  return db.selectFrom('killmails').$if(ownerIds !== null, (all) => all.where('id', 'in', linked));
}

export function killmailSummaries(db: Db, ownerIds: OwnerIds) {
  return killmailsOf(db, ownerIds)
    .where('state', '=', 'stored')
    .select(['id', 'time', 'placeId', 'shipTypeId'])
    .select([
      value.as('value'),
      sql<SqlBool>`killboardValue is null`.as('isEstimate'),
      isLossOf(ownerIds).as('isLoss'),
      typeName('killmails.shipTypeId').as('shipName'),
      placeName('killmails.placeId').as('placeName'),
      placeSecurity('killmails.placeId').as('security'),
      partyName('killmails.victimPartyId').as('victimName'),
    ])
    .$narrowType<{ time: NotNull; placeId: NotNull; shipTypeId: NotNull }>();
}

/** Newest first. A loss is one whose victim is among the characters in view; the rest are kills. */
export async function listKillmails(db: Db, { ownerIds, side }: KillmailFilter, limit: number) {
  const characterIds = sql<string>`(select json_group_array(characterId) from killmailLinks
    where killmailId = killmails.id and ${ownedBy('characterId', ownerIds)})`;
  const rows = await killmailSummaries(db, ownerIds)
    .select(characterIds.as('characterIds'))
    .$if(side !== 'all', (all) => all.where(isLossOf(ownerIds), '=', side === 'losses' ? 1 : 0))
    .orderBy('time', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
  return rows.map((row) => ({ ...row, characterIds: JSON.parse(row.characterIds) as number[] }));
}

export async function totalKillmails(db: Db, ownerIds: OwnerIds) {
  const sides = await killmailsOf(db, ownerIds)
    .where('state', '=', 'stored')
    .select([
      isLossOf(ownerIds).as('isLoss'),
      sql<number>`count(*)`.as('count'),
      sql<number>`total(${value})`.as('value'),
      sql<number>`count(*) - count(killboardValue)`.as('estimates'),
    ])
    .groupBy('isLoss')
    .execute();
  const none = { count: 0, value: 0, estimates: 0 };
  return {
    kills: sides.find(({ isLoss }) => !isLoss) ?? none,
    losses: sides.find(({ isLoss }) => isLoss) ?? none,
  };
}
