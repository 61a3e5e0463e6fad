import { gunzipSync } from 'node:zlib';
import { difference, range } from 'es-toolkit';
import fc from 'fast-check';
import { sql } from 'kysely';
import { createAccount, listAccounts } from '@/db/accounts';
import { insertRows } from '@/db/bulk';
import { insertPlan, readPlans, renamePlan } from '@/db/plans';
import { enrolCharacter, readRoster } from '@/db/roster';
import { tablesOfKind } from '@/db/tableKinds';
import { storeJournal } from '@/db/wallet/store';
import { listTransactions } from '@/db/wallet/transactions';
import { DAY, gameDay } from '@/features/time';
import { removeAllData } from '@/sync/clearing';
import { aPilot, JITA } from '~/dev/standIn/world/builders';
import { aMiningEntry, VELDSPAR } from '~/dev/standIn/world/industryBuilders';
import { STRANGER } from '~/dev/standIn/world/killmailBuilders';
import { aTransaction } from '~/dev/standIn/world/tradeBuilders';
import { directorIn, filledAmong, launchVeteran, rowsOf } from '../settings/veteran';
import { launch, NOW } from '../support/launch';
import { aCharacter, aProfile, backUp, fileOf, restore } from './files';
import { ALL_TRANSACTIONS } from '../support/ledgerFilters';

const CARRIED_WHOLE = difference(tablesOfKind('own'), ['characters', 'bookedReminders']);

test("a backup carries all of the player's own data, and no token", async () => {
  const app = await launchVeteran();
  expect(await filledAmong(app, CARRIED_WHOLE)).toEqual(CARRIED_WHOLE);
  const before = await rowsOf(app, CARRIED_WHOLE);
  const roster = await readRoster(app.db);
  const settings = app.core.settings.getState();

  const bytes = await backUp(app);
  for (const { id } of roster) {
    const token = app.services.secrets.items.get(`refreshToken.${id}`);
    expect(gunzipSync(bytes).toString()).not.toContain(token);
  }
  await removeAllData(app.core);
  await restore(app, bytes);

  expect(await rowsOf(app, CARRIED_WHOLE)).toEqual(before);
  expect(app.core.settings.getState()).toEqual(settings);
  expect(await readRoster(app.db)).toMatchObject(
    roster.map(({ id, name }) => ({ id, name, isSignedOut: 1 }))
  );

  for (const pilot of app.world.pilots) {
    await app.signIn(pilot, { intent: { kind: 'reauthorise', characterId: pilot.id } });
  }
  expect(await rowsOf(app, CARRIED_WHOLE)).toEqual(before);
  expect(await app.rows('walletBalances')).toContainEqual(
    expect.objectContaining({ ownerId: directorIn(app.world).corporationId })
  );
});

test('any history comes back as it was, and a second restore adds nothing', async () => {
  const app = await launch();
  app.core.progress.setState({ isOnline: false });
  const ownerId = 2_110_000_001;
  const isk = fc.bigInt(-(10n ** 16n), 10n ** 16n).map((cents) => Number(cents) / 100);
  const at = fc.integer({ min: 0, max: 400 }).map((days) => NOW - days * DAY);
  const text = fc.string({ unit: 'binary' }).map((each) => each.replaceAll('\0', ''));
  const entry = fc.record({
    ownerId: fc.constant(ownerId),
    division: fc.nat(7),
    entryId: fc.maxSafeNat(),
    at,
    kind: fc.constantFrom('player_donation', 'bounty_prizes'),
    amount: fc.option(isk),
    balance: fc.option(isk),
    description: text,
    reason: fc.option(text),
    firstPartyId: fc.option(fc.nat()),
    secondPartyId: fc.option(fc.nat()),
  });
  const snapshot = fc.record({
    ownerId: fc.constant(ownerId),
    day: at.map(gameDay),
    wallet: isk,
    assets: isk,
  });

  await fc.assert(
    fc
      .asyncProperty(
        text,
        fc.array(entry),
        fc.array(snapshot),
        async (name, entries, snapshots) => {
          await enrolCharacter(app.db, { characterId: ownerId, name, ownerHash: 'h', scopes: [] });
          await storeJournal(app.db, entries);
          await insertRows(app.db, 'wealthSnapshots', snapshots);
          const before = await rowsOf(app, CARRIED_WHOLE);
          const bytes = await backUp(app);

          await restore(app, bytes);
          expect(await rowsOf(app, CARRIED_WHOLE)).toEqual(before);
          await app.db.deleteFrom('owners').execute();
          await restore(app, bytes);
          expect(await rowsOf(app, CARRIED_WHOLE)).toEqual(before);
        }
      )
      .afterEach(async () => void (await app.db.deleteFrom('owners').execute())),
    { seed: 1, numRuns: 30 }
  );
});

test('a restore deletes and overwrites nothing that is on the device', async () => {
  const pilot = aPilot({ mining: [aMiningEntry(NOW, 900)] });
  const other = aPilot();
  const app = await launch({ pilots: [other, pilot] });
  const plan = { id: 'p', name: 'Old name', characterId: pilot.id, createdAt: NOW, steps: [] };
  const account = { id: 'here', name: 'Main', trainingSlots: 1, memberIds: [pilot.id] };
  await insertPlan(app.db, plan);
  await renamePlan(app.db, 'p', 'New name');
  await createAccount(app.db, account);
  const mined = { characterId: pilot.id, systemId: JITA, typeId: VELDSPAR, quantity: 5 };
  const profile = aProfile({
    characters: [aCharacter(7), { ...aCharacter(pilot.id), ownerHash: 'an earlier account' }],
    accounts: [{ ...account, id: 'there', memberIds: [pilot.id, 7] }],
    plans: [plan, { ...plan, id: 'q', name: 'Second' }],
  });
  const rows = [NOW - 90 * DAY, NOW].map((time) => ({ ...mined, day: gameDay(time) }));

  await restore(app, fileOf(profile, { history: 'mining', rows }));
  await app.signIn(pilot);

  expect(await readRoster(app.db)).toMatchObject([
    { id: 7, isSignedOut: 1 },
    { name: pilot.name, isSignedOut: 0 },
    { name: other.name, isSignedOut: 0 },
  ]);
  expect(await app.rows('miningEntries')).toMatchObject([{ quantity: 5 }, { quantity: 900 }]);
  expect(await readPlans(app.db)).toMatchObject([{ name: 'New name' }, { name: 'Second' }]);
  expect(await listAccounts(app.db)).toMatchObject([
    account,
    { name: 'Account 2', memberIds: [7] },
  ]);
});

test('the roster stops at 100, and what belongs to those left out stays out', async () => {
  const app = await launch({ pilots: [aPilot()] });
  const profile = aProfile({
    characters: range(1, 101).map(aCharacter),
    directors: [{ characterId: 100, corporationId: 500, corporationName: 'Left out' }],
    plans: [{ id: 'p', name: 'Theirs', characterId: 100, createdAt: NOW, steps: [] }],
  });
  const rows = [99, 100, 500].map((ownerId) => ({
    ownerId,
    day: '2026-01-01',
    wallet: 1,
    assets: 0,
  }));

  await restore(app, fileOf(profile, { history: 'wealth', rows }));

  expect(await app.rows('owners')).toHaveLength(100);
  expect((await app.rows('wealthSnapshots')).filter(({ wallet }) => wallet)).toEqual([rows[0]]);
  expect(await readPlans(app.db)).toMatchObject([{ characterId: null }]);
});

test('restored rows get their names before anyone signs in', async () => {
  const pilot = aPilot({ transactions: [aTransaction(NOW - DAY, { client_id: STRANGER.id })] });
  const bytes = await backUp(await launch({ pilots: [pilot], names: [STRANGER] }));
  const app = await launch({ names: [STRANGER] });

  await restore(app, bytes);

  expect(await listTransactions(app.db, ALL_TRANSACTIONS, 9)).toMatchObject([
    { clientName: STRANGER.name },
  ]);
});

test('a restore that fails part-way changes nothing', async () => {
  const app = await launch();
  await sql`create trigger fullDisk before insert on wealthSnapshots
    begin select raise(abort, 'disk is full'); end`.execute(app.db);
  const profile = aProfile({ characters: [aCharacter(7)], settings: { refreshMinutes: 60 } });
  const rows = [{ ownerId: 7, day: '2026-01-01', wallet: 1, assets: 0 }];

  await expect(restore(app, fileOf(profile, { history: 'wealth', rows }))).rejects.toThrow('full');

  expect(await filledAmong(app, tablesOfKind('own'))).toEqual([]);
  expect(app.core.settings.getState().refreshMinutes).toBe(30);
});
