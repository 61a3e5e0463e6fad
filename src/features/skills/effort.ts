import { clamp } from 'es-toolkit';
import { t } from '@/i18n';
import { formatCompactSp, formatIn, formatSpan } from '../format';
import { MINUTE } from '../time';
import { skillPointsAt } from '../training/skillPoints';
import type { SkillCatalogue, SkillLevel } from './catalogue';
import type { Steps } from './steps';
import { spPerMinute, trainedLevelOf, type Trainee } from './trainee';

/** What training takes. A figure that cannot be told yet is infinite, so it spoils any sum. */
export interface Effort {
  sp: number;
  time: number;
}

export const isTrained = ({ skillId, level }: SkillLevel, trainee: Trainee) =>
  trainedLevelOf(trainee, skillId) >= level;

/** For one level alone, less the points already put into it. */
export function stepEffort(step: SkillLevel, trainee: Trainee, catalogue: SkillCatalogue): Effort {
  if (isTrained(step, trainee)) return { sp: 0, time: 0 };
  const skill = catalogue.get(step.skillId);
  if (!skill) return { sp: Infinity, time: Infinity };

  const { skills, attributes, isAlpha } = trainee;
  const start = skillPointsAt(skill.rank, step.level - 1);
  const end = skillPointsAt(skill.rank, step.level);
  const sp = end - clamp(skills.get(skill.id)?.sp ?? 0, start, end);
  const time = attributes ? (sp * MINUTE) / spPerMinute(skill, attributes, isAlpha) : Infinity;
  return { sp, time };
}

export function effortFor(steps: Steps, trainee: Trainee, catalogue: SkillCatalogue): Effort {
  const total = { sp: 0, time: 0 };
  for (const step of steps) {
    const { sp, time } = stepEffort(step, trainee, catalogue);
    total.sp += sp;
    total.time += time;
  }
  return total;
}

/** The time, or the points where no rate is known. */
export function formatEffort({ sp, time }: Effort): string {
  if (Number.isFinite(time)) return formatSpan(time);
  return Number.isFinite(sp) ? formatCompactSp(sp) : t('common.noValue');
}

/** `in 4d 2h`, or the points where no rate is known. */
export function formatWait(effort: Effort): string {
  return Number.isFinite(effort.time) ? formatIn(effort.time) : formatEffort(effort);
}
