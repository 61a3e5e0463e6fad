import { range } from 'es-toolkit';
import { deleteOwner } from '@/db/owners';
import { listTransactions, totalTransactions } from '@/db/wallet/transactions';
import { DAY, HOUR, SECOND } from '@/features/time';
import { aCorporation, aPilot } from '~/dev/standIn/world/builders';
import { aTransaction } from '~/dev/standIn/world/tradeBuilders';
import { launch, NOW } from '../support/launch';
import { ALL_TRANSACTIONS } from '../support/ledgerFilters';

const listed = (app, filter) => listTransactions(app.db, { ...ALL_TRANSACTIONS, ...filter }, 50);

test('transactions are walked back once, and outlive the game’s list', async () => {
  const pilot = aPilot({
    transactions: range(2600).map((index) => aTransaction(NOW - DAY + index * SECOND)),
  });
  const app = await launch({ pilots: [pilot] });
  app.standIn.log.length = 0;

  pilot.transactions = [
    pilot.transactions.at(-1),
    aTransaction(NOW, { is_buy: true, type_id: 587 }),
  ];
  await app.syncAfter(2 * HOUR);

  expect(app.requests(/transactions$/)).toHaveLength(1);
  expect(await totalTransactions(app.db, ALL_TRANSACTIONS)).toEqual({
    count: 2601,
    income: 130_000,
    spending: 50,
  });
  expect(await listed(app, { search: 'jita RIFT' })).toMatchObject([
    { typeName: 'Rifter', clientName: 'State War Academy' },
  ]);
  expect(await listed(app, { side: 'bought' })).toHaveLength(1);
});

test('a transaction made for the corporation counts once, whether or not it is linked', async () => {
  const sale = aTransaction(NOW, { is_personal: false });
  const corporation = aCorporation({ transactions: { 2: [{ ...sale, is_personal: undefined }] } });
  const director = aPilot({
    corporationId: corporation.id,
    roles: ['Director'],
    transactions: [sale],
  });
  const app = await launch({ pilots: [director], corporations: [corporation] });

  await app.linkDirector(director);
  expect(await listed(app)).toMatchObject([{ ownerId: corporation.id, division: 2 }]);

  await deleteOwner(app.db, corporation.id);
  expect(await listed(app)).toMatchObject([{ ownerId: director.id }]);
});
