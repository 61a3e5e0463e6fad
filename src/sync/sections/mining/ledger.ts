import { z } from 'zod';
import { id } from '@/api/replyBody';
import { storeMining } from '@/db/mining';
import { ledger } from '../../replyShapes';
import { sectionOf } from '../../section';

const entry = z
  .object({ date: z.iso.date(), solar_system_id: id, type_id: id, quantity: z.number() })
  .transform((row) => ({
    day: row.date,
    systemId: row.solar_system_id,
    typeId: row.type_id,
    quantity: row.quantity,
  }));

export const mining = sectionOf({
  id: 'mining',
  label: 'mining.section',
  tier: 'bulk',
  routes: {
    character: {
      path: '/characters/{character_id}/mining',
      scope: 'esi-industry.read_character_mining.v1',
      cacheSeconds: 600,
    },
  },
  reply: ledger(entry, ({ day, systemId, typeId }) => `${day} ${systemId} ${typeId}`),
  store(tx, entries, { owner }) {
    const rows = entries.map((each) => ({ ...each, characterId: owner.id }));
    return storeMining(tx, rows);
  },
});
