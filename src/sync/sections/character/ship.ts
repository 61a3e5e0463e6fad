import { z } from 'zod';
import { givenName } from '@/api/givenName';
import { id } from '@/api/replyBody';
import { replaceRows } from '@/db/bulk';
import { mention } from '@/db/names/mentions';
import { singleOrNone } from '../../replyShapes';
import { sectionOf } from '../../section';

const flownShip = z
  .object({ ship_item_id: id, ship_type_id: id, ship_name: givenName })
  .transform((row) => ({
    itemId: row.ship_item_id,
    typeId: row.ship_type_id,
    name: row.ship_name,
  }));

export const ship = sectionOf({
  id: 'ship',
  label: 'sync.sections.ship',
  tier: 'details',
  routes: {
    character: {
      path: '/characters/{character_id}/ship',
      scope: 'esi-location.read_ship_type.v1',
      cacheSeconds: 5,
    },
  },
  // A pilot who is controlling a structure flies nothing.
  reply: singleOrNone(flownShip),
  async store(tx, row, { owner }) {
    await replaceRows(tx, 'flownShips', { characterId: owner.id }, row ? [row] : []);
    await mention(tx, { types: [row?.typeId] });
  },
});
