import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { id } from '@/api/replyBody';
import { readGroups, storeTypes } from '@/db/gameData/storeTypes';
import { storeGroups } from '@/db/gameData/typeListing';
import { holdTypeReplies } from '@/db/gameData/typeReplies';
import { lookUp, lookupOf } from './lookUp';

export const groups = lookupOf({
  kind: 'group',
  route: { path: '/universe/groups/{group_id}' },
  schema: z
    .object({ name: z.string().trim(), category_id: id, types: z.array(id) })
    .transform((group) => ({
      name: group.name,
      categoryId: group.category_id,
      typeIds: group.types,
    })),
  store: storeGroups,
});

export const types = lookupOf({
  kind: 'type',
  route: { path: '/universe/types/{type_id}' },
  schema: z
    .object({
      name: z.string(),
      group_id: id,
      published: z.boolean(),
      volume: z.number().optional(),
      dogma_attributes: z.array(z.object({ attribute_id: id, value: z.number() })).default([]),
    })
    .transform((type) => ({
      name: type.name,
      groupId: type.group_id,
      isPublished: type.published,
      volume: type.volume,
      dogma: new Map(type.dogma_attributes.map((each) => [each.attribute_id, each.value])),
    })),
  async prepare(found, job) {
    const groupIds = uniq(found.map(({ groupId }) => groupId));
    const known = await readGroups(job.db, groupIds);
    const unknown = groupIds.filter((each) => !known[each]).map((each) => ({ id: each }));
    await lookUp(job, groups, unknown);
  },
  store: storeTypes,
  hold: holdTypeReplies,
});
