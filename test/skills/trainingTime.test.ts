import { scheduleOf } from '@/features/plans/schedule';
import { nextLevelOf, skillGroups } from '@/features/skills/browse';
import { effortFor, formatEffort } from '@/features/skills/effort';
import { rankRoster, readinessFor } from '@/features/skills/readiness';
import { levelsUpTo } from '@/features/skills/steps';
import { HOUR, MINUTE } from '@/features/time';
import { aTrainee, at, game, held } from './fixtures';

// Gunnery is rank 1, so its levels end at 250, 1,415, 8,000, 45,255 and 256,000 points.
// Even attributes train 30 points a minute.
const gunnery = (level) => at('Gunnery', level);
const effortTo = (level, trainee) => effortFor(levelsUpTo(gunnery(level)), trainee, game.catalogue);

const queued = (level, fields) => ({
  ...gunnery(level),
  position: level,
  rank: 1,
  reportedSp: null,
  startsAt: null,
  endsAt: null,
  levelStartSp: null,
  levelEndSp: null,
  trainingStartSp: null,
  ...fields,
});

/** Level III, from 2,000 points to 8,000. */
const thirdLevelIn = (minutes) =>
  queued(3, { startsAt: 0, endsAt: minutes * MINUTE, trainingStartSp: 2000, levelEndSp: 8000 });
const reported = [held(gunnery(2), { sp: 2000 })];

test('skips trained levels and counts part-trained points', () => {
  expect(effortTo(3, aTrainee({ reported }))).toEqual({ sp: 6000, time: 200 * MINUTE });
  expect(effortTo(2, aTrainee({ reported }))).toEqual({ sp: 0, time: 0 });
});

test('counts the points gained so far in the level now training', () => {
  const trainee = aTrainee({ reported, queue: [thirdLevelIn(200)], now: 50 * MINUTE });
  expect(effortTo(3, trainee)).toEqual({ sp: 4500, time: 150 * MINUTE });
});

test('counts a level that finished since the last log-in', () => {
  const trainee = aTrainee({ reported, queue: [thirdLevelIn(200)], now: 4 * HOUR });
  expect(effortTo(4, trainee).sp).toBe(37_255);
});

test.each([
  ['nothing unusual', {}, 200],
  ['a capped skill', { hasCappedSkill: true }, 400],
  ['a queue at half rate', { queue: [thirdLevelIn(400)] }, 400],
  ['a queue at 0.6 of the rate', { queue: [thirdLevelIn(333)] }, 200],
  ['a paused queue', { queue: [queued(3)] }, 200],
  ['the player saying Alpha', { chosenClone: 'alpha' }, 400],
  ['the player saying Omega', { hasCappedSkill: true, chosenClone: 'omega' }, 200],
])('tells the rate from %s', (_, signs, minutes) => {
  expect(effortTo(3, aTrainee({ reported, ...signs })).time).toBe(minutes * MINUTE);
});

test('a schedule marks what is queued, and adds up as it goes', () => {
  const trainee = aTrainee({ reported, queue: [thirdLevelIn(200), queued(4)] });
  const { toTrain, trained, time } = scheduleOf(levelsUpTo(gunnery(5)), trainee, game.catalogue);
  expect(trained.map(({ level }) => level)).toEqual([1, 2]);
  expect(toTrain).toMatchObject([
    { level: 3, queueMark: 'training', doneAfter: 12_000_000 },
    { level: 4, queueMark: 'queued', doneAfter: 86_510_000 },
    { level: 5, queueMark: null, doneAfter: 508_000_000 },
  ]);
  expect(time).toBe(508_000_000);
});

test('shows points, not a made-up time, until attributes have synced', () => {
  expect(formatEffort(effortTo(1, aTrainee({ attributes: null })))).toBe('250 SP');
});

test('a skill that the catalogue lacks is missing, for an unknown time', () => {
  const readiness = readinessFor([{ skillId: 990_404, level: 1 }], aTrainee(), game.catalogue);
  expect(readiness.isReady).toBe(false);
  expect(formatEffort(readiness)).toBe('—');
});

test('the time to a first level includes missing prerequisites', () => {
  const { skillId } = at('Minmatar Frigate', 1);
  expect(nextLevelOf(skillId, aTrainee(), game.catalogue)).toEqual({
    level: 1,
    sp: 750,
    time: 25 * MINUTE,
  });
  const master = aTrainee({ reported: [held({ skillId, level: 5 })] });
  expect(nextLevelOf(skillId, master, game.catalogue)).toBeNull();
});

test('ranks the ready first, then a locked Alpha, then by time left', () => {
  const trainees = [
    { characterId: 'unknown rate', reported, attributes: null },
    { characterId: 'far' },
    { characterId: 'near', reported },
    {
      characterId: 'locked',
      reported: [held(gunnery(3), { activeLevel: 2 })],
      hasCappedSkill: true,
      // Timing plans as an Omega unlocks nothing.
      chosenClone: 'omega',
    },
    { characterId: 'ready', reported: [held(gunnery(5))] },
  ].map(aTrainee);
  const ranking = rankRoster(levelsUpTo(gunnery(3)), trainees, game.catalogue);
  expect(ranking.map(({ characterId }) => characterId)).toEqual([
    'ready',
    'locked',
    'near',
    'far',
    'unknown rate',
  ]);
  expect(ranking[1]).toMatchObject({ isReady: true, needsOmega: true });
});

test('a search puts a skill of that name before the rest of its group', () => {
  const [group] = skillGroups(game.catalogue, ' GUNNERY ');
  expect([group.name, group.skills[0].name]).toEqual(['Gunnery', 'Gunnery']);
});
