import { z } from 'zod';
import { id } from '@/api/replyBody';
import { insertRows } from '@/db/bulk';
import { listUnnamedPlanets, listUnnamedSchematics } from '@/db/planets/unnamed';
import { choreOf } from '../../section';
import { lookUp, lookupOf, SLICE } from '../topUp/lookUp';

const planets = lookupOf({
  kind: 'planet',
  route: { path: '/universe/planets/{planet_id}' },
  schema: z
    .object({ name: z.string(), system_id: id })
    .transform((row) => ({ name: row.name, systemId: row.system_id })),
  store: (tx, found) => insertRows(tx, 'places', found),
});

const schematics = lookupOf({
  kind: 'schematic',
  route: { path: '/universe/schematics/{schematic_id}', cacheSeconds: 3600 },
  schema: z
    .object({ schematic_name: z.string(), cycle_time: z.number() })
    .transform((row) => ({ name: row.schematic_name, cycleSeconds: row.cycle_time })),
  store: (tx, found) => insertRows(tx, 'schematics', found),
});

/** Names each colonised planet, and any product that is newer than the bundled data, once. */
export const planetNames = choreOf({
  id: 'planetNames',
  label: 'planets.sections.names',
  tier: 'lookups',
  calls: [planets.route, schematics.route],
  watches: ['colonies', 'factories', 'places', 'staticMisses', 'staticRoutes'],
  async run(job) {
    await lookUp(job, planets, await listUnnamedPlanets(job.db, SLICE));
    await lookUp(job, schematics, await listUnnamedSchematics(job.db, SLICE));
  },
});
