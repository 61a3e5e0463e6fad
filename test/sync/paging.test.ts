import { range } from 'es-toolkit';
import { HOUR, MINUTE, SECOND } from '@/features/time';
import { aPilot, JITA_4_4 } from '~/dev/standIn/world/builders';
import { aJournalEntry } from '~/dev/standIn/world/tradeBuilders';
import { launch, NOW } from '../support/launch';
import { varnHoldings } from '../wealth/holdings';

const stacks = (count) =>
  range(count).map((index) => ({
    item_id: 1e12 + index,
    type_id: 34,
    quantity: 1,
    is_singleton: false,
    location_id: JITA_4_4,
    location_flag: 'Hangar',
    location_type: 'station',
  }));

test('a list is followed as it gains and loses pages behind an unchanged first one', async () => {
  const pilot = aPilot();
  const app = await launch({ pilots: [pilot], pageSize: 50 });
  const sizes = [50, 51, 100, 101, 170, 100, 60, 50, 0];

  const stored = [];
  for (const size of sizes) {
    pilot.assets = stacks(size);
    await app.syncAfter(2 * HOUR);
    stored.push((await app.rows('assets')).length);
  }

  expect(stored).toEqual(sizes);
});

test('a list whose every reply has expired already is waited for only once', async () => {
  const pilot = aPilot({ assets: stacks(70) });
  const app = await launch({ pilots: [pilot], pageSize: 50, signedIn: [] });
  app.services.http.interceptors.response.use((response) => {
    response.headers.expires &&= new Date(NOW - HOUR).toUTCString();
    return response;
  });

  await app.signIn(pilot);
  await app.advance(MINUTE);

  expect(await app.rows('assets')).toHaveLength(70);
  expect(app.requests(/assets$/)).toHaveLength(3);
});

test('a journal too long for its bucket keeps its newest pages, and then finishes', async () => {
  const { world, corporation, ilsa } = varnHoldings();
  corporation.journals[1] = range(400).map((age) => aJournalEntry(NOW - age * SECOND));
  const app = await launch({ world, pageSize: 2, signedIn: [ilsa] });

  await app.linkDirector(ilsa);
  const soFar = await app.rows('journalEntries');
  expect(soFar.length).toBeGreaterThan(200);
  expect(soFar.length).toBeLessThan(400);
  expect(soFar.at(-1).at).toBe(NOW);

  await app.advance(16 * MINUTE);
  expect(await app.rows('journalEntries')).toHaveLength(400);
  expect(app.requests(/1\/journal/).map(({ status }) => status)).toEqual(Array(200).fill(200));
});
