import fc from 'fast-check';
import { HOUR } from '@/features/time';
import { skillPointsAt } from '@/features/training/skillPoints';

export const SEEDED = { seed: 11, numRuns: 200 };

export const anyTime = fc.integer({ min: -200, max: 400 }).map((hours) => hours * HOUR);

function queueFrom(start, steps, isPaused) {
  const levels = {};
  let time = start;
  return steps.map(({ skillId, hours }, position) => {
    const level = (levels[skillId] = (levels[skillId] ?? 0) + 1);
    return {
      position,
      skillId,
      level,
      startsAt: isPaused ? null : time,
      endsAt: isPaused ? null : (time += hours * HOUR),
      levelStartSp: skillPointsAt(1, level - 1),
      trainingStartSp: skillPointsAt(1, level - 1),
      levelEndSp: skillPointsAt(1, level),
      rank: 1,
      reportedSp: null,
    };
  });
}

const anyStep = fc.record({ skillId: fc.nat(2), hours: fc.nat(60) });

export const anyQueue = fc
  .tuple(anyTime, fc.array(anyStep, { maxLength: 5 }), fc.constantFrom(false, false, true))
  .map((parts) => queueFrom(...parts));

export const anyCharacter = fc.record({
  id: fc.nat(),
  name: fc.stringMatching(/^[A-Za-z' -]{3,12}$/),
  wallet: fc.option(fc.integer()),
  reportedSp: fc.option(fc.nat()),
  isQueueKnown: fc.constantFrom(1, 1, 1, 0),
  queue: anyQueue,
  trainingEndsAt: fc.constant(null),
});
