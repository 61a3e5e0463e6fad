import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import { id, maybe, time } from '@/api/replyBody';
import { mention } from '@/db/names/mentions';
import { replaceQueue } from '@/db/training';
import { list } from '../../replyShapes';
import { sectionOf } from '../../section';

const entry = z
  .object({
    queue_position: z.number(),
    skill_id: id,
    finished_level: z.number(),
    start_date: maybe(time),
    finish_date: maybe(time),
    level_start_sp: maybe(z.number()),
    level_end_sp: maybe(z.number()),
    training_start_sp: maybe(z.number()),
  })
  .transform((row) => ({
    position: row.queue_position,
    skillId: row.skill_id,
    level: row.finished_level,
    startsAt: row.start_date,
    endsAt: row.finish_date,
    levelStartSp: row.level_start_sp,
    levelEndSp: row.level_end_sp,
    trainingStartSp: row.training_start_sp,
  }));

export const queue = sectionOf({
  id: 'queue',
  label: 'sync.sections.queue',
  tier: 'roster',
  routes: {
    character: {
      path: '/characters/{character_id}/skillqueue',
      scope: 'esi-skills.read_skillqueue.v1',
      cacheSeconds: 60,
    },
  },
  reply: list(entry, ({ position }) => position),
  async store(tx, entries, job) {
    await replaceQueue(tx, job.owner.id, sortBy(entries, ['position']), job.now());
    await mention(tx, { types: entries.map(({ skillId }) => skillId) });
  },
});
