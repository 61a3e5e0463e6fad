import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { nextCloneJumpAt } from '@/features/character/cloneJump';
import { SKILL } from '@/features/gameData/ids';
import { DAY, HOUR } from '@/features/time';
import { unreportedSp, withFinishedLevels } from '@/features/training/heldSkills';
import { levelProgress, spPerHour, timeLeftIn, trainingAt } from '@/features/training/queue';
import { anyQueue, anyTime, SEEDED } from './anyCharacter';

const at = (queue, now) => trainingAt({ queue, trainingEndsAt: null }, now);
const anyTwoTimes = fc.tuple(anyTime, anyTime).map((times) => times.sort((a, b) => a - b));

const forAnyQueue = (check) =>
  fc.assert(
    fc.property(anyQueue, anyTwoTimes, (queue, times) => check(queue, ...times)),
    SEEDED
  );

test('left alone, a queue only moves from training to idle to lapsed', () => {
  const stage = ({ state }) => ['paused', 'training', 'idle', 'lapsed'].indexOf(state);
  forAnyQueue((queue, now, later) => {
    expect(stage(at(queue, later))).toBeGreaterThanOrEqual(stage(at(queue, now)));
    expect(at(queue, later).state === 'paused').toBe(at(queue, now).state === 'paused');
  });
});

test('idle turns to lapsed only after more than a day', () => {
  const stateAfter = (span) => trainingAt({ queue: [], trainingEndsAt: 0 }, span).state;
  expect([DAY, DAY + 1].map(stateAfter)).toEqual(['idle', 'lapsed']);
});

test('the times left in a running queue add up to its end', () => {
  forAnyQueue((queue, now) => {
    const { state, queued, queueEndsAt } = at(queue, now);
    fc.pre(state === 'training');
    const startsAt = Math.max(now, queue[0].startsAt);
    expect(sumBy(queued, (entry) => timeLeftIn(entry, now))).toBe(queueEndsAt - startsAt);
  });
});

test('progress never falls or passes the whole, and a rate is finite or absent', () => {
  forAnyQueue((queue, now, later) => {
    for (const entry of queue) {
      expect(levelProgress(entry, later)).toBeGreaterThanOrEqual(levelProgress(entry, now));
      expect(levelProgress(entry, later)).toBeLessThanOrEqual(1);
      expect(Number.isFinite(spPerHour(entry) ?? 0)).toBe(true);
    }
  });
});

test('finished levels add the same points to the total as to the skills, and only once', () => {
  forAnyQueue((queue, now) => {
    const skills = withFinishedLevels([], queue, now);
    expect(sumBy([...skills.values()], ({ sp }) => sp)).toBe(unreportedSp(queue, now));

    const reported = queue.map((entry) => ({
      ...entry,
      reportedSp: skills.get(entry.skillId)?.sp,
    }));
    expect(unreportedSp(reported, now)).toBe(0);
    expect(withFinishedLevels([...skills.values()], reported, now)).toEqual(skills);
  });
});

test('a clone jump comes an hour sooner for each level in use', () => {
  const capped = new Map([[SKILL.infomorphSynchronizing, { trainedLevel: 5, activeLevel: 1 }]]);
  expect(nextCloneJumpAt(0, new Map())).toBe(24 * HOUR);
  expect(nextCloneJumpAt(0, capped)).toBe(23 * HOUR);
});
