import { inRange, sumBy } from 'es-toolkit';
import { MINUTE, SECOND } from '@/features/time';
import { esiTime } from '../esiTime';
import type { Attributes, QueueEntry } from '../types';
import { requirementsOf, skillWithId } from './catalogue';
import type { Context } from './context';
import type { Profile } from './profile';
import { levelCap, syllabusOf } from './skills';
import { pointsAt, pointsBefore, pointsOf, train, type Sheet, type Step } from './skillSheet';

const MAX_ENTRIES = 150;

function trainingTime({ isAlpha }: Profile, attributes: Attributes, step: Step) {
  const { primaryAttribute, secondaryAttribute } = skillWithId(step.skillId);
  const perMinute = attributes[primaryAttribute] + attributes[secondaryAttribute] / 2;
  const time = (pointsOf(step) / perMinute) * MINUTE * (isAlpha ? 2 : 1);
  return Math.ceil(time / SECOND) * SECOND;
}

/** The levels that the pilot could start now. */
function openSteps(profile: Profile, syllabus: number[], sheet: Sheet): Step[] {
  const isUsable = (step: Step) => step.level <= levelCap(profile, step.skillId);
  const isMet = (step: Step) => isUsable(step) && step.level <= (sheet.get(step.skillId) ?? 0);
  return syllabus
    .map((skillId) => ({ skillId, level: (sheet.get(skillId) ?? 0) + 1 }))
    .filter((step) => isUsable(step) && requirementsOf(step.skillId).every(isMet));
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
  const planned = new Map(sheet);
  const syllabus = syllabusOf(profile);
  while (timeFrom(unapplied) <= Math.max(endsIn, 0) && steps.length < MAX_ENTRIES) {
    const choices = context.random
      .sample(openSteps(profile, syllabus, planned), 8)
      .map((step) => ({ ...step, time: trainingTime(profile, attributes, step) }));
    // Neither one level that fills the whole queue, nor dozens that take minutes.
    const step = choices.find(({ time }) => inRange(Math.abs(endsIn) / time, 3, 200)) ?? choices[0];
    if (!step) break;
    train(planned, step);
    steps.push(step);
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
