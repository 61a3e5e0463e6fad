import { sumBy } from 'es-toolkit';
import { idOf } from '~/dev/standIn/world/generate/catalogue';
import { pointsAt, train, type Sheet } from '~/dev/standIn/world/generate/skillSheet';
import type { Skills } from '~/dev/standIn/world/types';

/** A pilot's skills from levels by name, with their prerequisites. */
export function trainedIn(levels: Record<string, number>): Skills {
  const sheet: Sheet = new Map();
  for (const [name, level] of Object.entries(levels)) train(sheet, { skillId: idOf(name), level });
  const skills = Array.from(sheet, ([skillId, level]) => ({
    skill_id: skillId,
    trained_skill_level: level,
    active_skill_level: level,
    skillpoints_in_skill: pointsAt({ skillId, level }),
  }));
  return { skills, total_sp: sumBy(skills, (skill) => skill.skillpoints_in_skill) };
}
