import { keyBy, uniq } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import { withContents, type Combatant, type LostItem } from '@/features/killmails/killmail';
import type { NamedCombatant } from '@/features/killmails/wording';
import type { TypeFacts, Wreck } from '@/features/killmails/wreck';
import { idList } from '../bulk';
import { partyName, typeCategory, typeName } from '../names/lookups';
import { mention } from '../names/mentions';
import type { Db } from '../tables';
import { killmailSummaries } from './list';

export type KillmailReport = NonNullable<Awaited<ReturnType<typeof readKillmail>>>;

/** `rank` counts from 0, by damage. */
export type RankedCombatant = NamedCombatant & { rank: number };

const LEADING_ATTACKERS = 8;

const FIELDS: (keyof Combatant)[] = [
  'characterId',
  'corporationId',
  'allianceId',
  'factionId',
  'shipTypeId',
  'weaponTypeId',
  'damage',
  'isFinalBlow',
];

const isNotable = sql`(entry.key < ${LEADING_ATTACKERS} or entry.value ->> 'isFinalBlow'
  or entry.value ->> 'characterId' in (select id from owners))`;

async function listCombatants(db: Db, id: number, list: RawBuilder<unknown>, isWhole: boolean) {
  const fields = FIELDS.map((field) => sql`entry.value ->> ${sql.lit(field)} as ${sql.id(field)}`);
  const { rows } = await sql<RankedCombatant>`select one.*,
      ${partyName('one.characterId')} as characterName,
      ${partyName('one.corporationId')} as corporationName,
      ${partyName('one.allianceId')} as allianceName,
      ${partyName('one.factionId')} as factionName,
      ${typeName('one.shipTypeId')} as shipName,
      ${typeName('one.weaponTypeId')} as weaponName
    from (select entry.key as rank, ${sql.join(fields)}
      from killmailDetails join json_each(${list}) as entry
      where killmailId = ${id} and ${isWhole ? sql`true` : isNotable}) as one
    order by rank`.execute(db);
  return rows;
}

async function readWreck(db: Db, shipTypeId: number, items: LostItem[]): Promise<Wreck> {
  const typeIds = uniq([shipTypeId, ...withContents(items).map(({ typeId }) => typeId)]);
  const { rows } = await sql<TypeFacts & { id: number }>`select lost.value as id, price,
      ${typeName('lost.value')} as name, ${typeCategory('lost.value')} as categoryId
    from ${idList(typeIds)} as lost left join prices on typeId = lost.value`.execute(db);
  return { shipTypeId, items, types: keyBy(rows, ({ id }) => id) };
}

/** Short of all attackers, it gives the leaders, the final blow and the player's own. */
export async function readKillmail(db: Db, id: number, hasAllAttackers = false) {
  const found = await killmailSummaries(db, null)
    .innerJoin('killmailDetails', 'killmailDetails.killmailId', 'killmails.id')
    .select(['items', 'attackerCount'])
    .where('id', '=', id)
    .executeTakeFirst();
  const [victim] = await listCombatants(db, id, sql`json_array(json(victim))`, true);
  if (!found || !victim) return null;
  const { items, ...summary } = found;
  return {
    ...summary,
    victim,
    attackers: await listCombatants(db, id, sql`attackers`, hasAllAttackers),
    wreck: await readWreck(db, summary.shipTypeId, JSON.parse(items)),
  };
}

/** Asks for the names on one killmail. Doing so for all of them would name a host of strangers. */
export async function mentionKillmail(db: Db, id: number) {
  const detail = await db
    .selectFrom('killmailDetails')
    .selectAll()
    .where('killmailId', '=', id)
    .executeTakeFirst();
  if (!detail) return;
  const everyone: Combatant[] = [JSON.parse(detail.victim), ...JSON.parse(detail.attackers)];
  await mention(db, {
    types: [
      ...withContents(JSON.parse(detail.items)).map(({ typeId }) => typeId),
      ...everyone.flatMap(({ shipTypeId, weaponTypeId }) => [shipTypeId, weaponTypeId]),
    ],
    parties: everyone.flatMap((one) => [
      one.characterId,
      one.corporationId,
      one.allianceId,
      one.factionId,
    ]),
  });
}
