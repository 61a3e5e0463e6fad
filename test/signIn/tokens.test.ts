import { sql } from 'kysely';
import { readRoster } from '@/db/roster';
import { HOUR, MINUTE, SECOND } from '@/features/time';
import { keepSynced } from '@/sync/keepSynced';
import { removeCharacter } from '@/sync/signIn/removeCharacter';
import { aPilot } from '~/dev/standIn/world/builders';
import { launch } from '../support/launch';
import { eventually } from '../support/eventually';

const TOKEN = /oauth\/token/;
const savedKeys = (app) => [...app.services.secrets.items.keys()].join();

test('a token is refreshed once, with under a minute left, and the new one is kept', async () => {
  const app = await launch({ pilots: [aPilot()] });
  app.standIn.log.length = 0;

  await app.syncAfter(18 * MINUTE + 58 * SECOND);
  expect(app.requests(TOKEN)).toEqual([]);
  await app.syncAfter(10 * SECOND);
  expect(app.requests(TOKEN)).toHaveLength(1);

  await app.restart();
  await app.syncAfter(HOUR);
  expect(app.requests(TOKEN).map(({ status }) => status)).toEqual([200, 200]);
});

test('only a few tokens rotate at once', async () => {
  const app = await launch({ pilots: Array.from({ length: 10 }, () => aPilot()) });
  app.standIn.faults.add({ match: { service: 'sso' }, effect: { delay: 20 } });

  await app.syncAfter(HOUR);

  expect(app.requests(TOKEN)).toHaveLength(20);
  expect(app.standIn.peakInFlight('sso')).toBeLessThanOrEqual(4);
});

test('a refused refresh signs out that character alone, and keeps its data', async () => {
  const pilots = [aPilot({ wallet: 1 }), aPilot({ wallet: 1 }), aPilot({ wallet: 1 })];
  const [refused] = pilots;
  const app = await launch({ pilots });
  app.standIn.faults.revokeGrant(refused.id);
  for (const pilot of pilots) pilot.wallet = 2;

  await app.syncAfter(5 * MINUTE);
  expect(await readRoster(app.db)).toMatchObject([
    { isSignedOut: 1, wallet: 1 },
    { isSignedOut: 0, wallet: 2 },
    { isSignedOut: 0, wallet: 2 },
  ]);
  await app.syncAfter(HOUR);
  expect(app.requests(TOKEN).filter(({ status }) => status === 400)).toHaveLength(1);

  await removeCharacter(app.core, refused.id);
  expect(savedKeys(app)).not.toContain(String(refused.id));
  await app.signIn(refused);
  expect((await readRoster(app.db)).at(-1)).toMatchObject({
    id: refused.id,
    isSignedOut: 0,
    wallet: 2,
  });
  expect(app.standIn.liveRefreshTokens(refused.id)).toBe(1);
});

test.each([{ status: 503 }, { notJson: true }, { status: 401, body: { error: 'invalid_client' } }])(
  'a refresh that meets %j keeps the token',
  async (effect) => {
    const pilot = aPilot();
    const app = await launch({ pilots: [pilot] });
    app.standIn.faults.add({ match: { service: 'sso' }, times: 1, effect });
    pilot.wallet = 2;

    await app.syncAfter(HOUR);
    await app.syncAfter(HOUR);

    expect(await readRoster(app.db)).toMatchObject([{ isSignedOut: 0, wallet: 2 }]);
  }
);

test('a character removed mid-sync leaves no row and no live token', async () => {
  const pilot = aPilot({ wallet: 1, implants: [9899] });
  const app = await launch({ pilots: [pilot], signedIn: [] });
  const release = app.standIn.faults.add({
    match: { path: /\/(wallet|affiliation)$/ },
    effect: { hang: true },
  });
  await app.startSignIn(pilot);
  await eventually(async () => expect(await app.rows('implants')).toHaveLength(1));

  await removeCharacter(app.core, pilot.id);
  release();
  await app.settled();

  const tables = await sql`select name from sqlite_schema where type = 'table'`.execute(app.db);
  for (const { name } of tables.rows) {
    expect([name, JSON.stringify(await app.rows(name)).includes(pilot.id)]).toEqual([name, false]);
  }
  expect(savedKeys(app)).toBe('');
  await eventually(() => expect(app.standIn.liveRefreshTokens(pilot.id)).toBe(0));
});

test('a token whose character is gone is swept up at launch', async () => {
  const app = await launch({ pilots: [aPilot()] });

  await app.services.sqlite.erase();
  await app.restart();

  await eventually(() => expect(savedKeys(app)).toBe(''));
});

test('a character signed out while a retry is waiting comes to rest', async () => {
  const pilot = aPilot();
  const app = await launch({ pilots: [pilot] });
  app.standIn.faults.add({ match: { path: /\/wallet$/ }, times: 1, effect: { status: 500 } });
  await app.syncAfter(5 * MINUTE);

  app.standIn.faults.revokeGrant(pilot.id);
  await app.advance(MINUTE);

  expect(await readRoster(app.db)).toMatchObject([{ isSignedOut: 1 }]);
});

test('once the player leaves, no further token is rotated until they return', async () => {
  const app = await launch({ pilots: Array.from({ length: 10 }, () => aPilot()) });
  await app.advance(HOUR);
  app.standIn.log.length = 0;
  const release = app.standIn.faults.add({ match: { service: 'sso' }, effect: { hang: true } });
  keepSynced(app.core);
  await eventually(() => expect(app.requests(TOKEN)).toHaveLength(4));

  app.services.presence.sendToBackground();
  release();
  await app.settled();
  expect(app.requests(TOKEN)).toHaveLength(4);

  await app.sync();
  expect(app.requests(TOKEN).map(({ status }) => status)).toEqual(Array(10).fill(200));
});
