import { Failure } from '@/api/failures';
import { listCursors, moveCursors } from '@/db/killmails/backfill';
import { linkKillmails } from '@/db/killmails/links';
import { afterPage, KILLBOARD_SECTION_ID, nextPage } from '@/features/killmails/backfill';
import type { Job } from '../../job';
import { choreOf } from '../../section';

async function listPage(job: Job, characterId: number, page: number) {
  try {
    return await job.killboard.listPage(characterId, page);
  } catch (error) {
    if (error instanceof Failure) {
      const failedAt = job.now();
      await job.write((tx) => moveCursors(tx, [characterId], (at) => ({ ...at, failedAt })));
    }
    throw error;
  }
}

/** Reads one page a run. It belongs to nobody, so its failure is no character's sync error. */
export const killboard = choreOf({
  id: KILLBOARD_SECTION_ID,
  label: 'killmails.sections.killboard',
  tier: 'idle',
  calls: [],
  watches: ['killboardCursors'],
  async run(job) {
    if (!job.settings().usesKillboard) return;
    const due = nextPage(await listCursors(job.db, null), job.now());
    if (!due) return;

    const { characterId, page } = due;
    const listings = await listPage(job, characterId, page);
    const ids = listings.map(({ id }) => id);
    await job.write(async (tx) => {
      const moved = await moveCursors(tx, [characterId], (at) =>
        afterPage(at, page, ids, job.now())
      );
      // None moves when the character was removed meanwhile.
      if (moved > 0) await linkKillmails(tx, characterId, listings);
    });
  },
});
