import { sql } from 'kysely';
import { readRoster } from '@/db/roster';
import { readStatus } from '@/db/sync/sectionStatuses';
import { hasFailed } from '@/features/sync/sectionStatus';
import { causeOf } from '@/features/sync/wording';
import { DAY, HOUR, MINUTE, SECOND } from '@/features/time';
import { aPilot } from '~/dev/standIn/world/builders';
import { launch } from '../support/launch';

const WALLET = /\/wallet$/;
const problemsIn = async (app) =>
  (await app.rows('sectionStatuses')).filter((each) => each.problem);

test('a server error is retried after 30 and 120 seconds, and then shown', async () => {
  const pilot = aPilot();
  const app = await launch({ pilots: [pilot], signedIn: [] });
  app.standIn.faults.add({ match: { path: WALLET }, effect: { status: 500 } });

  await app.signIn(pilot);
  await app.advance(149 * SECOND);
  expect(hasFailed(await readStatus(app.db, pilot.id, 'balances'))).toBe(false);
  await app.advance(10 * MINUTE);

  const [first, ...retries] = app.requests(WALLET).map(({ time }) => time);
  expect(retries.map((time) => (time - first) / SECOND)).toEqual([30, 150]);
  const status = await readStatus(app.db, pilot.id, 'balances');
  expect(hasFailed(status)).toBe(true);
  expect(causeOf(status)).toBe('The game’s server had an error (500)');
});

test('one route failing for days leaves everything else fresh, and recovers', async () => {
  const [unlucky, other] = [aPilot({ wallet: 1 }), aPilot({ wallet: 1 })];
  const app = await launch({ pilots: [unlucky, other] });
  const match = { path: WALLET, characterId: unlucky.id };
  const mend = app.standIn.faults.add({ match, effect: { status: 500 } });
  unlucky.wallet = other.wallet = 2;
  unlucky.skills.total_sp = 500;

  for (let day = 0; day < 3; day++) await app.syncAfter(DAY);

  expect(await problemsIn(app)).toMatchObject([{ ownerId: unlucky.id, sectionId: 'balances' }]);
  expect(await readRoster(app.db)).toMatchObject([{ wallet: 1, reportedSp: 500 }, { wallet: 2 }]);
  mend();
  await app.syncAfter(MINUTE);
  expect(await problemsIn(app)).toEqual([]);
});

test('only a failed write is blamed on the device’s storage', async () => {
  const pilot = aPilot();
  const app = await launch({ pilots: [pilot] });
  await sql`drop table skillTotals`.execute(app.db);
  jest.spyOn(app.core.api.killboard, 'listPage').mockRejectedValue(new TypeError());
  pilot.skills.total_sp += 1;

  await app.syncAfter(2 * MINUTE);

  expect(await problemsIn(app)).toMatchObject([
    { sectionId: 'killboard', problem: 'unexpected' },
    { sectionId: 'skills', problem: 'storage' },
  ]);
});

test('a pilot who flies nothing has no ship and no error', async () => {
  const pilot = aPilot({ ship: { ship_item_id: 1e12 + 1, ship_type_id: 587, ship_name: 'Rust' } });
  const app = await launch({ pilots: [pilot] });
  expect(await app.rows('flownShips')).toMatchObject([{ name: 'Rust' }]);

  pilot.ship = null;
  await app.syncAfter(MINUTE);

  expect(await app.rows('flownShips')).toEqual([]);
  expect(await problemsIn(app)).toEqual([]);
});

test.each([{ notJson: true }, { body: { error: 'no' } }, { body: null }])(
  'a reply spoilt by %j keeps the stored figure and shows its cause',
  async (effect) => {
    const app = await launch({ pilots: [aPilot({ wallet: 7 })] });
    app.standIn.faults.add({ match: { path: WALLET }, effect });

    await app.syncAfter(3 * MINUTE);

    expect(await readRoster(app.db)).toMatchObject([{ wallet: 7 }]);
    expect((await problemsIn(app)).filter(hasFailed)).toMatchObject([{ problem: 'malformed' }]);
  }
);

test.each([
  ['downtime', 20 * HOUR + MINUTE, { downtime: true }],
  ['outage', 5 * MINUTE, { downtime: true }],
  ['unreachable', 5 * MINUTE, { noNetwork: true }],
  ['unreachable', HOUR, { noNetwork: true }],
])('%s is sat out with one probe for everyone', async (reason, wait, effect) => {
  const pilots = [aPilot(), aPilot(), aPilot()];
  const app = await launch({ pilots });
  await app.advance(wait);
  const mend = app.standIn.faults.add({ effect });
  app.core.settings.setState({ usesKillboard: false });
  pilots[0].wallet = 9;

  await app.sync();
  app.standIn.log.length = 0;
  await app.advance(5 * MINUTE);

  expect(app.core.progress.getState().hold.reason).toBe(reason);
  expect(app.requests().map(({ path }) => path)).toEqual(Array(10).fill('/status'));
  mend();
  await app.advance(MINUTE);
  expect(app.core.progress.getState().hold).toBeNull();
  expect(await problemsIn(app)).toEqual([]);
  expect((await readRoster(app.db))[0].wallet).toBe(9);
});
