import { sortBy } from 'es-toolkit';
import type { SkillCatalogue, SkillLevel } from './catalogue';
import { effortFor, isTrained, type Effort } from './effort';
import { isSameStep, type Steps } from './steps';
import type { RosterTrainee, Trainee } from './trainee';

export interface Readiness extends Effort {
  isReady: boolean;
  /** Some level is trained, but out of an Alpha's reach. */
  needsOmega: boolean;
  missing: Steps;
}

export function readinessFor(steps: Steps, trainee: Trainee, catalogue: SkillCatalogue): Readiness {
  const missing = steps.filter((step) => !isTrained(step, trainee));
  const isLocked = (step: SkillLevel) =>
    isTrained(step, trainee) && (trainee.skills.get(step.skillId)?.activeLevel ?? 0) < step.level;
  return {
    ...effortFor(missing, trainee, catalogue),
    isReady: missing.length === 0,
    needsOmega: steps.some(isLocked),
    missing,
  };
}

export interface RankedCharacter extends Readiness {
  characterId: number;
}

/** The ready first, then by time left. Ties keep the roster's order. */
export function rankRoster(
  steps: Steps,
  trainees: readonly RosterTrainee[],
  catalogue: SkillCatalogue
): RankedCharacter[] {
  const ranked = trainees.map((trainee) => ({
    characterId: trainee.characterId,
    ...readinessFor(steps, trainee, catalogue),
  }));
  return sortBy(ranked, [({ isReady }) => !isReady, 'time', 'needsOmega', 'sp']);
}

export type QueueMark = 'training' | 'queued';

export function queueMarkOf(step: SkillLevel, trainee: Trainee): QueueMark | null {
  if (isTrained(step, trainee)) return null;
  if (trainee.inTraining && isSameStep(step, trainee.inTraining)) return 'training';
  return (trainee.queuedLevels.get(step.skillId) ?? 0) >= step.level ? 'queued' : null;
}
