import { readRoster } from '@/db/roster';
import { DAY, HOUR, SECOND } from '@/features/time';
import { keepBackgroundRefreshBooked, refreshInBackground } from '@/sync/backgroundRefresh';
import { removeCharacter } from '@/sync/signIn/removeCharacter';
import { aPilot } from '~/dev/standIn/world/builders';
import { aJob } from '~/dev/standIn/world/industryBuilders';
import { aStack, TRITANIUM } from '../assets/goods';
import { eventually } from '../support/eventually';
import { launch, NOW } from '../support/launch';

/** Hours after the last sync, with news both urgent and not. */
async function asleep() {
  const pilot = aPilot({ wallet: 1 });
  const app = await launch({ pilots: [pilot] });
  await app.advance(2 * HOUR);
  Object.assign(pilot, {
    wallet: 2,
    jobs: [aJob(pilot, NOW + DAY)],
    assets: [aStack(TRITANIUM, 9)],
  });
  const system = new AbortController();
  const screen = { isOn: false };
  const run = () => refreshInBackground(app.core, system.signal, () => screen.isOn);

  /** Starts a run, and waits until it is stuck on this path. */
  async function runUpTo(path) {
    const asked = app.requests(path).length;
    const answer = app.standIn.faults.add({ match: { path }, effect: { hang: true } });
    const running = run();
    await eventually(() => expect(app.requests(path).length).toBeGreaterThan(asked));
    return { running, answer };
  }

  // Not `app.advance`, which would wait for the stuck request.
  async function pass(span) {
    const until = app.clock.now() + span;
    while (app.clock.stepTowards(until)) await new Promise(setImmediate);
  }

  return { app, system, screen, run, runUpTo, pass };
}

test('urgent sections come first, then notifications, then the rest', async () => {
  const { app, runUpTo } = await asleep();

  const { running, answer } = await runUpTo(/assets$/);
  expect(await readRoster(app.db)).toMatchObject([{ wallet: 2 }]);
  expect(app.services.notifier.pending()).toMatchObject([{ at: NOW + DAY }]);

  answer();
  await running;
  expect(await app.rows('assets')).toMatchObject([{ quantity: 9 }]);
});

test('the connection is checked afresh for each run', async () => {
  const { app, run } = await asleep();
  const asked = app.requests().length;

  app.services.presence.setOnline(false);
  await run();
  expect(app.requests()).toHaveLength(asked);

  app.services.presence.setOnline(true);
  await run();
  expect(await readRoster(app.db)).toMatchObject([{ wallet: 2 }]);
});

test('a stuck run ends after 25 seconds with its news announced, and the next goes on', async () => {
  const { app, run, runUpTo, pass } = await asleep();
  const { running, answer } = await runUpTo(/orders$/);
  await eventually(async () => expect(await app.rows('industryJobs')).toHaveLength(1));

  await pass(25 * SECOND);
  await running;
  expect(app.services.notifier.pending()).toHaveLength(1);

  answer();
  await app.settled();
  expect(await app.rows('assets')).toEqual([]);
  await run();
  expect(await app.rows('assets')).toHaveLength(1);
});

test('when the system wants its time back, a token under way is saved first', async () => {
  const { app, system, runUpTo, pass } = await asleep();
  const tokens = () => [...app.services.secrets.items.values()];
  const before = tokens();
  const { running, answer } = await runUpTo(/token$/);
  const tokensAtEnd = running.then(tokens);

  system.abort();
  await pass(SECOND);
  answer();

  expect(await tokensAtEnd).not.toEqual(before);
  expect(await readRoster(app.db)).toMatchObject([{ wallet: 1 }]);
  await app.restart();
  await app.sync();
  expect(await readRoster(app.db)).toMatchObject([{ wallet: 2, isSignedOut: 0 }]);
});

test('a cut-off leaves alone the sync of an app that has come to the foreground', async () => {
  const { app, system, screen, runUpTo } = await asleep();
  const { running, answer } = await runUpTo(/assets$/);
  const asked = app.requests(/assets$/).length;

  screen.isOn = true;
  system.abort();
  await running;
  answer();
  await app.settled();

  expect(await app.rows('assets')).toHaveLength(1);
  expect(app.requests(/assets$/)).toHaveLength(asked);
});

test('runs are booked at the chosen interval, while the roster has anyone', async () => {
  const pilot = aPilot();
  const app = await launch({ pilots: [pilot], signedIn: [] });
  const expectBooked = (minutes) =>
    eventually(() => expect(app.services.backgroundRunner.state.minutes).toBe(minutes));
  keepBackgroundRefreshBooked(app.core);

  await app.signIn(pilot);
  await expectBooked(30);
  app.core.settings.setState({ refreshMinutes: 60 });
  await expectBooked(60);
  await removeCharacter(app.core, pilot.id);
  await expectBooked(null);
});
