import { z } from 'zod';
import { listRosterCorporationIds } from '@/db/affiliations';
import { upsertRows } from '@/db/bulk';
import { pullEach, resourceOf } from '../../pull';
import { singleOrNone } from '../../replyShapes';
import { choreOf } from '../../section';

const profile = resourceOf({
  routes: { nobody: { path: '/corporations/{corporation_id}', cacheSeconds: 3600 } },
  reply: singleOrNone(z.object({ name: z.string(), ticker: z.string(), member_count: z.number() })),
  async store(tx, found, _job, params) {
    if (!found) return;
    const id = Number(params.corporation_id);
    const { name, ticker, member_count: memberCount } = found;
    await upsertRows(tx, 'corporationProfiles', ['id'], [{ id, name, ticker, memberCount }]);
    await tx
      .updateTable('owners')
      .set({ name })
      .where('id', '=', id)
      .where('name', '!=', name)
      .execute();
  },
});

export const corporationProfiles = choreOf({
  id: 'corporationProfiles',
  label: 'sync.sections.corporationProfiles',
  tier: 'deadlines',
  calls: Object.values(profile.routes),
  watches: ['affiliations'],
  async run(job) {
    const ids = await listRosterCorporationIds(job.db);
    await pullEach(
      job,
      profile,
      ids.map((id) => ({ corporation_id: id }))
    );
  },
});
