import {
  changeAccount,
  createAccount,
  deleteAccount,
  listAccounts,
  moveToAccount,
  setMuted,
} from '@/db/accounts';
import { readAgendaFacts, readBadgeFacts } from '@/db/agenda';
import { deleteOwner } from '@/db/owners';
import { readRoster } from '@/db/roster';
import { accountNameProblem, nextAccountName } from '@/features/accounts/account';
import { agendaOf, daysOf } from '@/features/agenda/agenda';
import { alertWording, headline } from '@/features/agenda/wording';
import { DAY, HOUR, MINUTE } from '@/features/time';
import { aCorporation, aPilot } from '~/dev/standIn/world/builders';
import { SITES } from '~/dev/standIn/world/generate/planets';
import { aJob, anExtractor, colonise } from '~/dev/standIn/world/industryBuilders';
import { anOrder } from '~/dev/standIn/world/tradeBuilders';
import { GUNNERY, queueOf } from '~/dev/standIn/world/trainingBuilders';
import { launch, NOW } from '../support/launch';

const planets = SITES.map(({ planet }) => planet);
const trainsUntil = (endsAt, fields) =>
  aPilot({ skillqueue: queueOf([GUNNERY, 5, endsAt - 4 * DAY, endsAt]), ...fields });

/** Each owner's alerts in words. The badges' lighter read must always agree with them. */
async function alertsIn(app, now = NOW) {
  const roster = await readRoster(app.db);
  const waitingBy = (facts, describe) =>
    Object.fromEntries(
      agendaOf({ ...facts, roster }, now).waiting.map((each) => [
        each.ownerId,
        each.alerts.map(describe),
      ])
    );
  const facts = await readAgendaFacts(app.db, now, 100);
  const topicOf = ({ topic }) => topic;
  expect(waitingBy(await readBadgeFacts(app.db, now), topicOf)).toEqual(waitingBy(facts, topicOf));
  return waitingBy(facts, (alert) => Object.values(alertWording(alert, now)).join(': '));
}

test('each kind of thing waiting is one alert, which the clock alone raises and a mute hides', async () => {
  const pilot = trainsUntil(NOW + HOUR, { orders: [anOrder(NOW - DAY, { duration: 1 })] });
  pilot.jobs = [
    aJob(pilot, NOW + HOUR),
    aJob(pilot, NOW + 2 * HOUR),
    aJob(pilot, NOW, { status: 'paused' }),
  ];
  colonise(pilot, SITES[0], [
    anExtractor(null),
    anExtractor(NOW + HOUR),
    anExtractor(NOW + 9 * DAY),
  ]);
  const app = await launch({ pilots: [pilot], planets });

  expect(await alertsIn(app)).toEqual({ [pilot.id]: ['1 extractor stopped: Ostingele I'] });
  expect((await alertsIn(app, NOW + 31 * HOUR))[pilot.id]).toEqual([
    'Training has lapsed: About 66,000 SP missed',
    '2 extractors stopped: Ostingele I',
    '2 jobs ready: Rifter ×10',
  ]);

  await setMuted(app.db, pilot.id, 'extractors', true);
  await setMuted(app.db, pilot.id, 'training', true);
  expect(await alertsIn(app, NOW + DAY)).toEqual({ [pilot.id]: ['2 jobs ready: Rifter ×10'] });
});

test('an account raises one alert for each unused slot, on whoever trained last', async () => {
  const [main, lapsed] = [trainsUntil(NOW + DAY), trainsUntil(NOW - 30 * HOUR)];
  const paused = aPilot({ skillqueue: queueOf([GUNNERY, 1]) });
  const app = await launch({ pilots: [paused, lapsed, main] });
  const alerted = async (now) => Object.keys(await alertsIn(app, now)).map(Number);
  expect(await alerted()).toEqual([lapsed.id, paused.id]);

  const memberIds = [main.id, lapsed.id, paused.id];
  await createAccount(app.db, { id: 'a', name: 'Mains', trainingSlots: 1, memberIds });
  expect(await alerted()).toEqual([]);
  expect(await alertsIn(app, NOW + DAY)).toEqual({
    [main.id]: ['Nobody on this account is training: The skill queue is empty'],
  });

  await changeAccount(app.db, 'a', { trainingSlots: 2 });
  expect(await alertsIn(app)).toEqual({
    [lapsed.id]: ['A training slot is unused: About 66,000 SP missed'],
  });
  await setMuted(app.db, lapsed.id, 'training', true);
  expect(await alerted()).toEqual([paused.id]);

  await changeAccount(app.db, 'a', { trainingSlots: 0 });
  expect(await alerted(NOW + DAY)).toEqual([]);
  await deleteAccount(app.db, 'a');
  expect(await alerted(NOW + DAY)).toEqual([main.id, paused.id]);
});

test('a corporation’s job waits for its installer, or for the corporation if that is a stranger', async () => {
  const corporation = aCorporation();
  const director = trainsUntil(NOW + DAY, { corporationId: corporation.id, roles: ['Director'] });
  const stranger = aPilot();
  director.jobs = [aJob(director, NOW - HOUR)];
  corporation.jobs = [...director.jobs, aJob(stranger, NOW - HOUR, { runs: 1 })];
  const app = await launch({
    pilots: [director, stranger],
    corporations: [corporation],
    signedIn: [director],
  });
  await app.linkDirector(director);

  expect(await alertsIn(app)).toEqual({
    [director.id]: ['1 job ready: Rifter ×10'],
    [corporation.id]: ['1 job ready: Rifter'],
  });
});

test('like events merge within the hour, and never across midnight', () => {
  const midnight = new Date(2027, 0, 10).getTime();
  const deadlines = [
    ['job', -200],
    ['extractor', -190],
    ['job', -150],
    ['job', -5],
    ['job', 5],
  ].map(([topic, minutes]) => ({ topic, at: midnight + minutes * MINUTE }));

  expect(
    daysOf(deadlines).map(({ events }) =>
      events.map((run) => headline('coming', run[0].topic, run.length))
    )
  ).toEqual([['2 jobs finish', 'Extractor stops', 'Job finishes'], ['Job finishes']]);
});

test('a character is on one account at most, and leaves it with the roster', async () => {
  const [ada, bex, cy] = [aPilot(), aPilot(), aPilot()];
  const app = await launch({ pilots: [ada, bex, cy] });
  const membership = async () => (await listAccounts(app.db)).map(({ memberIds }) => memberIds);
  await createAccount(app.db, {
    id: 'z',
    name: 'Old',
    trainingSlots: 1,
    memberIds: [ada.id, bex.id],
  });
  await createAccount(app.db, {
    id: 'a',
    name: 'New',
    trainingSlots: 1,
    memberIds: [bex.id, cy.id],
  });
  expect(await membership()).toEqual([[ada.id], [bex.id, cy.id]]);

  await moveToAccount(app.db, ada.id, null);
  await deleteOwner(app.db, bex.id);
  expect(await membership()).toEqual([[], [cy.id]]);
});

test('an account’s name is short and its own, whatever the letter case', () => {
  const accounts = [{ name: 'ACCOUNT 2' }];
  expect(nextAccountName(accounts)).toBe('Account 3');
  expect(accountNameProblem('account 2', accounts)).toBe('Another account has this name.');
  expect(accountNameProblem('', accounts)).toBe('Give the account a name.');
  expect(accountNameProblem('x'.repeat(41), accounts)).toBe('Use at most 40 characters.');
  expect(accountNameProblem('🚀'.repeat(40), accounts)).toBeNull();
});
