import { readSkillSheet } from '@/db/characterSheet';
import { readRoster } from '@/db/roster';
import { groupSkills, knownSkills } from '@/features/character/skillGroups';
import { totalSpOf } from '@/features/roster/character';
import { DAY, HOUR } from '@/features/time';
import { spPerHour, timeLeftIn } from '@/features/training/queue';
import { isStopped, trainingOf, trainingTotals } from '@/features/training/standing';
import {
  entryLabel,
  stoppageNote,
  stoppageTally,
  trainingShare,
} from '@/features/training/wording';
import { aPilot } from '~/dev/standIn/world/builders';
import { DRONES, GUNNERY, MINING, queueOf, skillsOf } from '~/dev/standIn/world/trainingBuilders';
import { launch, NOW } from '../support/launch';

async function synced(fields) {
  const pilot = aPilot(fields);
  const app = await launch({ pilots: [pilot] });
  const [character] = await readRoster(app.db);
  const skills = knownSkills(await readSkillSheet(app.db, pilot.id), character.queue, NOW);
  return { app, pilot, character, skills, training: trainingOf(character, NOW) };
}

test('a level that finished since the last log-in counts, and the next one is training', async () => {
  const { character, skills, training } = await synced({
    skills: skillsOf([MINING, 3], [GUNNERY, 4]),
    skillqueue: queueOf(
      [MINING, 4, NOW - 2 * DAY, NOW - DAY],
      [GUNNERY, 5, NOW - DAY, NOW + 7 * DAY]
    ),
  });

  expect(groupSkills(skills, '')).toMatchObject([
    { name: 'Gunnery', skills: [{ name: 'Gunnery', trainedLevel: 4, queuedLevel: 5 }] },
    { name: 'Resource Processing', sp: 45_255, skills: [{ name: 'Mining', trainedLevel: 4 }] },
  ]);
  expect(totalSpOf(character, NOW)).toBe(90_510);
  expect(entryLabel(training.current)).toBe('Gunnery V');
  expect(training.queued).toHaveLength(1);
  expect(isStopped(training)).toBe(false);
});

test('a queue without dates is paused, lists every entry and has no rate', async () => {
  const { training } = await synced({ skillqueue: queueOf([DRONES, 1], [DRONES, 2]) });

  expect(training.state).toBe('paused');
  expect(training.queued.map(entryLabel)).toEqual(['Drones I', 'Drones II']);
  expect(training.queued.map(spPerHour)).toEqual([null, null]);
});

test('the game’s finish date wins over the ten hours that the attributes imply', async () => {
  const [entry] = queueOf([GUNNERY, 4, NOW, NOW + 7 * HOUR]);
  const tenHoursOfPoints = (20 + 20 / 2) * 600;
  const { training } = await synced({
    skillqueue: [{ ...entry, training_start_sp: entry.level_end_sp - tenHoursOfPoints }],
  });

  expect(timeLeftIn(training.current, NOW)).toBe(7 * HOUR);
});

test('a lapse is remembered after a log-in has cleared the queue', async () => {
  const { app, pilot } = await synced({
    skillqueue: queueOf([MINING, 4, NOW - 2 * DAY, NOW - 30 * HOUR]),
  });
  pilot.skillqueue = [];
  await app.syncAfter(HOUR);

  const [character] = await readRoster(app.db);
  const training = trainingOf(character, app.clock.now());
  expect(character.queue).toEqual([]);
  expect(training.state).toBe('lapsed');
  expect(stoppageNote(training, app.clock.now())).toBe('for 1d 7h');
});

test('a queue that has never synced is not counted as idle', async () => {
  const [idle, unsynced] = [aPilot(), aPilot()];
  const busy = aPilot({ skillqueue: queueOf([GUNNERY, 1, NOW, NOW + HOUR]) });
  const app = await launch({ pilots: [idle, busy, unsynced], signedIn: [idle, busy] });
  app.standIn.faults.add({ match: { path: /skillqueue/ }, effect: { status: 500 } });
  await app.signIn(unsynced);

  const totals = trainingTotals(await readRoster(app.db), NOW);
  expect([trainingShare(totals), stoppageTally(totals)]).toEqual(['1 of 3', '1 idle']);
  expect(totals).toMatchObject({ spPerHour: 250, nextQueueEnd: NOW + HOUR });
});
