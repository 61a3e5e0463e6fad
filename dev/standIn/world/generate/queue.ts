import { sortBy, sumBy } from 'es-toolkit';
import { MINUTE, SECOND } from '@/features/time';
import { esiTime } from '../esiTime';
import type { Attributes, QueueEntry } from '../types';
import { requirementsOf, skillWithId } from './catalogue';
import type { Context } from './context';
import type { Profile } from './profile';
import { nth } from './random';
import { levelCap, syllabusOf } from './skills';
import { pointsAt, pointsBefore, pointsOf, train, type Sheet, type Step } from './skillSheet';

const MAX_ENTRIES = 150;

function trainingTime({ isAlpha }: Profile, attributes: Attributes, step: Step) {
  const { primaryAttribute, secondaryAttribute } = skillWithId(step.skillId);
  const perMinute = attributes[primaryAttribute] + attributes[secondaryAttribute] / 2;
  const time = (pointsOf(step) / perMinute) * MINUTE * (isAlpha ? 2 : 1);
  return Math.ceil(time / SECOND) * SECOND;
}

/** The levels that the pilot would train next, for as long as the career has any. */
function* nextSteps({ random }: Context, profile: Profile, sheet: Sheet): Generator<Step> {
  const planned = new Map(sheet);
  const syllabus = syllabusOf(profile);
  const isUsable = (step: Step) => step.level <= levelCap(profile, step.skillId);
  const isMet = (step: Step) => isUsable(step) && step.level <= (planned.get(step.skillId) ?? 0);
  for (;;) {
    const open = syllabus
      .map((skillId) => ({ skillId, level: (planned.get(skillId) ?? 0) + 1 }))
      .filter((step) => isUsable(step) && requirementsOf(step.skillId).every(isMet));
    if (open.length === 0) return;
    yield* train(planned, nth(sortBy([random.pick(open), random.pick(open)], [pointsOf]), 0));
  }
}

/**
 * Lays a queue out backwards from its end. Levels that finished before the last log-in go on the
 * sheet; later ones stay in the queue alone, as they do in the game.
 */
export function generateQueue(
  context: Context,
  profile: Profile,
  attributes: Attributes,
  sheet: Sheet
): QueueEntry[] {
  if (!profile.training) return [];
  const { endsIn, unapplied = 0, isPaused } = profile.training;

  const steps: (Step & { time: number })[] = [];
  const timeFrom = (index: number) => sumBy(steps.slice(index), (step) => step.time);
  for (const step of nextSteps(context, profile, sheet)) {
    steps.push({ ...step, time: trainingTime(profile, attributes, step) });
    if (timeFrom(unapplied) > Math.max(endsIn, 0) || steps.length === MAX_ENTRIES) break;
  }

  const end = context.now + Math.min(endsIn, timeFrom(unapplied));
  const timed = steps.map((step, index) => ({ ...step, finish: end - timeFrom(index + 1) }));
  const finished = timed.filter((step) => step.finish <= context.now);
  for (const step of timed.splice(0, finished.length - unapplied)) train(sheet, step);
  // A queued skill has been injected, so it is listed even at level 0.
  for (const { skillId } of timed) sheet.set(skillId, sheet.get(skillId) ?? 0);

  return timed.map((step, position) => ({
    queue_position: position,
    skill_id: step.skillId,
    finished_level: step.level,
    level_start_sp: pointsBefore(step),
    level_end_sp: pointsAt(step),
    training_start_sp: pointsBefore(step),
    ...(!isPaused && {
      start_date: esiTime(step.finish - step.time),
      finish_date: esiTime(step.finish),
    }),
  }));
}
