import { skillPointsAt } from '@/features/training/skillPoints';
import { requirementsOf, skillWithId } from './catalogue';

/** Trained levels by skill id. */
export type Sheet = Map<number, number>;

export interface Step {
  skillId: number;
  level: number;
}

export const pointsAt = ({ skillId, level }: Step) =>
  skillPointsAt(skillWithId(skillId).rank, level);

export const pointsBefore = (step: Step) => pointsAt({ ...step, level: step.level - 1 });

export const pointsOf = (step: Step) => pointsAt(step) - pointsBefore(step);

/** Raises a skill on the sheet, prerequisites first. Returns the levels that this took. */
export function train(sheet: Sheet, { skillId, level }: Step): Step[] {
  const held = sheet.get(skillId) ?? 0;
  if (held >= level) return [];
  const steps = requirementsOf(skillId).flatMap((required) => train(sheet, required));
  for (let next = held + 1; next <= level; next++) steps.push({ skillId, level: next });
  sheet.set(skillId, level);
  return steps;
}
