import { z } from 'zod';
import { id } from '@/api/replyBody';
import type { Route } from '@/api/route';
import { listWantedNames, settleNames } from '@/db/names/wantedNames';
import { askInHalves, MOST_IDS_IN_A_LOOKUP } from '../../askInHalves';
import { choreOf } from '../../section';

const route: Route = { path: '/universe/names', method: 'POST' };

const row = z
  .object({ id, name: z.string(), category: z.string() })
  .transform(({ category, ...named }) => ({ ...named, kind: category }));

export const names = choreOf({
  id: 'names',
  label: 'sync.sections.names',
  tier: 'lookups',
  calls: [route],
  watches: ['wantedNames'],
  async run(job) {
    const ids = await listWantedNames(job.db, MOST_IDS_IN_A_LOOKUP);
    await askInHalves(job, { route, row, store: settleNames }, ids);
  },
});
