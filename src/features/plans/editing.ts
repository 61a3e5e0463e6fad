import { partition } from 'es-toolkit';
import type { SkillCatalogue, SkillLevel } from '../skills/catalogue';
import { isSameStep, stepKey, stepsFor, type Steps } from '../skills/steps';

export const holdsStep = (steps: Steps, step: SkillLevel) =>
  steps.some((each) => isSameStep(each, step));

/** Appends the levels, each after whichever lower levels and prerequisites the plan lacks. */
export function addLevels(
  steps: Steps,
  wanted: readonly SkillLevel[],
  catalogue: SkillCatalogue
): Steps {
  return stepsFor([...steps, ...wanted], catalogue);
}

/** The steps that cannot be trained without this one, directly or through others. */
export function dependantsOf(steps: Steps, step: SkillLevel, catalogue: SkillCatalogue): Steps {
  const lowestLost = new Map([[step.skillId, step.level]]);
  const isLost = ({ skillId, level }: SkillLevel) => level >= (lowestLost.get(skillId) ?? Infinity);
  for (const { skillId } of steps) {
    if (catalogue.get(skillId)?.requires.some(isLost)) lowestLost.set(skillId, 1);
  }
  return steps.filter((each) => isLost(each) && !isSameStep(each, step));
}

function splitOff(steps: Steps, chosen: Steps) {
  const keys = new Set(chosen.map(stepKey));
  return partition(steps, (step) => keys.has(stepKey(step)));
}

export function removeStep(steps: Steps, step: SkillLevel, catalogue: SkillCatalogue): Steps {
  const [, kept] = splitOff(steps, [step, ...dependantsOf(steps, step, catalogue)]);
  return kept;
}

export interface Move {
  step: SkillLevel;
  /** The furthest step that it overtakes, on the way up or down. */
  past: SkillLevel;
}

/** A step that moves up takes its prerequisites along, and one that moves down its dependants. */
export function moveStep(steps: Steps, { step, past }: Move, catalogue: SkillCatalogue): Steps {
  const from = steps.findIndex((each) => isSameStep(each, step));
  const to = steps.findIndex((each) => isSameStep(each, past));
  if (from < 0 || to < 0) return steps;

  const isUpward = to < from;
  const [start, end] = isUpward ? [to, from + 1] : [from, to + 1];
  const [moved, overtaken] = splitOff(
    steps.slice(start, end),
    isUpward ? stepsFor([step], catalogue) : [step, ...dependantsOf(steps, step, catalogue)]
  );
  const between = isUpward ? [...moved, ...overtaken] : [...overtaken, ...moved];
  return [...steps.slice(0, start), ...between, ...steps.slice(end)];
}

/** Where a move would put a step before something that it needs, those two. */
export function obstacleTo({ step, past }: Move, catalogue: SkillCatalogue) {
  if (isSameStep(step, past)) return undefined;
  return [
    { dependant: step, prerequisite: past },
    { dependant: past, prerequisite: step },
  ].find(({ dependant, prerequisite }) =>
    holdsStep(stepsFor([dependant], catalogue), prerequisite)
  );
}
