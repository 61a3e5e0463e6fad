import { z } from 'zod';
import { id, maybe } from '@/api/replyBody';
import { replaceRows } from '@/db/bulk';
import { mention } from '@/db/names/mentions';
import { single } from '../../replyShapes';
import { sectionOf } from '../../section';

const whereabouts = z
  .object({ solar_system_id: id, station_id: maybe(id), structure_id: maybe(id) })
  .transform((row) => ({
    systemId: row.solar_system_id,
    placeId: row.station_id ?? row.structure_id ?? row.solar_system_id,
  }));

export const location = sectionOf({
  id: 'location',
  label: 'sync.sections.location',
  tier: 'details',
  routes: {
    character: {
      path: '/characters/{character_id}/location',
      scope: 'esi-location.read_location.v1',
      cacheSeconds: 5,
    },
  },
  reply: single(whereabouts),
  async store(tx, row, { owner }) {
    await replaceRows(tx, 'locations', { characterId: owner.id }, [row]);
    await mention(tx, { places: [row.systemId, row.placeId] }, owner.id);
  },
});
