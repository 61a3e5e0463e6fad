import { z } from 'zod';
import { id, rowsOf } from '@/api/replyBody';
import { replaceRows } from '@/db/bulk';
import { mention } from '@/db/names/mentions';
import { single } from '../../replyShapes';
import { sectionOf } from '../../section';

const skill = z
  .object({
    skill_id: id,
    trained_skill_level: z.number(),
    active_skill_level: z.number(),
    skillpoints_in_skill: z.number(),
  })
  .transform((row) => ({
    skillId: row.skill_id,
    trainedLevel: row.trained_skill_level,
    activeLevel: row.active_skill_level,
    sp: row.skillpoints_in_skill,
  }));

export const skills = sectionOf({
  id: 'skills',
  label: 'sync.sections.skills',
  tier: 'roster',
  routes: {
    character: {
      path: '/characters/{character_id}/skills',
      scope: 'esi-skills.read_skills.v1',
      cacheSeconds: 60,
    },
  },
  reply: single(
    z.object({
      skills: rowsOf(skill),
      total_sp: z.number(),
      unallocated_sp: z.number().default(0),
    }),
    (sheet) => sheet.skills.skippedRows
  ),
  async store(tx, sheet, { owner }) {
    const character = { characterId: owner.id };
    const totals = { totalSp: sheet.total_sp, unallocatedSp: sheet.unallocated_sp };
    await replaceRows(tx, 'skillTotals', character, [totals]);
    await replaceRows(tx, 'skillLevels', character, sheet.skills.rows);
    await mention(tx, { types: sheet.skills.rows.map(({ skillId }) => skillId) });
  },
});
