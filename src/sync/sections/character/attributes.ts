import { z } from 'zod';
import { maybe, time } from '@/api/replyBody';
import { replaceRows } from '@/db/bulk';
import { single } from '../../replyShapes';
import { sectionOf } from '../../section';

const sheet = z
  .object({
    charisma: z.number(),
    intelligence: z.number(),
    memory: z.number(),
    perception: z.number(),
    willpower: z.number(),
    bonus_remaps: z.number().default(0),
    accrued_remap_cooldown_date: maybe(time),
  })
  .transform(({ bonus_remaps, accrued_remap_cooldown_date, ...points }) => ({
    ...points,
    bonusRemaps: bonus_remaps,
    nextRemapAt: accrued_remap_cooldown_date,
  }));

export const attributes = sectionOf({
  id: 'attributes',
  label: 'sync.sections.attributes',
  tier: 'details',
  routes: {
    character: {
      path: '/characters/{character_id}/attributes',
      scope: 'esi-skills.read_skills.v1',
      cacheSeconds: 120,
    },
  },
  reply: single(sheet),
  store: (tx, row, { owner }) => replaceRows(tx, 'attributes', { characterId: owner.id }, [row]),
});
