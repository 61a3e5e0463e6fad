import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { parse } from 'papaparse';
import { csvLines } from '@/features/csv/sheet';
import { DAY, gameDay, MINUTE } from '@/features/time';
import { shareCsv } from '@/sync/csv';
import { aPilot } from '~/dev/standIn/world/builders';
import { aMiningEntry, VELDSPAR } from '~/dev/standIn/world/industryBuilders';
import { aJournalEntry, aTransaction } from '~/dev/standIn/world/tradeBuilders';
import {
  AMARR_ACADEMY,
  anAssembled,
  aStack,
  JITA_NAME,
  RIFTER,
  somePrices,
  TRITANIUM,
  within,
} from '../assets/goods';
import { launch, NOW } from '../support/launch';
import { ALL_TRANSACTIONS, WHOLE_JOURNAL } from '../support/ledgerFilters';

async function exported(app, sheet, filter) {
  await shareCsv(app.core, sheet, filter);
  const { name, bytes } = app.services.files.state.shared.at(-1);
  expect(name).toBe(`muster-${sheet}-2027-01-08.csv`);
  expect(bytes.toString('hex', 0, 3)).toBe('efbbbf');
  const { data, errors } = parse(bytes.toString(), { header: true, skipEmptyLines: true });
  expect(errors).toEqual([]);
  return data;
}

test('assets have names, and a ship named like a formula stays text', async () => {
  const ship = anAssembled(RIFTER);
  const pilot = aPilot({
    name: 'Zoë Okonde',
    assets: [ship, aStack(TRITANIUM, 10, within(ship, 'Cargo'))],
    assetNames: { [ship.item_id]: '=1+1' },
  });
  const app = await launch({ pilots: [pilot], prices: somePrices() });

  expect(await exported(app, 'assets', { ownerIds: null, search: '' })).toMatchObject([
    { Owner: 'Zoë Okonde', Item: 'Rifter', Name: "'=1+1", 'Value (ISK)': '400000' },
    { Item: 'Tritanium', Quantity: '10', 'Value (ISK)': '50', Location: JITA_NAME },
  ]);
  expect(await exported(app, 'assets', { ownerIds: null, search: 'trit' })).toHaveLength(1);
});

test('each asset comes once, from large hangars and small', async () => {
  const stacks = (count, more) =>
    range(1, count + 1).map((units) => aStack(TRITANIUM, units, more));
  const pilots = [2300, 3].map((count) =>
    aPilot({ assets: [...stacks(count), ...stacks(4, { location_id: AMARR_ACADEMY })] })
  );
  const app = await launch({ pilots });
  const held = pilots.flatMap(({ assets }) => assets);

  const rows = await exported(app, 'assets', { ownerIds: null, search: '' });

  expect(rows).toHaveLength(held.length);
  expect(sumBy(rows, (row) => Number(row.Quantity))).toBe(sumBy(held, (each) => each.quantity));
  expect(await exported(app, 'assets', { ownerIds: [pilots[1].id], search: '' })).toHaveLength(7);
});

test('the journal comes whole and newest first, even with a page of entries in one second', async () => {
  const minutes = [...range(0, 700), ...Array(1200).fill(700), ...range(701, 1200)];
  const journal = minutes.map((ago, index) =>
    aJournalEntry(NOW - ago * MINUTE, { id: 9000 - index, amount: index - 1.5 })
  );
  const app = await launch({ pilots: [aPilot({ journal })] });

  const rows = await exported(app, 'journal', WHOLE_JOURNAL);

  expect(rows.map((row) => Number(row['Amount (ISK)']))).toEqual(
    journal.map((each) => each.amount)
  );
  expect(
    await exported(app, 'journal', { ...WHOLE_JOURNAL, flow: 'spending', search: 'pirates' })
  ).toMatchObject([
    { 'Time (UTC)': '2027-01-08 15:00:00', 'Amount (ISK)': '-1.5' },
    { 'Time (UTC)': '2027-01-08 14:59:00', 'Amount (ISK)': '-0.5' },
  ]);
});

test('a purchase is a negative amount', async () => {
  const bought = aTransaction(NOW - DAY, { is_buy: true, quantity: 3, unit_price: 4.1 });
  const app = await launch({ pilots: [aPilot({ transactions: [aTransaction(NOW), bought] })] });

  expect(
    await exported(app, 'transactions', { ...ALL_TRANSACTIONS, side: 'bought' })
  ).toMatchObject([
    {
      Item: 'Tritanium',
      'Amount (ISK)': '-12.3',
      'Other party': 'State War Academy',
      Location: JITA_NAME,
    },
  ]);
});

test('mining covers the period, over several pages', async () => {
  const mining = range(0, 1500).map((ago) => aMiningEntry(NOW - ago * DAY, 1000));
  const prices = [{ type_id: VELDSPAR, average_price: 12 }];
  const app = await launch({ pilots: [aPilot({ mining })], prices });

  const rows = await exported(app, 'mining', {
    ownerIds: null,
    fromDay: gameDay(NOW - 1199 * DAY),
  });

  expect(rows).toHaveLength(1200);
  expect(rows.at(-1)).toMatchObject({
    'Day (UTC)': '2027-01-08',
    System: 'Jita',
    Ore: 'Veldspar',
    'Volume (m³)': '100',
    'Value (ISK)': '12000',
  });
});

test('any text stays one cell that no spreadsheet would run, and any number a number', () => {
  const text = fc.string({ unit: fc.constantFrom(...'=+-@\t\r\n ",;a1é') });
  fc.assert(
    fc.property(text, fc.integer(), (words, number) => {
      const [cells] = parse(csvLines([[words, number]]), { delimiter: ',', newline: '\r\n' }).data;
      expect(cells[0]).not.toMatch(/^\s*[=+\-@]/);
      expect([cells[0].replace(/^'/, ''), cells[1]]).toEqual([words, String(number)]);
    }),
    { seed: 1, numRuns: 500 }
  );
});
