import fc from 'fast-check';
import { storeMining, sumMiningBy, sumMiningByDay } from '@/db/mining';
import { chartedDays, firstDayOf, MINING_GROUPINGS, totalYield } from '@/features/mining/ledger';
import { DAY, gameDay, HOUR } from '@/features/time';
import { aPilot, JITA } from '~/dev/standIn/world/builders';
import { aMiningEntry, SCORDITE, VELDSPAR } from '~/dev/standIn/world/industryBuilders';
import { launch, NOW } from '../support/launch';

const ALL = { ownerIds: null, fromDay: null };
const prices = [{ type_id: VELDSPAR, average_price: 12 }];

test('a day’s total is overwritten as it grows, and outlives the game’s 30 days', async () => {
  const pilot = aPilot({ mining: [aMiningEntry(NOW - 29 * DAY, 500), aMiningEntry(NOW, 1000)] });
  const app = await launch({ pilots: [pilot], prices, pageSize: 1 });

  pilot.mining[1].quantity = 4500;
  await app.syncAfter(HOUR);
  pilot.mining.shift();
  await app.syncAfter(DAY);

  expect(await sumMiningBy(app.db, ALL, 'ore')).toMatchObject([
    { name: 'Veldspar', quantity: 5000, volume: 500, value: 60_000 },
  ]);
  const month = { ownerIds: null, fromDay: firstDayOf('month', app.clock.now()) };
  expect(await sumMiningByDay(app.db, month)).toEqual([
    { day: '2027-01-08', quantity: 4500, volume: 450, value: 54_000 },
  ]);

  const older = (await app.rows('miningEntries')).map((entry) => ({ ...entry, quantity: 1 }));
  await storeMining(app.db, [...older, { ...older[0], day: '2020-01-01' }], { keepsHeld: true });
  expect(totalYield(await sumMiningByDay(app.db, ALL)).quantity).toBe(5001);
});

test('every way of summing the ledger gives the filter’s own total', async () => {
  const pilots = [aPilot(), aPilot()];
  const app = await launch({ pilots, prices });
  const day = fc.nat(5).map((age) => gameDay(NOW - age * DAY));
  const characterId = fc.constantFrom(...pilots.map(({ id }) => id));
  const entry = fc.record({
    characterId,
    day,
    systemId: fc.constantFrom(JITA, JITA + 2),
    typeId: fc.constantFrom(VELDSPAR, SCORDITE),
    quantity: fc.nat(1e6),
  });
  const ledger = fc.uniqueArray(entry, {
    selector: (each) => JSON.stringify({ ...each, quantity: 0 }),
  });
  const anyFilter = fc.record({
    ownerIds: fc.option(fc.tuple(characterId)),
    fromDay: fc.option(day),
  });

  const property = fc.asyncProperty(ledger, anyFilter, async (entries, filter) => {
    await app.db.deleteFrom('miningEntries').execute();
    await storeMining(app.db, entries);
    const { quantity, value } = totalYield(
      entries
        .filter((each) => filter.ownerIds?.includes(each.characterId) ?? true)
        .filter((each) => each.day >= (filter.fromDay ?? ''))
        .map((each) => ({ ...each, value: each.typeId === VELDSPAR ? 12 * each.quantity : 0 }))
    );
    expect(totalYield(await sumMiningByDay(app.db, filter))).toMatchObject({ quantity, value });
    for (const grouping of MINING_GROUPINGS) {
      const shares = await sumMiningBy(app.db, filter, grouping);
      expect(totalYield(shares)).toMatchObject({ quantity, value });
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 30 });
});

test('a chart spans its period, and all time as far back as bars can be drawn', () => {
  expect(firstDayOf('week', NOW)).toBe('2027-01-02');
  expect(chartedDays('week', '2026-01-01', NOW)).toBe(7);
  expect(
    ['2027-01-07', '2026-12-01', '2020-01-01'].map((day) => chartedDays('all', day, NOW))
  ).toEqual([30, 39, 180]);
});
