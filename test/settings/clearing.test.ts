import { difference } from 'es-toolkit';
import { sql } from 'kysely';
import { assetRows } from '@/db/assets/rows';
import { readRoster } from '@/db/roster';
import { ALL_TABLES, tablesOfKind } from '@/db/tableKinds';
import { listTransactions } from '@/db/wallet/transactions';
import { DEFAULT_SETTINGS } from '@/features/settings/settings';
import { DAY, MINUTE } from '@/features/time';
import { clearCache, removeAllData } from '@/sync/clearing';
import { aPilot } from '~/dev/standIn/world/builders';
import { STRANGER } from '~/dev/standIn/world/killmailBuilders';
import { aTransaction } from '~/dev/standIn/world/tradeBuilders';
import { eventually } from '../support/eventually';
import { launch, NOW } from '../support/launch';
import { filledAmong, launchVeteran, rowsOf } from './veteran';
import { ALL_TRANSACTIONS } from '../support/ledgerFilters';

// These number their rows as they come, so they are compared through what a screen reads.
const RENUMBERED = ['inventories', 'hangars', 'assets'];

const everything = async (app) => ({
  ...(await rowsOf(app, difference(ALL_TABLES, RENUMBERED))),
  assets: await assetRows(app.db, { ownerIds: null, search: '' }).orderBy('itemId').execute(),
});

test('every table in the database is classed', async () => {
  const { db } = await launch();
  const { rows } = await sql`select name from sqlite_schema
    where type = 'table' and name not like 'sqlite%'`.execute(db);

  expect(rows.map(({ name }) => name).sort()).toEqual([...ALL_TABLES].sort());
});

describe('Clear cache', () => {
  test('is followed by a refill that leaves the database as it was', async () => {
    const app = await launchVeteran();
    const before = await everything(app);
    const askedBefore = app.requests().length;

    await clearCache(app.core);
    await app.settled();

    expect(await everything(app)).toEqual(before);
    const refill = app.requests().slice(askedBefore);
    expect(refill.filter(({ path }) => path.endsWith('/skills'))).toHaveLength(4);
    expect(refill.filter(({ isConditional }) => isConditional)).toEqual([]);
  });

  test("offline, keeps the player's own data and calls nobody idle", async () => {
    const app = await launchVeteran();
    const kept = difference(tablesOfKind('own'), ['characters']);
    const before = await rowsOf(app, kept);
    const order = (await readRoster(app.db)).map(({ id }) => id);
    app.core.progress.setState({ isOnline: false });

    await clearCache(app.core);

    expect(await rowsOf(app, kept)).toEqual(before);
    expect(await filledAmong(app, tablesOfKind('cache'))).toEqual([
      'heldPages',
      'priceList',
      'wantedNames',
      'wantedStructures',
    ]);
    for (const { path } of await app.rows('heldPages')) expect(path).toContain('/universe/types/');
    expect(await app.rows('priceList')).toEqual([{ edition: 0 }]);
    expect(await readRoster(app.db)).toMatchObject(
      order.map((id) => ({ id, isQueueKnown: 0, isSignedOut: 0 }))
    );
  });

  test('names again the rows that the game no longer serves', async () => {
    const pilot = aPilot({ transactions: [aTransaction(NOW - DAY, { client_id: STRANGER.id })] });
    const app = await launch({ pilots: [pilot], names: [STRANGER] });
    pilot.transactions = [];
    await app.advance(DAY);

    await clearCache(app.core);
    await app.settled();

    expect(await listTransactions(app.db, ALL_TRANSACTIONS, 9)).toMatchObject([
      { clientName: STRANGER.name },
    ]);
  });
});

describe('Remove all data', () => {
  test('leaves the app as installed, and ready for a sign-in', async () => {
    const installed = await rowsOf(await launch(), ALL_TABLES);
    const app = await launchVeteran();
    const { secrets, preferences, notifier, files } = app.services;
    await app.core.signIn.start({ open: async () => null });
    await app.core.reminders.reschedule();
    await files.share({ name: 'left-behind.csv' }, async () => {});
    expect(notifier.pending()).not.toEqual([]);
    expect(preferences.items.size).toBeGreaterThan(1);

    await removeAllData(app.core);
    await app.settled();
    await eventually(() => expect(app.requests(/revoke/)).toHaveLength(4));
    await app.advance(MINUTE);

    expect(await rowsOf(app, ALL_TABLES)).toEqual(installed);
    expect((await sql`pragma freelist_count`.execute(app.db)).rows).toEqual([
      { freelist_count: 0 },
    ]);
    expect(app.core.settings.getState()).toEqual(DEFAULT_SETTINGS);
    expect([...secrets.items, ...preferences.items]).toEqual([]);
    expect([...notifier.state.scheduled, ...files.state.shared]).toEqual([]);

    const [pilot] = app.world.pilots;
    await app.signIn(pilot);
    expect(await readRoster(app.db)).toMatchObject([{ name: pilot.name, wallet: pilot.wallet }]);
  });

  test('lets nothing in from a sync that was under way', async () => {
    const pilot = aPilot({ wallet: 5 });
    const app = await launch({ pilots: [pilot], signedIn: [] });
    const answer = app.standIn.faults.add({ match: { service: 'esi' }, effect: { hang: true } });
    await app.startSignIn(pilot);
    await eventually(() => expect(app.requests(/wallet$/)).toHaveLength(1));

    await removeAllData(app.core);
    answer();
    await app.settled();

    const others = [...tablesOfKind('own'), ...tablesOfKind('cache')];
    expect(JSON.stringify(await rowsOf(app, others))).not.toContain(String(pilot.id));
  });

  test('still removes the tokens when another step fails, and reports that', async () => {
    const app = await launch({ pilots: [aPilot()] });
    app.services.notifier.clearAll = () => Promise.reject(new Error('Refused'));

    await expect(removeAllData(app.core)).rejects.toThrow('Refused');

    expect([...app.services.secrets.items]).toEqual([]);
  });
});
