import { sortBy, sumBy } from 'es-toolkit';
import type { RosterCharacter } from '../roster/character';
import type { QueuedSkill } from './heldSkills';
import { spPerHour, trainingAt, type Training, type TrainingState } from './queue';

export type CharacterTraining = Training<QueuedSkill>;
export type RunningTraining = Extract<CharacterTraining, { state: 'training' }>;
export type StoppedTraining = Exclude<CharacterTraining, RunningTraining>;

/** The worst first. */
export const STOPPED_STATES = ['lapsed', 'idle', 'paused'] as const;

const BY_URGENCY: readonly TrainingState[] = [...STOPPED_STATES, 'training'];

/** Null until the character's queue has synced. */
export function trainingOf(character: RosterCharacter, now: number): CharacterTraining | null {
  return character.isQueueKnown ? trainingAt(character, now) : null;
}

export function isStopped(training: CharacterTraining | null): training is StoppedTraining {
  return training !== null && training.state !== 'training';
}

/** Those who are not training, the worst first; then the rest by one of their ends, soonest first. */
export function sortByUrgency(
  characters: readonly RosterCharacter[],
  endOf: (training: RunningTraining) => number,
  now: number
): RosterCharacter[] {
  const ranked = characters.map((character) => {
    const training = trainingOf(character, now);
    return {
      character,
      urgency: training ? BY_URGENCY.indexOf(training.state) : BY_URGENCY.length,
      endsAt: training?.state === 'training' ? endOf(training) : 0,
    };
  });
  return sortBy(ranked, ['urgency', 'endsAt']).map(({ character }) => character);
}

export type TrainingTotals = ReturnType<typeof trainingTotals>;

export function trainingTotals(characters: readonly RosterCharacter[], now: number) {
  const trainings = characters.flatMap((character) => trainingOf(character, now) ?? []);
  const running = trainings.filter((training) => training.state === 'training');
  const counts = { training: 0, paused: 0, idle: 0, lapsed: 0 };
  for (const { state } of trainings) counts[state] += 1;
  return {
    counts,
    characters: characters.length,
    spPerHour: sumBy(running, ({ current }) => spPerHour(current) ?? 0),
    nextQueueEnd: running.length > 0 ? Math.min(...running.map((each) => each.queueEndsAt)) : null,
  };
}
