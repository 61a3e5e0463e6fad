import { keyBy } from 'es-toolkit';
import { upsertRows } from '@/db/bulk';
import { listStatuses } from '@/db/sync/sectionStatuses';
import { readWealth } from '@/db/wealth';
import { NOBODY } from '@/features/owners';
import { gameDay } from '@/features/time';
import { isCurrent } from '@/features/wealth/history';
import { WEALTH_SECTION_IDS } from '@/features/wealth/wealth';
import { choreOf } from '../../section';

const SOURCE_IDS = ['prices', ...WEALTH_SECTION_IDS];

/** Keeps today's snapshot of each owner whose wallet, assets and prices are all in and current. */
export const wealthHistory = choreOf({
  id: 'wealthHistory',
  label: 'stats.wealth.history',
  tier: 'lookups',
  calls: [],
  watches: ['inventories'],
  follows: SOURCE_IDS,
  run: (job) =>
    job.write(async (tx) => {
      const statuses = await listStatuses(tx, { sectionIds: SOURCE_IDS });
      const statusOf = keyBy(statuses, (each) => `${each.ownerId} ${each.sectionId}`);
      const isIn = (ownerId: number, sectionId: string) =>
        isCurrent(statusOf[`${ownerId} ${sectionId}`], job.now());
      if (!isIn(NOBODY, 'prices')) return;

      const day = gameDay(job.now());
      const snapshots = (await readWealth(tx))
        .filter(({ isWhole, isPriced }) => isWhole && isPriced)
        .filter(({ ownerId }) => WEALTH_SECTION_IDS.every((id) => isIn(ownerId, id)))
        .map(({ ownerId, wallet, assets }) => ({ ownerId, day, wallet, assets }));
      await upsertRows(tx, 'wealthSnapshots', ['ownerId', 'day'], snapshots);
    }),
});
