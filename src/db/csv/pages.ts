import { sumBy } from 'es-toolkit';
import { sql, type InferResult } from 'kysely';
import type { AssetFilter } from '@/features/assets/filter';
import { filteredAssets } from '../assets/filteredAssets';
import { assetRows, type AssetRow } from '../assets/rows';
import { idList } from '../bulk';
import { filteredMining, type MiningFilter } from '../mining';
import { placeName } from '../names/lookups';
import { eachPageByKey, ROWS_PER_PAGE, type PageTaker } from '../paging';
import type { Db } from '../tables';

type Ledger = 'journalEntries' | 'marketTransactions';

/** The database as if a ledger ended at that time, so that a screen's own query can page back. */
function endingAt(db: Db, ledger: Ledger, time: number): Db {
  const earlierRows = db.withSchema('main').selectFrom(ledger).selectAll().where('at', '<=', time);
  const shadowed = db
    .with(
      (name) => name(ledger).notMaterialized(),
      () => earlierRows
    )
    .selectNoFrom([])
    .toOperationNode();
  return db.withPlugin({
    transformQuery: ({ node }) => ({ ...node, with: shadowed.with }),
    transformResult: async ({ result }) => result,
  });
}

/** Pages through a list that is read newest first. */
export const ledgerPages =
  <Filter, Row extends { at: number }>(
    ledger: Ledger,
    list: (db: Db, filter: Filter, limit: number) => Promise<Row[]>
  ) =>
  async (db: Db, filter: Filter, take: PageTaker<Row>) => {
    for (let until = Number.MAX_SAFE_INTEGER, limit = ROWS_PER_PAGE; ;) {
      const rows = await list(endingAt(db, ledger, until), filter, limit);
      const last = rows[limit - 1];
      if (!last) return take(rows);
      // The page may end among rows of one second, so those are left for the next.
      const whole = rows.filter(({ at }) => at > last.at);
      take(whole);
      until = last.at;
      limit = whole.length > 0 ? ROWS_PER_PAGE : limit * 2;
    }
  };

/** By owner and hangar. A large hangar is read in bands, and small ones several at a time. */
export async function assetPages(db: Db, filter: AssetFilter, take: PageTaker<AssetRow>) {
  const slices = await filteredAssets(db, filter)
    .select(['hangars.id', sql<number>`count(*)`.as('rowCount')])
    .select(sql<number>`assets.position / ${sql.lit(ROWS_PER_PAGE)}`.as('band'))
    .groupBy(['hangars.id', 'band'])
    .orderBy(sql`inventories.ownerId, hangars.id, band`)
    .execute();

  let page: typeof slices = [];
  for (const [index, slice] of slices.entries()) {
    page.push(slice);
    const hasRoom = sumBy(page, ({ rowCount }) => rowCount) < ROWS_PER_PAGE;
    if (hasRoom && slices[index + 1]?.band === slice.band) continue;
    const rows = assetRows(db, filter)
      .where('hangars.id', 'in', idList(page.map(({ id }) => id)))
      .where('assets.position', '>=', slice.band * ROWS_PER_PAGE)
      .where('assets.position', '<', (slice.band + 1) * ROWS_PER_PAGE)
      .orderBy(sql`inventories.ownerId, hangars.id, assets.position`);
    take(await rows.execute());
    page = [];
  }
}

const minedRows = (db: Db, filter: MiningFilter) =>
  filteredMining(db, filter)
    .select(['entry.characterId as ownerId', 'day', 'systemId', 'entry.typeId', 'quantity'])
    .select([
      'ore.name as oreName',
      placeName('entry.systemId').as('systemName'),
      sql<number | null>`quantity * ore.volume`.as('volume'),
      sql<number | null>`quantity * prices.price`.as('value'),
    ]);

type MinedRow = InferResult<ReturnType<typeof minedRows>>[number];

export function miningPages(db: Db, filter: MiningFilter, take: PageTaker<MinedRow>) {
  const rows = db.selectFrom(minedRows(db, filter).as('mined')).selectAll();
  return eachPageByKey(rows, ['ownerId', 'day', 'systemId', 'typeId'], take);
}
