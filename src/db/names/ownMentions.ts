import type { Db } from '../tables';
import { mention } from './mentions';

const idsOf = async (query: { execute(): Promise<{ id: number }[]> }) =>
  (await query.execute()).map(({ id }) => id);

/** Asks for the names that the player's own rows need, since no sync will bring those rows again. */
export async function mentionOwnRows(tx: Db) {
  const trades = tx.selectFrom('marketTransactions').distinct();
  const mined = tx.selectFrom('miningEntries').distinct();
  const planned = tx.selectFrom('planEntries').select('skillId as id');
  await mention(tx, {
    types: await idsOf(
      trades.select('typeId as id').union(mined.select('typeId as id')).union(planned)
    ),
    places: await idsOf(mined.select('systemId as id')),
    parties: await idsOf(trades.select('clientId as id')),
  });

  const traders = await tx
    .selectFrom('characters')
    .leftJoin('directors', 'characterId', 'id')
    .select(['id', 'corporationId'])
    .execute();
  for (const { id, corporationId } of traders) {
    const markets = trades
      .select('placeId as id')
      .where('ownerId', 'in', [id, corporationId ?? id]);
    await mention(tx, { places: await idsOf(markets) }, id);
  }
}
