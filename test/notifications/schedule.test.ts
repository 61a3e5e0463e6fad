import { range, sortBy } from 'es-toolkit';
import { setMuted } from '@/db/accounts';
import { deleteOwner } from '@/db/owners';
import { DAY, HOUR, MINUTE, SECOND } from '@/features/time';
import { aPilot } from '~/dev/standIn/world/builders';
import { esiTime } from '~/dev/standIn/world/esiTime';
import { SITES } from '~/dev/standIn/world/generate/planets';
import { aJob, anExtractor, colonise } from '~/dev/standIn/world/industryBuilders';
import { aContract, anOrder } from '~/dev/standIn/world/tradeBuilders';
import { GUNNERY, queueOf } from '~/dev/standIn/world/trainingBuilders';
import { eventually } from '../support/eventually';
import { launch, NOW } from '../support/launch';

const AMARR_VIII = 60008494;
const planets = SITES.map(({ planet }) => planet);
const pendingIn = (app) => sortBy(app.services.notifier.pending(), ['at']);
const titlesOf = (notifications) => notifications.map(({ title }) => title);

async function replanned(app) {
  await app.core.reminders.reschedule();
  return pendingIn(app);
}

function aBuilder(...jobEnds) {
  const pilot = aPilot({ name: 'Ada Voss' });
  pilot.jobs = jobEnds.map((endsAt) => aJob(pilot, endsAt));
  return pilot;
}

test('three orders that outlast a failed sync cause no notification', async () => {
  const app = await launch({ pilots: [aPilot({ orders: range(3).map(() => anOrder(NOW)) })] });
  const before = await replanned(app);
  expect(before).toMatchObject([{ title: '3 sell orders expired', at: NOW + 30 * DAY }]);
  const calls = ['schedule', 'cancel'].map((name) => jest.spyOn(app.services.notifier, name));

  const mend = app.standIn.faults.add({ match: { path: /orders/ }, effect: { status: 500 } });
  await app.syncAfter(HOUR);
  await app.advance(5 * MINUTE);
  expect(await replanned(app)).toEqual(before);
  mend();
  await app.syncAfter(HOUR);

  expect(await replanned(app)).toEqual(before);
  expect(app.services.notifier.shown()).toEqual([]);
  for (const call of calls) expect(call).not.toHaveBeenCalled();
});

test('six colonies that stop within five minutes make one notification, never repeated', async () => {
  const pilot = aPilot({ name: 'Ada Voss' });
  for (const n of range(6)) colonise(pilot, SITES[n], [anExtractor(NOW + HOUR + n * MINUTE)]);
  const app = await launch({ pilots: [pilot], planets });
  await replanned(app);

  await app.syncAfter(HOUR + 150 * SECOND);
  await app.restart();
  expect(titlesOf(await replanned(app))).toEqual(['6 extractors stopped']);
  await app.syncAfter(HOUR);
  await app.syncAfter(DAY);

  expect(await replanned(app)).toEqual([]);
  expect(app.services.notifier.shown()).toMatchObject([
    {
      at: NOW + HOUR + 5 * MINUTE,
      title: '6 extractors stopped',
      body: 'Ada Voss · Ostingele I and 5 more',
      channelId: 'extractors',
      link: `/stats/planets?owner=${pilot.id}`,
    },
  ]);
});

test('a first sync announces nothing past, and warns ahead of a queue and a delivery', async () => {
  const pilot = aBuilder(NOW - MINUTE, NOW + 3 * DAY + MINUTE);
  pilot.skillqueue = queueOf([GUNNERY, 5, NOW - DAY, NOW + 3 * DAY]);
  const courier = {
    type: 'courier',
    end_location_id: AMARR_VIII,
    status: 'in_progress',
    date_accepted: esiTime(NOW),
    days_to_complete: 1,
  };
  pilot.contracts = [aContract(NOW, { ...courier, issuer_id: pilot.id })];
  const app = await launch({ pilots: [pilot] });

  expect(await replanned(app)).toMatchObject([
    { title: 'Courier delivery due in 3h', body: 'Ada Voss · Jita to Amarr', at: NOW + 21 * HOUR },
    { title: 'Courier delivery overdue', at: NOW + DAY },
    {
      title: 'Skill queue ends in 1d',
      body: 'Ada Voss · Gunnery V',
      link: `/character/${pilot.id}/queue`,
    },
    { title: 'Ada Voss', body: 'Skill queue ended · 1 job ready', link: '/agenda' },
  ]);
  expect(app.services.notifier.shown()).toEqual([]);

  await app.advance(2 * DAY + HOUR);
  app.core.settings.setState({ queueWarningHours: 3 });
  expect(titlesOf(await replanned(app))).toEqual(['Ada Voss']);
});

test('the schedule follows syncs, settings, mutes, permission and removal by itself', async () => {
  const pilot = aBuilder(NOW + DAY, NOW + DAY);
  const app = await launch({ pilots: [pilot] });
  const { notifier, presence } = app.services;
  const settlesOn = async (...titles) => {
    await app.advance(SECOND);
    await eventually(() => expect(titlesOf(pendingIn(app))).toEqual(titles));
  };
  await settlesOn('2 jobs ready');

  pilot.jobs.pop();
  await app.syncAfter(HOUR);
  await settlesOn('1 job ready');

  const switches = [
    (isOff) => app.core.settings.setState({ silencedKinds: isOff ? ['jobs'] : [] }),
    (isOff) => setMuted(app.db, pilot.id, 'jobs', isOff),
    (isOff) => {
      notifier.state.permission = isOff ? 'denied' : 'granted';
      presence.bringToForeground();
    },
  ];
  for (const turnOff of switches) {
    await turnOff(true);
    await settlesOn();
    await turnOff(false);
    await settlesOn('1 job ready');
  }

  await deleteOwner(app.db, pilot.id);
  await settlesOn();
  expect(await app.rows('bookedReminders')).toEqual([]);
});

test('a notification that the system is late with is left to arrive', async () => {
  const app = await launch({ pilots: [aBuilder(NOW + HOUR)] });
  const [{ id }] = await replanned(app);
  jest.spyOn(app.services.notifier, 'pendingIds').mockResolvedValue([id]);
  const cancel = jest.spyOn(app.services.notifier, 'cancel');

  await app.advance(HOUR + 10 * MINUTE);
  await replanned(app);
  expect(cancel).not.toHaveBeenCalled();
});

test('leaving in the middle of a sync schedules what has arrived, with no timer', async () => {
  const pilot = aBuilder();
  const app = await launch({ pilots: [pilot] });
  await app.advance(HOUR);
  pilot.jobs = [aJob(pilot, NOW + DAY)];
  app.standIn.faults.add({ match: { path: /assets$/ }, effect: { hang: true } });

  void app.core.sync.refresh();
  await eventually(async () => expect(await app.rows('industryJobs')).toHaveLength(1));
  app.services.presence.sendToBackground();

  await eventually(() => expect(pendingIn(app)).toMatchObject([{ at: NOW + DAY }]));
});
