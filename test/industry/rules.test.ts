import fc from 'fast-check';
import { SKILL } from '@/features/gameData/ids';
import { activityLabel } from '@/features/industry/activities';
import { jobProgressOf, jobStateOf } from '@/features/industry/jobs';
import { JOB_SKILL_IDS, jobSlotsOf, sumSlots } from '@/features/industry/slots';
import { withFinishedLevels } from '@/features/training/heldSkills';

const seeded = { seed: 1 };
const time = fc.nat(1000);
const anyJob = fc.record({
  status: fc.constantFrom('active', 'paused', 'ready', 'new'),
  startsAt: time,
  endsAt: time,
  pausedAt: fc.option(time),
});

test('progress never goes back, a ready job stays ready, and a paused one never moves', () => {
  const property = fc.property(anyJob, time, time, (job, now, wait) => {
    const [before, after] = [now, now + wait].map((at) => jobProgressOf(job, at));
    expect(before).toBeGreaterThanOrEqual(0);
    expect(after).toBeGreaterThanOrEqual(before);
    expect(after).toBeLessThanOrEqual(1);
    if (jobStateOf(job, now) === 'running') return;
    expect(jobStateOf(job, now + wait)).toBe(jobStateOf(job, now));
    expect(after).toBe(before);
  });
  fc.assert(property, seeded);
});

test('every job takes one slot, and no character has fewer than none free', () => {
  const levels = fc.array(fc.nat(5), { minLength: 6, maxLength: 6 });
  const activities = fc.array(fc.constantFrom(1, 3, 4, 5, 8, 9, 11), { maxLength: 40 });
  const property = fc.property(levels, activities, (held, activityIds) => {
    const skills = new Map(JOB_SKILL_IDS.map((id, index) => [id, { activeLevel: held[index] }]));
    const slots = jobSlotsOf(
      skills,
      activityIds.map((activityId) => ({ activityId, count: 1 }))
    );
    expect(sumSlots([{ slots }])).toMatchObject({
      used: activityIds.length,
      total: held.reduce((sum, level) => sum + level, 3),
    });
    for (const { free } of Object.values(slots)) expect(free).toBeGreaterThanOrEqual(0);
  });
  fc.assert(property, seeded);
});

test('slots follow active levels, with finished queue entries applied', () => {
  const reported = [
    { skillId: SKILL.massProduction, trainedLevel: 5, activeLevel: 3, sp: 0 },
    { skillId: SKILL.laboratoryOperation, trainedLevel: 3, activeLevel: 3, sp: 0 },
  ];
  const queue = [
    { skillId: SKILL.laboratoryOperation, level: 4, startsAt: 0, endsAt: 10 },
    { skillId: SKILL.laboratoryOperation, level: 5, startsAt: 10, endsAt: 30 },
  ];
  expect(jobSlotsOf(withFinishedLevels(reported, queue, 20), [])).toMatchObject({
    manufacturing: { total: 4 },
    science: { total: 5 },
    reactions: { total: 1 },
  });
});

test('an activity that is newer than Muster still has a name', () => {
  expect([9, 11, 99].map(activityLabel)).toEqual(['Reaction', 'Reaction', 'Industry job']);
});
