import { readRoster } from '@/db/roster';
import { MINUTE, SECOND } from '@/features/time';
import { aPilot } from '~/dev/standIn/world/builders';
import { launch } from '../support/launch';

const esiRequests = (app) => app.requests().filter(({ service }) => service === 'esi');

test('with 20 errors left, syncing pauses until the window resets, across a restart too', async () => {
  const pilot = aPilot({ wallet: 3 });
  const app = await launch({ pilots: [pilot], signedIn: [] });
  app.standIn.faults.spendErrors(80);

  await app.signIn(pilot);
  expect(app.core.progress.getState().hold.reason).toBe('errorBudget');
  app.standIn.log.length = 0;
  await app.restart();
  await app.syncAfter(30 * SECOND);
  expect(esiRequests(app)).toEqual([]);

  await app.advance(32 * SECOND);
  expect(app.core.progress.getState().hold).toBeNull();
  expect(await readRoster(app.db)).toMatchObject([
    { wallet: 3, corporationName: expect.any(String) },
  ]);
});

test('a fleet whose every request fails never spends the error limit', async () => {
  const app = await launch({ pilots: Array.from({ length: 20 }, () => aPilot()) });
  const effect = { status: 500, sharedErrorLimit: true };
  app.standIn.faults.add({ match: { path: /^\/characters\/\d+\// }, effect });

  await app.syncAfter(10 * MINUTE);
  await app.advance(3 * MINUTE);

  expect(esiRequests(app).filter(({ status }) => status === 500).length).toBeGreaterThan(150);
  expect(app.standIn.lowestErrorBudget()).toBeGreaterThanOrEqual(15);
});

test.each([
  [{ status: 429, retryAfter: 300 }, 300],
  [{ status: 520 }, 60],
  [{ status: 420 }, 60],
])('%j is waited out, and is no error', async (effect, seconds) => {
  const pilot = aPilot({ wallet: 3 });
  const app = await launch({ pilots: [pilot], signedIn: [] });
  app.standIn.faults.add({ match: { path: /\/wallet$/ }, times: 1, effect });

  await app.signIn(pilot);
  await app.syncAfter((seconds - 1) * SECOND);
  expect(app.requests(/\/wallet$/)).toHaveLength(1);
  expect((await app.rows('sectionStatuses')).filter(({ problem }) => problem)).toEqual([]);

  await app.advance(3 * SECOND);
  expect(await readRoster(app.db)).toMatchObject([{ wallet: 3 }]);
});

test('a bucket that is running dry makes requests wait before the game refuses one', async () => {
  const pilot = aPilot();
  const app = await launch({ pilots: [pilot] });
  const route = {
    path: `/characters/${pilot.id}/killmails/recent`,
    scope: 'esi-killmails.read_killmails.v1',
  };
  const ask = () => app.core.api.esi.request(route, { characterId: pilot.id });

  const untilRefused = () => ask().then(untilRefused, (refusal) => refusal);
  expect(await untilRefused()).toMatchObject({ until: app.clock.now() + 15 * MINUTE });
  expect(app.requests(/recent$/).map(({ status }) => status)).toEqual(Array(15).fill(200));

  await app.advance(15 * MINUTE);
  await expect(ask()).resolves.toMatchObject({ text: '[]' });
});
