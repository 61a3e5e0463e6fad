import { z } from 'zod';
import { id, maybe } from '@/api/replyBody';
import { pull, resourceOf } from '../../pull';
import { list } from '../../replyShapes';
import type { Section } from '../../section';
import { discardHiddenInventories, stageInventory } from './staging';

// Far past any real stack, and small enough that no sum of them overflows.
const LARGEST_STACK = 1e12;

const listedItem = z
  .object({
    item_id: id,
    type_id: id,
    location_id: id,
    location_flag: z.string(),
    quantity: z.int().max(LARGEST_STACK),
    is_singleton: z.boolean(),
    is_blueprint_copy: maybe(z.boolean()),
  })
  .refine((row) => row.is_singleton || row.quantity >= 0)
  .transform((row) => ({
    itemId: row.item_id,
    typeId: row.type_id,
    locationId: row.location_id,
    flag: row.location_flag,
    quantity: row.quantity,
    isAssembled: row.is_singleton,
    isCopy: row.is_blueprint_copy ?? false,
  }));

const assetList = resourceOf({
  routes: {
    character: {
      path: '/characters/{character_id}/assets',
      scope: 'esi-assets.read_assets.v1',
      cacheSeconds: 3600,
    },
    corporation: {
      path: '/corporations/{corporation_id}/assets',
      scope: 'esi-assets.read_corporation_assets.v1',
      cacheSeconds: 3600,
    },
  },
  reply: list(listedItem, ({ itemId }) => itemId),
  stage: stageInventory,
});

export const assets: Section = {
  id: 'assets',
  label: 'assets.title',
  tier: 'bulk',
  after: ['ship', 'location'],
  ownerKinds: ['character', 'corporation'],
  calls: Object.values(assetList.routes),
  async run(job) {
    // First whatever a run that was cut off left behind, then the inventory that this one replaces.
    await discardHiddenInventories(job);
    const pulled = await pull(job, assetList);
    await discardHiddenInventories(job);
    return [pulled];
  },
};
