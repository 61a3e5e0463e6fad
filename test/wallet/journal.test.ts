import { range } from 'es-toolkit';
import { deleteOwner } from '@/db/owners';
import { listJournal, readCashFlow, totalJournal } from '@/db/wallet/journal';
import { gameDayStart } from '@/features/gameDayStart';
import { DAY, HOUR, MINUTE } from '@/features/time';
import { aCorporation, aPilot } from '~/dev/standIn/world/builders';
import { aJournalEntry } from '~/dev/standIn/world/tradeBuilders';
import { launch, NOW } from '../support/launch';
import { WHOLE_JOURNAL } from '../support/ledgerFilters';

const totals = (app, filter) => totalJournal(app.db, { ...WHOLE_JOURNAL, ...filter });
const entries = (app, filter) => listJournal(app.db, { ...WHOLE_JOURNAL, ...filter }, 50);
const statusOf = async (app) =>
  (await app.rows('sectionStatuses')).find(({ sectionId }) => sectionId === 'journal');

function payment(from, to, ref_type, amount) {
  const paid = aJournalEntry(NOW - HOUR, {
    ref_type,
    amount: -amount,
    first_party_id: from.id,
    second_party_id: to.id,
  });
  return [[paid], [{ ...paid, amount }]];
}

test('entries outlive the 30 days that the game serves, over many pages', async () => {
  const pilot = aPilot({
    journal: range(1200).map((age) => aJournalEntry(NOW - age * 10 * MINUTE)),
  });
  const app = await launch({ pilots: [pilot], pageSize: 500 });

  pilot.journal = [aJournalEntry(NOW + 40 * DAY, { amount: -7 })];
  await app.syncAfter(40 * DAY);

  expect(await totals(app)).toEqual({ count: 1201, income: 1_200_000, spending: 7 });
});

test('a gift counts as neither for just as long as both characters are on the roster', async () => {
  const [giver, taker] = [aPilot(), aPilot()];
  [giver.journal, taker.journal] = payment(giver, taker, 'player_donation', 500);
  const app = await launch({ pilots: [giver, taker], signedIn: [giver] });
  expect(await totals(app)).toEqual({ count: 1, income: 0, spending: 500 });

  await app.signIn(taker);
  expect(await totals(app)).toEqual({ count: 2, income: 0, spending: 0 });
  expect(await entries(app, { flow: 'transfers' })).toHaveLength(2);
  expect(await entries(app, { flow: 'income' })).toEqual([]);

  await deleteOwner(app.db, giver.id);
  expect(await totals(app)).toEqual({ count: 1, income: 500, spending: 0 });
});

test('a move between divisions counts as neither, but escrow paid to oneself is spending', async () => {
  const corporation = aCorporation({
    divisions: { wallet: [{ division: 1 }, { division: 3, name: 'Fuel' }] },
  });
  const director = aPilot({ corporationId: corporation.id, roles: ['Director'] });
  const { journals } = corporation;
  [journals[1], journals[3]] = payment(
    corporation,
    corporation,
    'corporation_account_withdrawal',
    900
  );
  [journals[2]] = payment(director, corporation, 'market_escrow', 40);
  [director.journal] = payment(director, director, 'market_escrow', 2);
  const app = await launch({ pilots: [director], corporations: [corporation] });
  await app.linkDirector(director);

  expect(await totals(app)).toEqual({ count: 4, income: 0, spending: 42 });
  expect(await entries(app, { division: 3 })).toMatchObject([
    { divisionName: 'Fuel', amount: 900, isTransfer: 1 },
  ]);
});

test('an odd row is skipped and counted, and a malformed reply keeps what is stored', async () => {
  const sale = aJournalEntry(NOW);
  const tax = { ...sale, ref_type: 'transaction_tax', amount: -36 };
  const bare = aJournalEntry(NOW, { amount: undefined, balance: undefined });
  const app = await launch({
    pilots: [aPilot({ journal: [sale, tax, bare, { ...sale, date: 'soon' }] })],
  });
  expect(await statusOf(app)).toMatchObject({ problem: null, skippedRows: 1 });

  app.standIn.faults.add({ match: { path: /journal$/ }, effect: { body: { rows: 'none' } } });
  await app.syncAfter(2 * HOUR);

  expect(await statusOf(app)).toMatchObject({ problem: 'malformed' });
  expect(await totals(app)).toEqual({ count: 3, income: 1000, spending: 36 });
  expect((await entries(app))[0]).toMatchObject({ amount: null, balance: null });
});

test('a search reads the words on screen, and takes % and _ as plain text', async () => {
  const journal = [
    aJournalEntry(NOW, { ref_type: 'transaction_tax', description: 'Paid to the SCC', amount: -1 }),
    aJournalEntry(NOW, { ref_type: 'player_donation', reason: "Ana's 10% cut", amount: 2 }),
    aJournalEntry(NOW, { reason: '3744: 2,18085: 1', amount: 3 }),
  ];
  const app = await launch({ pilots: [aPilot({ journal })] });
  const found = async (search) => (await entries(app, { search })).map(({ amount }) => amount);

  expect(await found(' scc  SALES ')).toEqual([-1]);
  expect(await found('ana’s')).toEqual([2]);
  expect(await found('%')).toEqual([2]);
  expect(await found('_')).toEqual([]);
  expect(await found('3744')).toEqual([]);
  expect(await totals(app, { search: 'pirates' })).toEqual({ count: 2, income: 5, spending: 0 });
  expect(await totals(app, { kinds: ['bounty_prizes'] })).toEqual({
    count: 1,
    income: 3,
    spending: 0,
  });
});

test('the chart of a dormant wallet ends on its latest entry', async () => {
  const latest = Date.parse('2020-03-08T12:00:00Z');
  const journal = [0, 29, 30].map((age) => aJournalEntry(latest - age * DAY));
  const app = await launch({ pilots: [aPilot({ journal })] });

  expect(await readCashFlow(app.db, null, gameDayStart(NOW))).toMatchObject({
    lastDay: '2020-03-08',
    income: { sources: [{ kind: 'bounty_prizes', value: 2000 }] },
  });
});
