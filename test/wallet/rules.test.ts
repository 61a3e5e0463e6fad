import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { insertRows } from '@/db/bulk';
import { openDatabase } from '@/db/openDatabase';
import { readCashFlow, totalJournal } from '@/db/wallet/journal';
import { storeJournal } from '@/db/wallet/store';
import { DAY } from '@/features/time';
import { readableReason } from '@/features/wallet/journal';
import { divisionLabel, kindLabel } from '@/features/wallet/wording';
import { openNodeSqlite } from '~/dev/node/nodeSqlite';
import { WHOLE_JOURNAL } from '../support/ledgerFilters';

test.each([
  ['market_escrow', 'Market escrow'],
  ['transaction_tax', 'Sales tax'],
  ['contract_brokers_fee_corp', 'Contract broker’s fee (corporation)'],
  ['sovereignity_bill', 'Sovereignty bill'],
  ['wormhole_plex_toll', 'Wormhole PLEX toll'],
  ['constructor', 'Constructor'],
  ['', 'Other'],
])('the kind "%s" reads "%s"', (kind, label) => {
  expect(kindLabel(kind)).toBe(label);
});

test('no kind shows as an API word', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-z_]{0,30}$/), (kind) => {
      expect(kindLabel(kind)).toMatch(/^[A-Z][^_]*$/);
    }),
    { seed: 1 }
  );
});

test('a division goes by its own name, or else by the game’s', () => {
  expect([0, 1, 4].map((division) => divisionLabel(division, null))).toEqual([
    null,
    'Master wallet',
    'Division 4',
  ]);
  expect(divisionLabel(4, 'Fuel')).toBe('Fuel');
});

test('a reason made of digits is kept only when a player typed it', () => {
  expect(readableReason('player_donation', ' 4711 ')).toBe('4711');
  expect(readableReason('daily_goal_payouts', '697658')).toBeNull();
});

test('the daily sums agree with the entries, in whatever batches they arrive', async () => {
  const [ownerId, altId, strangerId] = [91_000_001, 91_000_002, 91_000_003];
  const { db } = await openDatabase(openNodeSqlite());
  const anyEntry = fc.record({
    at: fc.integer({ min: 0, max: 3 * DAY }),
    kind: fc.constantFrom('player_donation', 'contract_price'),
    amount: fc.option(fc.integer({ min: -99, max: 99 })),
    secondPartyId: fc.constantFrom(altId, strangerId, null),
  });
  const fixed = {
    ownerId,
    firstPartyId: ownerId,
    division: 0,
    description: '',
    reason: null,
    balance: null,
  };

  await fc.assert(
    fc.asyncProperty(fc.array(anyEntry), fc.nat(10), async (drafts, cut) => {
      const entries = drafts.map((draft, entryId) => ({ ...fixed, ...draft, entryId }));
      await db.deleteFrom('owners').execute();
      await insertRows(
        db,
        'owners',
        [ownerId, altId].map((id) => ({ id, kind: 'character', name: 'Pilot' }))
      );
      await storeJournal(db, entries.slice(cut));
      await storeJournal(db, entries.slice(0, cut + 2));

      const outside = entries.filter(({ secondPartyId }) => secondPartyId !== altId);
      const income = sumBy(outside, ({ amount }) => Math.max(0, amount));
      const spending = sumBy(outside, ({ amount }) => Math.max(0, -amount));
      expect(await totalJournal(db, WHOLE_JOURNAL)).toEqual({
        count: entries.length,
        income,
        spending,
      });
      expect((await readCashFlow(db, null, 3 * DAY)).net).toBe(income - spending);
    }),
    { seed: 1, numRuns: 40 }
  );
  await db.destroy();
});
