import { z } from 'zod';
import { Postponed, unless } from '@/api/failures';
import { id, readBody } from '@/api/replyBody';
import type { Route } from '@/api/route';
import { countRefusals, nextWantedStructure, settleStructure } from '@/db/names/wantedStructures';
import { DAY, MINUTE } from '@/features/time';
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

export const structures = choreOf({
  id: 'structures',
  label: 'sync.sections.structures',
  tier: 'idle',
  calls: [route],
  watches: ['wantedStructures', 'characters'],
  async run(job) {
    const now = job.now();
    const wanted = await nextWantedStructure(job.db, now - ASK_AGAIN_AFTER);
    if (!wanted) return;
    const refusals = await countRefusals(job.db, now - MINUTE, now);
    if (refusals >= REFUSALS_A_MINUTE) throw new Postponed(now + MINUTE);

    const { structureId, characterId } = wanted;
    const reply = await unless(
      ['forbidden', 'notFound', 'rejected', 'missingScope'],
      job.ask(route, { params: { structure_id: structureId }, characterId })
    );
    const found = reply && readBody(structure, reply.text);
    const place = found && { id: structureId, name: found.name, systemId: found.solar_system_id };
    await job.write((tx) => settleStructure(tx, wanted, place, job.now()));
  },
});
