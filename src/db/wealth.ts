import { keyBy, orderBy, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { OwnerIds } from '@/features/owners';
import { DAY, gameDay } from '@/features/time';
import { RANGES, type Range, type Snapshot } from '@/features/wealth/history';
import type { OwnerWealth } from '@/features/wealth/wealth';
import { readAssetTotals } from './assets/totals';
import { ownedBy } from './owners';
import type { Db } from './tables';

/** Each owner whose wallet or assets have arrived, richest first. */
export async function readWealth(db: Db): Promise<OwnerWealth[]> {
  const assetTotals = await readAssetTotals(db);
  const wallets = await db
    .selectFrom('walletBalances')
    .select(({ fn }) => ['ownerId', fn.sum<number>('balance').as('balance')])
    .groupBy('ownerId')
    .execute();

  const walletOf = keyBy(wallets, ({ ownerId }) => ownerId);
  const assetsOf = keyBy(assetTotals, ({ ownerId }) => ownerId);
  const ownerIds = uniq([...wallets, ...assetTotals].map(({ ownerId }) => ownerId));
  const owners = ownerIds.map((ownerId) => {
    const wallet = walletOf[ownerId]?.balance ?? 0;
    const { value: assets = 0, isPriced = false } = assetsOf[ownerId] ?? {};
    const isWhole = ownerId in walletOf && (isPriced || assets > 0);
    return { ownerId, wallet, assets, total: wallet + assets, isWhole, isPriced };
  });
  return orderBy(owners, ['total', 'ownerId'], ['desc', 'asc']);
}

/** Each owner's last snapshot in every step of the range. */
export function listSnapshots(
  db: Db,
  { ownerIds, range, today }: { ownerIds: OwnerIds; range: Range; today: string }
): Promise<Snapshot[]> {
  const { days, step } = RANGES[range];
  const owners = db.selectFrom('owners').select('id').where(ownedBy('id', ownerIds));
  // Beside a lone max(), SQLite takes the other columns from the row that it picked.
  return db
    .selectFrom('wealthSnapshots')
    .select(({ fn }) => ['ownerId', fn.max('day').as('day')])
    .select(sql<number>`wallet + assets`.as('total'))
    .where('ownerId', 'in', owners)
    .where('day', '>=', gameDay(Date.parse(today) - days * DAY))
    .where('day', '<=', today)
    .groupBy(['ownerId', sql`cast((julianday(${today}) - julianday(day)) / ${step} as integer)`])
    .execute();
}

export async function hasSnapshotBefore(db: Db, day: string): Promise<boolean> {
  const found = await db
    .selectFrom('wealthSnapshots')
    .select('day')
    .where('day', '<', day)
    .limit(1)
    .execute();
  return found.length > 0;
}
