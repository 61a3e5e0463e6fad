import { partition, sumBy } from 'es-toolkit';
import type { SkillCatalogue, SkillLevel } from '../skills/catalogue';
import { isTrained, stepEffort, type Effort } from '../skills/effort';
import { queueMarkOf, type QueueMark } from '../skills/readiness';
import type { Steps } from '../skills/steps';
import type { Trainee } from '../skills/trainee';

export interface ScheduledStep extends SkillLevel, Effort {
  isTrained: boolean;
  queueMark: QueueMark | null;
  /** From the start of the plan to the end of this step. */
  doneAfter: number;
}

export interface Schedule extends Effort {
  toTrain: ScheduledStep[];
  trained: ScheduledStep[];
}

/** A plan as one character would train it. */
export function scheduleOf(steps: Steps, trainee: Trainee, catalogue: SkillCatalogue): Schedule {
  let time = 0;
  const scheduled = steps.map((step): ScheduledStep => {
    const effort = stepEffort(step, trainee, catalogue);
    time += effort.time;
    return {
      ...step,
      ...effort,
      isTrained: isTrained(step, trainee),
      queueMark: queueMarkOf(step, trainee),
      doneAfter: time,
    };
  });
  const [trained, toTrain] = partition(scheduled, (step) => step.isTrained);
  return { toTrain, trained, time, sp: sumBy(toTrain, ({ sp }) => sp) };
}
