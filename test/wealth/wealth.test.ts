import { range } from 'es-toolkit';
import { insertRows } from '@/db/bulk';
import { hasSnapshotBefore, listSnapshots, readWealth } from '@/db/wealth';
import { DAY, gameDay, HOUR, MINUTE } from '@/features/time';
import { changeAlong, wealthLine } from '@/features/wealth/history';
import { removeCharacter } from '@/sync/signIn/removeCharacter';
import { aPilot } from '~/dev/standIn/world/builders';
import { launch, NOW } from '../support/launch';
import { aStack, pricedAt } from './holdings';

const TODAY = '2027-01-08';
const TOMORROW = '2027-01-09';

async function launchPilot(fields) {
  const pilot = aPilot({ wallet: 1_000_000, assets: [aStack(10)] });
  return { pilot, app: await launch({ pilots: [pilot], prices: pricedAt(5000), ...fields }) };
}

test('wealth is the wallet plus assets at their average price', async () => {
  const { app } = await launchPilot();
  expect(await readWealth(app.db)).toMatchObject([
    { wallet: 1_000_000, assets: 50_000, total: 1_050_000, isWhole: true },
  ]);
});

test('a blueprint copy adds nothing, whatever its original costs', async () => {
  const copy = { ...aStack(1), type_id: 688, is_singleton: true, is_blueprint_copy: true };
  const app = await launch({
    pilots: [aPilot({ wallet: 1000, assets: [copy] })],
    prices: [{ type_id: 688, average_price: 1_300_000_000 }],
  });
  expect(await readWealth(app.db)).toMatchObject([{ total: 1000, isWhole: true }]);
});

test('each day keeps one snapshot, from its last sync', async () => {
  const { app, pilot } = await launchPilot();
  pilot.wallet = 2_000_000;
  app.world.prices = pricedAt(6000);
  await app.syncAfter(2 * HOUR);
  await app.syncAfter(DAY);

  expect(await app.rows('wealthSnapshots')).toEqual([
    { ownerId: pilot.id, day: TODAY, wallet: 2_000_000, assets: 60_000 },
    { ownerId: pilot.id, day: TOMORROW, wallet: 2_000_000, assets: 60_000 },
  ]);
});

test('an unchanged snapshot is not written again', async () => {
  const { app } = await launchPilot();
  const written = [];
  app.core.onWritten((tables) => written.push(...tables));
  await app.syncAfter(2 * HOUR);

  expect(written).toContain('sectionStatuses');
  expect(written).not.toContain('wealthSnapshots');
});

describe.each([/\/wallet$/, /\/assets$/, /\/prices$/])('while %s fails', (path) => {
  const breakRoute = (app) => app.standIn.faults.add({ match: { path }, effect: { status: 500 } });

  test('a new character has no snapshot until it mends', async () => {
    const { app, pilot } = await launchPilot({ signedIn: [] });
    const mend = breakRoute(app);
    await app.signIn(pilot);
    expect(await app.rows('wealthSnapshots')).toEqual([]);
    expect(await readWealth(app.db)).toMatchObject([{ isWhole: false }]);

    mend();
    await app.advance(MINUTE);
    expect(await app.rows('wealthSnapshots')).toMatchObject([
      { wallet: 1_000_000, assets: 50_000 },
    ]);
  });

  test('yesterday’s figures are not taken for today’s', async () => {
    const { app } = await launchPilot();
    breakRoute(app);
    await app.syncAfter(DAY);
    expect(await app.rows('wealthSnapshots')).toMatchObject([{ day: TODAY }]);
  });
});

test('one character’s failure costs the others no snapshot', async () => {
  const [healthy, broken] = [aPilot(), aPilot()];
  const app = await launch({ pilots: [healthy, broken], prices: pricedAt(5000) });
  app.standIn.faults.add({
    match: { path: /\/assets$/, characterId: broken.id },
    effect: { status: 500 },
  });
  await app.syncAfter(DAY);

  const taken = (await app.rows('wealthSnapshots')).filter(({ day }) => day === TOMORROW);
  expect(taken).toMatchObject([{ ownerId: healthy.id }]);
});

test('adding a character is no profit, and removing it no loss', async () => {
  const { app, pilot } = await launchPilot();
  const tycoon = aPilot({ wallet: 90_000_000_000 });
  const change = async () =>
    changeAlong(
      wealthLine(
        await listSnapshots(app.db, { ownerIds: null, range: 'month', today: TOMORROW }),
        0
      )
    );

  pilot.wallet += 500;
  await app.syncAfter(DAY);
  app.world.pilots.push(tycoon);
  await app.signIn(tycoon);
  expect(await app.rows('wealthSnapshots')).toHaveLength(3);
  expect(await change()).toEqual({ amount: 500, days: 1 });

  await removeCharacter(app.core, tycoon.id);
  expect(await app.rows('wealthSnapshots')).toHaveLength(2);
  expect(await change()).toEqual({ amount: 500, days: 1 });
});

test('a long history is read a step at a time', async () => {
  const { app, pilot } = await launchPilot();
  const daysAgo = (days) => gameDay(NOW - days * DAY);
  const read = (chosen, ownerIds = null) =>
    listSnapshots(app.db, { ownerIds, range: chosen, today: TODAY });
  expect(await hasSnapshotBefore(app.db, daysAgo(30))).toBe(false);

  const past = range(1, 500).map((age) => ({
    ownerId: pilot.id,
    day: daysAgo(age),
    wallet: age,
    assets: 1000,
  }));
  await insertRows(app.db, 'wealthSnapshots', past);

  expect(await hasSnapshotBefore(app.db, daysAgo(30))).toBe(true);
  expect(await read('month')).toHaveLength(31);
  expect(await read('month', [pilot.id + 1])).toEqual([]);
  expect(await read('year')).toHaveLength(53);
  expect(await read('year')).toContainEqual({ ownerId: pilot.id, day: daysAgo(7), total: 1007 });
  expect(changeAlong(wealthLine(await read('quarter'), 0))).toEqual({
    amount: 1_050_000 - 1090,
    days: 90,
  });
});
