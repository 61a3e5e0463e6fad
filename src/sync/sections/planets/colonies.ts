import { z } from 'zod';
import { id, time } from '@/api/replyBody';
import { pathOf, type Route } from '@/api/route';
import { listPlanetIds, storeColonies } from '@/db/planets/store';
import { releasePages } from '@/db/sync/heldPages';
import { pull, pullEach, resourceOf } from '../../pull';
import { list } from '../../replyShapes';
import type { Section } from '../../section';
import { layout, layoutRoute } from './layout';

const listRoute: Route = { ...layoutRoute, path: '/characters/{character_id}/planets' };

const colony = z
  .object({
    planet_id: id,
    planet_type: z.string(),
    solar_system_id: id,
    upgrade_level: z.number(),
    num_pins: z.number(),
    last_update: time,
  })
  .transform((row) => ({
    planetId: row.planet_id,
    planetType: row.planet_type,
    systemId: row.solar_system_id,
    upgradeLevel: row.upgrade_level,
    pinCount: row.num_pins,
    tendedAt: row.last_update,
  }));

const colonyList = resourceOf({
  routes: { character: listRoute },
  reply: list(colony, ({ planetId }) => planetId),
  async store(tx, listed, { owner }) {
    const abandonedIds = await storeColonies(tx, owner.id, listed);
    for (const planetId of abandonedIds) {
      const path = pathOf(layoutRoute, { character_id: owner.id, planet_id: planetId });
      await releasePages(tx, { ownerId: owner.id, path });
    }
  },
});

export const colonies: Section = {
  id: 'colonies',
  label: 'planets.sections.colonies',
  tier: 'deadlines',
  ownerKinds: ['character'],
  calls: [listRoute, layoutRoute],
  async run(job) {
    const listed = await pull(job, colonyList);
    const planetIds = await listPlanetIds(job.db, job.owner.id);
    const planets = planetIds.map((planetId) => ({ planet_id: planetId }));
    return [listed, ...(await pullEach(job, layout, planets))];
  },
};
