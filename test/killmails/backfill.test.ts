import { range } from 'es-toolkit';
import { askForOlder, readBackfillProgress } from '@/db/killmails/backfill';
import { listKillmails } from '@/db/killmails/list';
import { HOUR, MINUTE, SECOND } from '@/features/time';
import { KILLBOARD_FAILURES } from '~/dev/standIn/killboard/failures';
import { aPilot } from '~/dev/standIn/world/builders';
import { aKillmail, STRANGER } from '~/dev/standIn/world/killmailBuilders';
import { launch } from '../support/launch';

const KILLBOARD = /characterID/;
const DETAIL = /^\/killmails\//;

const worldOf = (ids, ...pilots) => ({
  pilots,
  names: [STRANGER],
  killmails: ids.map((id) => aKillmail(id)),
});
const listedIds = async (app) =>
  (await listKillmails(app.db, { ownerIds: null, side: 'all' }, 5000)).map(({ id }) => id);
const pagesAsked = (app) => app.requests(KILLBOARD).map(({ path }) => Number(path.split('/')[5]));
const idsAsked = (app) => app.requests(DETAIL).map(({ path }) => Number(path.split('/')[2]));

test('ten characters share one killboard request a second, newest pages first', async () => {
  const pilots = range(1, 11).map((id) => aPilot({ killboardIds: [id] }));
  const app = await launch(worldOf(range(1, 11), ...pilots));
  await app.advance(5 * SECOND);
  await app.restart();
  await app.sync();
  await app.advance(MINUTE);

  const requests = app.requests(KILLBOARD);
  const pauses = requests.slice(1).map(({ time }, index) => time - requests[index].time);
  expect(Math.min(...pauses)).toBeGreaterThanOrEqual(SECOND);
  expect(pagesAsked(app)).toEqual([...Array(10).fill(1), ...Array(10).fill(2)]);
  expect(requests[0].userAgent).toMatch(/^Muster\//);
  expect(idsAsked(app)).toHaveLength(10);
  expect(await listedIds(app)).toHaveLength(10);

  app.standIn.log.length = 0;
  await app.syncAfter(30 * MINUTE);
  expect(pagesAsked(app)).toEqual([]);
  await app.syncAfter(30 * MINUTE);
  await app.advance(MINUTE);
  expect(pagesAsked(app)).toEqual(Array(10).fill(1));
  expect(idsAsked(app)).toEqual([]);
});

test('history stops at 400, newest first, and goes further when asked', async () => {
  const ids = range(1, 411);
  const app = await launch(worldOf(ids, aPilot({ killboardIds: ids })));
  await app.advance(MINUTE);
  expect(await listedIds(app)).toEqual(range(410, 10, -1));
  expect(Math.min(...idsAsked(app).slice(0, 30))).toBe(381);

  await askForOlder(app.db, null);
  await app.settled();
  expect(await listedIds(app)).toHaveLength(410);
  expect(idsAsked(app)).toHaveLength(410);
});

test('however the killboard fails, recent killmails show and no character is in error', async () => {
  const pilot = aPilot({ recentKillmailIds: [2], killboardIds: [1, 2] });
  const app = await launch(worldOf([1, 2], pilot));

  for (const killboard of KILLBOARD_FAILURES) {
    const mend = app.standIn.faults.add({ effect: { killboard } });
    app.standIn.log.length = 0;
    await app.advance(3 * MINUTE);
    await app.core.sync.refresh({ sectionIds: ['killboard'] });
    await app.settled();
    expect(new Set(pagesAsked(app))).toEqual(new Set([1]));
    expect(await listedIds(app)).toEqual([2]);
    expect(await readBackfillProgress(app.db, null)).toMatchObject({ hasKillboardFailed: true });
    const statuses = await app.rows('sectionStatuses');
    expect(statuses.filter(({ ownerId, problem }) => ownerId && problem)).toEqual([]);
    mend();
  }

  await app.syncAfter(MINUTE);
  expect(await listedIds(app)).toEqual([2, 1]);
  expect(await readBackfillProgress(app.db, null)).toMatchObject({ hasKillboardFailed: false });
});

test('a character whom the killboard fails on holds nobody else up', async () => {
  const [first, second] = [aPilot(), aPilot({ killboardIds: [1] })];
  const app = await launch(worldOf([1], first, second));
  app.standIn.faults.add({ match: { characterId: first.id }, effect: { killboard: 'errorBody' } });
  await app.advance(MINUTE);
  expect(await listedIds(app)).toEqual([1]);
});

test('switched off, the killboard hears nothing', async () => {
  const app = await launch(worldOf([1, 2], aPilot({ recentKillmailIds: [2], killboardIds: [1] })));
  app.core.settings.setState({ usesKillboard: false });
  await app.syncAfter(2 * HOUR);
  expect(app.requests(KILLBOARD)).toEqual([]);
  expect(await listedIds(app)).toEqual([2]);
});

test('a refused killmail is final, a failing one is retried, and neither blocks the rest', async () => {
  const pilot = aPilot({ recentKillmailIds: range(1, 7) });
  const app = await launch({ ...worldOf(range(1, 6), pilot), signedIn: [] });
  const fail = (id, effect) =>
    app.standIn.faults.add({ match: { path: new RegExp(`^/killmails/${id}/`) }, effect, times: 1 });
  fail(5, { status: 400 });
  fail(4, { status: 404 });
  fail(3, { status: 500 });
  fail(2, { notJson: true });

  await app.signIn(pilot);
  expect(await listedIds(app)).toEqual([1]);
  expect(await readBackfillProgress(app.db, null)).toMatchObject({ refused: 3, delayed: 2 });

  await app.advance(40 * SECOND);
  expect(await listedIds(app)).toEqual([3, 2, 1]);
  await app.syncAfter(2 * HOUR);
  expect(idsAsked(app).sort()).toEqual([1, 2, 2, 3, 3, 4, 5, 6]);
});

test('a run of bad killmails leaves the error budget to everything else', async () => {
  const app = await launch(worldOf([1], aPilot({ recentKillmailIds: range(1, 101) })));
  expect(app.core.progress.getState().hold).toBeNull();
  expect(idsAsked(app)).toHaveLength(30);

  await app.advance(10 * MINUTE);
  expect(await listedIds(app)).toEqual([1]);
});

test('told to slow down, it keeps what arrived and fetches the rest later', async () => {
  const pilot = aPilot({ recentKillmailIds: [1, 2, 3] });
  const app = await launch({ ...worldOf([1, 2, 3], pilot), signedIn: [] });
  const effect = { status: 429, retryAfter: 60 };
  app.standIn.faults.add({ match: { path: /^\/killmails\/1\// }, effect, times: 1 });

  await app.signIn(pilot);
  await app.advance(59 * SECOND);
  expect(await listedIds(app)).toEqual([3, 2]);
  await app.advance(2 * SECOND);
  expect(await listedIds(app)).toEqual([3, 2, 1]);
  expect(idsAsked(app).sort()).toEqual([1, 1, 2, 3]);
});
