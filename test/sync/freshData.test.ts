import { readRoster } from '@/db/roster';
import { HOUR, MINUTE, SECOND } from '@/features/time';
import { noteConnection } from '@/sync/connection';
import { keepSynced } from '@/sync/keepSynced';
import { aPilot } from '~/dev/standIn/world/builders';
import { generateWorld } from '~/dev/standIn/world/generate';
import { launch, NOW } from '../support/launch';

const ROSTER_ROUTES = /\/(skills|skillqueue|wallet)$/;
const BOOKKEEPING = ['sectionStatuses', 'heldPages', 'affiliationChecks'];

test('a whole fleet syncs without a problem', async () => {
  const world = generateWorld({ seed: 1, now: NOW });
  const app = await launch({ world });

  expect((await app.rows('sectionStatuses')).filter(({ problem }) => problem)).toEqual([]);
  expect(await readRoster(app.db)).toMatchObject(
    world.pilots.map(({ name, wallet, skills, corporationId }) => ({
      name,
      wallet: expect.closeTo(wallet),
      reportedSp: skills.total_sp,
      corporationId,
      corporationName: expect.any(String),
    }))
  );
});

test('nothing is asked for before it expires, even after a restart', async () => {
  const app = await launch({ pilots: [aPilot(), aPilot()] });
  app.standIn.log.length = 0;

  await app.sync();
  await app.restart();
  await app.sync();
  expect(app.requests()).toEqual([]);

  await app.syncAfter(61 * SECOND);
  expect(app.requests(/\/skills$/)).toHaveLength(2);
  expect(app.requests(/\/wallet$/)).toEqual([]);
});

test('a sync that finds nothing changed rewrites no data', async () => {
  const app = await launch({ pilots: [aPilot({ wallet: 5 })] });
  app.core.settings.setState({ usesKillboard: false });
  await app.advance(HOUR);
  const written = [];
  app.core.onWritten((tables) => written.push(...tables));

  await app.sync();

  expect(app.requests(/\/wallet$/).map(({ status }) => status)).toEqual([200, 304]);
  expect(written.filter((table) => !BOOKKEEPING.includes(table))).toEqual([]);
});

test('roster figures go first for everyone, with at most 20 requests in flight', async () => {
  const app = await launch({ pilots: Array.from({ length: 30 }, () => aPilot()) });
  await app.advance(3 * MINUTE);
  app.standIn.log.length = 0;
  app.standIn.faults.add({ effect: { delay: 20 } });

  await app.sync();

  // Requests that leave together may arrive in any order.
  const lastFigure = app.requests().findLastIndex(({ path }) => ROSTER_ROUTES.test(path));
  expect(app.requests(ROSTER_ROUTES)).toHaveLength(90);
  expect(lastFigure).toBeLessThan(90 + 20);
  expect(app.standIn.peakInFlight()).toBeLessThanOrEqual(20);
});

test('it syncs on launch, on the interval, in the foreground and on reconnecting', async () => {
  const app = await launch({ pilots: [aPilot()] });
  const { presence } = app.services;
  const syncsDuring = async (happening) => {
    await app.advance(3 * MINUTE);
    const before = app.requests(/\/wallet$/).length;
    await happening();
    await new Promise(setImmediate);
    await app.settled();
    return app.requests(/\/wallet$/).length - before;
  };

  expect(await syncsDuring(() => keepSynced(app.core))).toBe(1);
  expect(await syncsDuring(() => app.advance(30 * MINUTE))).toBe(1);
  expect(await syncsDuring(presence.bringToForeground)).toBe(1);
  expect(await syncsDuring(() => presence.setOnline(false))).toBe(0);
  expect(await syncsDuring(() => app.advance(HOUR))).toBe(0);
  expect(await syncsDuring(() => presence.setOnline(true))).toBe(1);
});

test('a token that could not be refreshed offline is tried again on reconnecting', async () => {
  const pilot = aPilot();
  const app = await launch({ pilots: [pilot] });
  const token = () => app.core.api.logins.accessToken(pilot.id);
  await app.advance(HOUR);

  const mend = app.standIn.faults.add({ effect: { noNetwork: true } });
  await expect(token()).rejects.toMatchObject({ problem: 'unreachable' });
  noteConnection(app.core, false);
  mend();
  noteConnection(app.core, true);

  expect(await token()).toEqual(expect.any(String));
});
