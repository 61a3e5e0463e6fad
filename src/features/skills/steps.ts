import { range, uniq } from 'es-toolkit';
import type { SkillCatalogue, SkillLevel } from './catalogue';

/** Single levels in an order that the game would train: each once, after all that it needs. */
export type Steps = readonly SkillLevel[];

export const stepKey = ({ skillId, level }: SkillLevel) => `${skillId}/${level}`;

export const isSameStep = (one: SkillLevel, other: SkillLevel) =>
  one.skillId === other.skillId && one.level === other.level;

/** One skill's own levels, from I up to this one. */
export function levelsUpTo({ skillId, level }: SkillLevel): SkillLevel[] {
  return range(1, level + 1).map((each) => ({ skillId, level: each }));
}

/** The steps that reach these levels from nothing, keeping their order where the game allows. */
export function stepsFor(wanted: readonly SkillLevel[], catalogue: SkillCatalogue): SkillLevel[] {
  const steps: SkillLevel[] = [];
  const reached = new Map<number, number>();

  function reach({ skillId, level }: SkillLevel) {
    if (!reached.has(skillId)) {
      // Marked first, so that a loop in the game's data ends.
      reached.set(skillId, 0);
      catalogue.get(skillId)?.requires.forEach(reach);
    }
    for (let next = (reached.get(skillId) ?? 0) + 1; next <= level; next++) {
      steps.push({ skillId, level: next });
      reached.set(skillId, next);
    }
  }

  wanted.forEach(reach);
  return steps;
}

export const skillIdsOf = (steps: Steps) => uniq(steps.map(({ skillId }) => skillId));

/** Each skill once, at the last level that the steps take it to. */
export function finalLevels(steps: Steps): SkillLevel[] {
  return [...new Map(steps.map((step) => [step.skillId, step])).values()];
}

export interface Requirement extends SkillLevel {
  depth: number;
}

/** Requirements with their prerequisites under them, each where it is needed the highest. */
export function requirementTree(
  direct: readonly SkillLevel[],
  catalogue: SkillCatalogue
): Requirement[] {
  const unlisted = new Set(finalLevels(stepsFor(direct, catalogue)).map(stepKey));
  for (const required of direct) unlisted.delete(stepKey(required));

  function branch(required: SkillLevel, depth: number): Requirement[] {
    const below = (catalogue.get(required.skillId)?.requires ?? []).flatMap((each) =>
      unlisted.delete(stepKey(each)) ? branch(each, depth + 1) : []
    );
    return [{ ...required, depth }, ...below];
  }

  return direct.flatMap((each) => branch(each, 0));
}
