import { z } from 'zod';
import { statusRoute } from '@/api/esi';
import { id, readBody } from '@/api/replyBody';
import type { Route } from '@/api/route';
import { closeStaticRoutes, reopenStaticRoutes } from '@/db/gameData/staticRoutes';
import { LISTED_CATEGORIES, readTypeListing, saveTypeListing } from '@/db/gameData/typeListing';
import { listCharacterIds } from '@/db/roster';
import { HOUR } from '@/features/time';
import type { Job } from '../../job';
import { choreOf } from '../../section';
import { askStatic, lookUp } from './lookUp';
import { groups } from './typeLookups';

const CHECK_VERSION_EVERY = HOUR;

const categoryRoute: Route = { path: '/universe/categories/{category_id}' };
const category = z.object({ groups: z.array(id) });
const status = z.object({ server_version: z.string() });

async function listShipsAndSkills(job: Job) {
  const wanted: { id: number }[] = [];
  for (const categoryId of LISTED_CATEGORIES) {
    const reply = await askStatic(job, categoryRoute, { params: { category_id: categoryId } });
    // The game will always have ships and skills, so it is the static routes that have gone.
    if (!reply) return job.write(closeStaticRoutes);
    wanted.push(...readBody(category, reply.text).groups.map((groupId) => ({ id: groupId })));
  }
  await lookUp(job, groups, wanted);
}

/** Finds the ships and skills that the device lacks, once for each version of the game. */
export const typeListing = choreOf({
  id: 'typeListing',
  label: 'sync.sections.typeListing',
  tier: 'idle',
  calls: [statusRoute, categoryRoute, groups.route],
  watches: ['owners'],
  async run(job) {
    if ((await listCharacterIds(job.db)).length === 0) return;
    const version = readBody(status, (await job.ask(statusRoute)).text).server_version;
    const listed = await readTypeListing(job.db);
    if (listed?.serverVersion !== version) {
      if (listed) await job.write(reopenStaticRoutes);
      await listShipsAndSkills(job);
      await job.write((tx) => saveTypeListing(tx, version, job.now()));
    }
    return CHECK_VERSION_EVERY;
  },
});
