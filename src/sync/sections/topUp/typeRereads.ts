import { Postponed } from '@/api/failures';
import { readTypeListing } from '@/db/gameData/typeListing';
import { listTypesToReread } from '@/db/gameData/typeReplies';
import { isOver } from '@/features/sync/sectionStatus';
import { MINUTE } from '@/features/time';
import { choreOf } from '../../section';
import { lookUp, SLICE } from './lookUp';
import { groups, types } from './typeLookups';

const QUIET_AFTER_LISTING = MINUTE;
const REST_BETWEEN_SLICES = 10 * MINUTE;

/** Hulls and skills change, so each is read again monthly, a slice with each sync. */
export const typeRereads = choreOf({
  id: 'typeRereads',
  label: 'sync.sections.typeRereads',
  tier: 'idle',
  calls: [types.route, groups.route],
  watches: ['typeListing'],
  async run(job) {
    const listing = await readTypeListing(job.db);
    if (!listing) return;
    const quiet = { from: listing.listedAt, until: listing.listedAt + QUIET_AFTER_LISTING };
    if (!isOver(quiet, job.now())) throw new Postponed(quiet.until);
    await lookUp(job, types, await listTypesToReread(job.db, job.now(), SLICE));
    return REST_BETWEEN_SLICES;
  },
});
