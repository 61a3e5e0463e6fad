import { z } from 'zod';
import { id, readBody } from '@/api/replyBody';
import type { Route } from '@/api/route';
import { upsertRows } from '@/db/bulk';
import { mention } from '@/db/names/mentions';
import { askStatic, lookupOf } from './lookUp';

export const constellationRoute: Route = { path: '/universe/constellations/{constellation_id}' };

const constellation = z.object({ region_id: id });

export const stations = lookupOf({
  kind: 'station',
  route: { path: '/universe/stations/{station_id}' },
  schema: z
    .object({ name: z.string(), system_id: id })
    .transform((row) => ({ name: row.name, systemId: row.system_id })),
  async store(tx, found) {
    await upsertRows(tx, 'places', ['id'], found);
    await mention(tx, { places: found.map(({ systemId }) => systemId) });
  },
});

export const systems = lookupOf({
  kind: 'system',
  route: { path: '/universe/systems/{system_id}' },
  schema: z.object({
    name: z.string(),
    security_status: z.number(),
    constellation_id: id,
    region_id: id.optional(),
  }),
  // Only its constellation tells a system's region.
  async prepare(found, job) {
    for (const system of found) {
      const params = { constellation_id: system.constellation_id };
      const reply = await askStatic(job, constellationRoute, { params });
      if (!reply) return;
      system.region_id = readBody(constellation, reply.text).region_id;
    }
  },
  store(tx, found) {
    const rows = found.map((system) => ({
      id: system.id,
      name: system.name,
      security: system.security_status,
      regionId: system.region_id ?? null,
    }));
    return upsertRows(tx, 'solarSystems', ['id'], rows);
  },
});
