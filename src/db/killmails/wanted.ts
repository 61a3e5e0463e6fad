import { sortBy } from 'es-toolkit';
import { goodsOf, type Killmail } from '@/features/killmails/killmail';
import { HOUR, SECOND } from '@/features/time';
import { idList, insertRows, upsertRows } from '../bulk';
import { mention } from '../names/mentions';
import type { Db } from '../tables';

const PROMPT_RETRIES = [30 * SECOND, 120 * SECOND];
const LONGEST_REST = HOUR;

export interface WantedKillmail {
  id: number;
  hash: string;
  failures: number;
}

export type Answer = WantedKillmail & { outcome: Killmail | 'refused' | 'failed' };

const wanted = (db: Db) => db.selectFrom('killmails').where('state', '=', 'wanted');

/** Newest first, without those that rest after a failure. */
export function listWantedKillmails(db: Db, now: number, limit: number): Promise<WantedKillmail[]> {
  return (
    wanted(db)
      .select(['id', 'hash', 'failures'])
      // Always so, but saying it lets the index give the order.
      .where('time', 'is', null)
      // A rest can only be longer than the longest when the clock was set back.
      .where((where) => where('retryAt', '<=', now).or('retryAt', '>', now + LONGEST_REST))
      .orderBy('id', 'desc')
      .limit(limit)
      .execute()
  );
}

export async function awaitsPromptRetry(db: Db) {
  const resting = wanted(db).where((where) => where.between('failures', 1, PROMPT_RETRIES.length));
  return (await resting.select('id').limit(1).executeTakeFirst()) !== undefined;
}

async function storeKillmails(db: Db, killmails: (WantedKillmail & Killmail)[]) {
  const rows = killmails.map(({ id, hash, time, placeId, victim }) => ({
    id,
    hash,
    state: 'stored' as const,
    time,
    placeId,
    shipTypeId: victim.shipTypeId,
    victimCharacterId: victim.characterId,
    victimPartyId: victim.characterId ?? victim.corporationId ?? victim.factionId,
  }));
  const details = killmails.map(({ id, victim, items, attackers }) => ({
    killmailId: id,
    victim: JSON.stringify(victim),
    items: JSON.stringify(items),
    attackerCount: attackers.length,
    attackers: JSON.stringify(sortBy(attackers, [({ damage }) => -damage])),
  }));
  await upsertRows(db, 'killmails', ['id'], rows);
  await insertRows(db, 'killmailDetails', details);
  await mention(db, {
    types: rows.map(({ shipTypeId }) => shipTypeId),
    places: rows.map(({ placeId }) => placeId),
    parties: rows.map(({ victimPartyId }) => victimPartyId),
  });
}

export async function settleKillmails(db: Db, answers: readonly Answer[], now: number) {
  // Some may have left with their character while they were being fetched.
  const remaining = await wanted(db)
    .select(['id', 'killboardValue'])
    .where('id', 'in', idList(answers.map(({ id }) => id)))
    .execute();
  const values = new Map(remaining.map(({ id, killboardValue }) => [id, killboardValue]));
  const current = answers.filter(({ id }) => values.has(id));

  const fetched = current.flatMap(({ outcome, ...key }) =>
    typeof outcome === 'string' ? [] : [{ ...key, ...outcome }]
  );
  const goods = fetched
    .filter(({ id }) => values.get(id) === null)
    .flatMap((each) => goodsOf(each).map((good) => ({ killmailId: each.id, ...good })));
  const missed = current
    .filter(({ outcome }) => typeof outcome === 'string')
    .map(({ id, hash, failures, outcome }) => ({
      id,
      hash,
      state: outcome === 'refused' ? outcome : ('wanted' as const),
      failures: failures + 1,
      retryAt: now + (PROMPT_RETRIES[failures] ?? LONGEST_REST),
    }));

  await storeKillmails(db, fetched);
  await insertRows(db, 'killmailGoods', goods);
  await upsertRows(db, 'killmails', ['id'], missed);
}
