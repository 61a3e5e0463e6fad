import { z } from 'zod';
import { id, maybe } from '@/api/replyBody';
import type { Route } from '@/api/route';
import { listAffiliationChecks, settleAffiliations } from '@/db/affiliations';
import { isOver } from '@/features/sync/sectionStatus';
import { HOUR } from '@/features/time';
import { askInHalves } from '../../askInHalves';
import { choreOf } from '../../section';

const route: Route = { path: '/characters/affiliation', method: 'POST', cacheSeconds: 3600 };

const row = z
  .object({ character_id: id, corporation_id: id, alliance_id: maybe(id) })
  .transform((found) => ({
    characterId: found.character_id,
    corporationId: found.corporation_id,
    allianceId: found.alliance_id,
  }));

/** One request tells the corporation of the whole roster. */
export const affiliation = choreOf({
  id: 'affiliation',
  label: 'sync.sections.affiliation',
  tier: 'deadlines',
  calls: [route],
  watches: ['owners'],
  async run(job) {
    const due = (await listAffiliationChecks(job.db)).filter(
      ({ checkedAt: from }) => from === null || isOver({ from, until: from + HOUR }, job.now())
    );
    await askInHalves(
      job,
      { route, row, store: (tx, asked, rows) => settleAffiliations(tx, asked, rows, job.now()) },
      due.map((character) => character.id)
    );
  },
});
