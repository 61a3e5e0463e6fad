import { z } from 'zod';
import { Failure, Postponed, unless } from '@/api/failures';
import { id, readBody } from '@/api/replyBody';
import type { Route } from '@/api/route';
import {
  countRefusals,
  nextWantedStructure,
  settleStructure,
  type WantedStructure,
} from '@/db/names/wantedStructures';
import { DAY, MINUTE } from '@/features/time';
import type { Job } from '../../job';
import { choreOf } from '../../section';

// Players have goods in many structures that are closed to them, and each refusal is an error.
const REFUSALS_A_MINUTE = 10;
const ASK_AGAIN_AFTER = 3 * DAY;

const route: Route = {
  path: '/universe/structures/{structure_id}',
  scope: 'esi-universe.read_structures.v1',
  cacheSeconds: 3600,
};

const structure = z.object({ name: z.string(), solar_system_id: id });

/** Resolves to null when the structure is closed to this character. */
async function askName(job: Job, { structureId, characterId }: WantedStructure) {
  const reply = await unless(
    ['forbidden', 'notFound', 'rejected', 'missingScope'],
    job.ask(route, { params: { structure_id: structureId }, characterId })
  );
  const found = reply && readBody(structure, reply.text);
  return found && { id: structureId, name: found.name, systemId: found.solar_system_id };
}

export const structures = choreOf({
  id: 'structures',
  label: 'sync.sections.structures',
  tier: 'idle',
  calls: [route],
  watches: ['wantedStructures', 'characters'],
  async run(job) {
    const now = job.now();
    const since = now - ASK_AGAIN_AFTER;
    const wanted = await nextWantedStructure(job.db, since, now + DAY);
    if (!wanted) return;
    const refusals = await countRefusals(job.db, now - MINUTE, now);
    if (refusals >= REFUSALS_A_MINUTE) throw new Postponed(now + MINUTE);

    const place = await askName(job, wanted).catch(async (error: unknown) => {
      // Due again at once, but behind all the others, which must not wait on it.
      if (error instanceof Failure)
        await job.write((tx) => settleStructure(tx, wanted, null, since));
      throw error;
    });
    await job.write((tx) => settleStructure(tx, wanted, place, job.now()));
  },
});
