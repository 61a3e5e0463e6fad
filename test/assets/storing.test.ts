import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { deleteOwner } from '@/db/owners';
import { HOUR, MINUTE } from '@/features/time';
import { anAssembled, aStack, PYERITE, RIFTER, TRITANIUM } from './goods';
import { launchDirecting, launchOwning, listing, statusOf } from './setUp';

const ASSETS = /\/assets$/;
const stacks = (count, typeId = TRITANIUM) => range(count).map(() => aStack(typeId, 1));
const shownCount = async (app, search = '') => (await listing(app, { search })).totals.itemCount;

test('pages of different snapshots leave the last whole set, until a clean walk', async () => {
  const { app, pilot } = await launchOwning(stacks(4), { pageSize: 3 });
  pilot.assets.push(...stacks(1));
  const mend = app.standIn.faults.add({ match: { path: ASSETS }, effect: { shiftingPages: true } });

  await app.syncAfter(2 * HOUR);
  expect(await shownCount(app)).toBe(4);
  expect(await statusOf(app, pilot)).toMatchObject({ problem: 'shifting' });

  mend();
  await app.syncAfter(15 * MINUTE);
  expect(await shownCount(app)).toBe(5);
  expect(await app.rows('assets')).toHaveLength(5);
});

test('a malformed row is skipped and counted; a malformed reply keeps what is stored', async () => {
  const { app, pilot } = await launchOwning(stacks(3));
  const answerWith = async (body) => {
    app.standIn.faults.add({ match: { path: ASSETS }, effect: { body } });
    await app.syncAfter(2 * HOUR);
    return statusOf(app, pilot);
  };

  expect(await answerWith({ items: [] })).toMatchObject({ problem: 'malformed' });
  expect(await shownCount(app)).toBe(3);

  const [good] = stacks(1);
  const odd = [null, { item_id: 'one' }, aStack(TRITANIUM, -5), aStack(TRITANIUM, 2 ** 53 - 1)];
  expect(await answerWith([good, good, ...odd])).toMatchObject({ problem: null, skippedRows: 4 });
  expect(await shownCount(app)).toBe(1);

  await answerWith([]);
  expect(await shownCount(app)).toBe(0);
});

test('a hangar of 100 pages finishes across restarts, fetching each page once', async () => {
  const path = /corporations\/\d+\/assets$/;
  const { app, director } = await launchDirecting({ assets: stacks(1000) }, { pageSize: 10 });
  const cutOffAt = (page) =>
    app.standIn.faults.add({ match: { path, page }, effect: { status: 500 } });

  cutOffAt(30);
  await app.linkDirector(director);
  await app.restart();
  cutOffAt(70);
  await app.syncAfter(5 * MINUTE);
  expect(await shownCount(app)).toBe(0);
  await app.restart();
  await app.syncAfter(5 * MINUTE);

  expect(await shownCount(app)).toBe(1000);
  expect(app.requests(path).filter(({ status }) => status !== 500)).toHaveLength(100);
});

test('a write that stops half way shows nothing of itself, and is cleared away', async () => {
  const { app, pilot } = await launchOwning(stacks(2));
  pilot.assets = stacks(12_000, PYERITE);
  await sql`create trigger diskFull before insert on assets when new.position = 11000
    begin select raise(fail, 'full'); end`.execute(app.db);

  await app.syncAfter(2 * HOUR);
  expect(await statusOf(app, pilot)).toMatchObject({ problem: 'storage' });
  expect((await app.rows('assets')).length).toBeGreaterThan(2);
  expect([await shownCount(app), await shownCount(app, 'pyerite')]).toEqual([2, 0]);

  await sql`drop trigger diskFull`.execute(app.db);
  await app.restart();
  await app.syncAfter(15 * MINUTE);
  expect([await shownCount(app, 'pyerite'), await shownCount(app, 'trit')]).toEqual([12_000, 0]);
  expect(await app.rows('assets')).toHaveLength(12_000);
});

test('a failed write of a short list keeps the last, and a long list can shrink to it', async () => {
  const { app, pilot } = await launchOwning(stacks(12_000));
  const replaceWith = async (assets) => {
    pilot.assets = assets;
    await app.syncAfter(2 * HOUR);
    return [
      await shownCount(app, 'trit'),
      await shownCount(app, 'pyerite'),
      (await app.rows('assets')).length,
    ];
  };

  expect(await replaceWith(stacks(2, PYERITE))).toEqual([0, 2, 2]);
  expect(await replaceWith(stacks(3))).toEqual([3, 0, 3]);
  await sql`create trigger diskFull before insert on assets when new.position = 4
    begin select raise(fail, 'full'); end`.execute(app.db);
  expect(await replaceWith(stacks(5, PYERITE))).toEqual([3, 0, 3]);
});

test('nothing of a removed owner’s goods remains', async () => {
  const { app, pilot } = await launchOwning([anAssembled(RIFTER)]);
  const tables = [
    'inventories',
    'hangars',
    'assets',
    'assetNames',
    'assetNameChecks',
    'assetStock',
  ];
  const counts = () => Promise.all(tables.map(async (table) => (await app.rows(table)).length));
  expect(await counts()).toEqual([1, 1, 1, 1, 1, 1]);

  await deleteOwner(app.db, pilot.id);

  expect(await counts()).toEqual([0, 0, 0, 0, 0, 0]);
});
