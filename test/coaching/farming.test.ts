import { harvestOf, surveyFarms } from '@/features/coaching/farming';
import { HOUR } from '@/features/time';

const entry = (level, levelStartSp, levelEndSp, [from, to]) => ({
  skillId: 1,
  level,
  levelStartSp,
  levelEndSp,
  trainingStartSp: levelStartSp,
  reportedSp: 100_000,
  startsAt: from * HOUR,
  endsAt: to * HOUR,
});

// 2,000 points an hour, then 1,000.
const QUEUE = [entry(4, 100_000, 300_000, [0, 100]), entry(5, 300_000, 900_000, [100, 700])];

const farm = (reportedSp, queue = QUEUE) => ({ reportedSp, unallocatedSp: 2e6, queue });

test.each([
  [4_000_000, 0, 1_500_000],
  [5_499_999, 0, 1],
  [5_500_000, 1, 500_000],
  [7_200_000, 4, 300_000],
])('%d SP gives %d extractions, whatever is unallocated', (sp, ready, spToNext) => {
  expect(harvestOf(farm(sp, []), 0)).toEqual({ ready, spToNext, nextAt: null });
});

test('the next extraction follows the queue, and holds still while the game reports nothing', () => {
  for (const hours of [0, 50, 100, 250]) {
    expect(harvestOf(farm(5.1e6), hours * HOUR)).toMatchObject({ ready: 0, nextAt: 300 * HOUR });
  }
  expect(harvestOf(farm(5.1e6), 300 * HOUR)).toEqual({ ready: 1, spToNext: 500_000, nextAt: null });
});

test('points that a log-in reported are not counted twice', () => {
  const queue = QUEUE.map((each) => ({ ...each, reportedSp: 180_000 }));
  expect(harvestOf(farm(5.18e6, queue), 50 * HOUR)).toEqual(harvestOf(farm(5.1e6), 50 * HOUR));
});

test('a paused queue has no next extraction', () => {
  const paused = QUEUE.map((each) => ({ ...each, startsAt: null, endsAt: null }));
  expect(harvestOf(farm(5.4e6, paused), 0)).toEqual({ ready: 0, spToNext: 100_000, nextAt: null });
});

test('a survey totals the farms, the fullest first', () => {
  const { farms, ...totals } = surveyFarms([farm(null), farm(5.4e6), farm(6.1e6)], 0);
  expect(farms.map(({ character }) => character.reportedSp)).toEqual([6.1e6, 5.4e6, null]);
  expect(totals).toEqual({ ready: 2, nextAt: 50 * HOUR });
});
