import { listColonies, listExtractorDeadlines, tallyColonies } from '@/db/planets/colonies';
import { listTroubledStatuses } from '@/db/sync/sectionStatuses';
import { colonyStateOf, extractionOf } from '@/features/planets/colony';
import {
  mostRefinedFirst,
  planetLabel,
  resourceNames,
  stoppageLabel,
} from '@/features/planets/wording';
import { DAY, HOUR, MINUTE } from '@/features/time';
import { aPilot } from '~/dev/standIn/world/builders';
import { SITES } from '~/dev/standIn/world/generate/planets';
import { aFactory, anExtractor, colonise } from '~/dev/standIn/world/industryBuilders';
import { launch, NOW } from '../support/launch';

const MECHANICAL_PARTS = 73;
const planets = SITES.map(({ planet }) => planet);

const coloniesIn = (app, filter) =>
  listColonies(app.db, { ownerIds: null, search: '', ...filter }, 100);

test('an extractor with no expiry has stopped, and factories are read in both forms', async () => {
  const pilot = colonise(aPilot(), SITES[0], [
    anExtractor(NOW + 2 * DAY),
    anExtractor(null),
    aFactory(),
    aFactory(),
    aFactory({ factory_details: { schematic_id: MECHANICAL_PARTS } }),
    aFactory({}),
  ]);
  const app = await launch({ pilots: [pilot], planets });

  const [colony] = await coloniesIn(app);
  expect(stoppageLabel(extractionOf(colony.extractors, NOW))).toBe('1 of 2 stopped');
  expect(stoppageLabel(extractionOf(colony.extractors, NOW + 2 * DAY))).toBe('Stopped');
  expect(resourceNames(colony)).toEqual(['Base Metals']);
  expect(mostRefinedFirst(colony.products)).toMatchObject([
    { name: 'Mechanical Parts', factories: 1 },
    { name: 'Reactive Metals', factories: 2 },
  ]);
  expect(await listExtractorDeadlines(app.db)).toMatchObject([
    { endsAt: null },
    {
      characterId: pilot.id,
      planetName: 'Ostingele I',
      typeName: 'Base Metals',
      endsAt: NOW + 2 * DAY,
    },
  ]);
});

test('colonies come soonest first, under names that are asked for once', async () => {
  const [first, second] = [aPilot(), aPilot()];
  colonise(first, SITES[0], [aFactory()]);
  colonise(first, SITES[1], [anExtractor(NOW + DAY)]);
  colonise(second, SITES[1], [anExtractor(NOW + 2 * DAY)]);
  colonise(second, SITES[2], [anExtractor(NOW + 3 * DAY), anExtractor(NOW - HOUR)]);
  const app = await launch({ pilots: [first, second], planets });
  const names = async (filter) => (await coloniesIn(app, filter)).map(planetLabel).join(', ');
  await app.syncAfter(2 * DAY);

  expect(await names()).toBe('Ostingele III, Ostingele II, Ostingele II, Ostingele I');
  expect(await names({ ownerIds: [first.id] })).toBe('Ostingele II, Ostingele I');
  expect(await names({ search: 'reactive' })).toBe('Ostingele I');
  expect(await names({ search: 'Storm base' })).toBe('Ostingele III');
  expect(await tallyColonies(app.db, [first.id])).toEqual({
    colonies: 2,
    extractors: [{ endsAt: NOW + DAY }],
  });
  expect(app.requests(/universe\/planets/)).toHaveLength(3);
});

test('a colony that is abandoned and rebuilt just as it was comes back whole', async () => {
  const pilot = colonise(aPilot(), SITES[0], [anExtractor(NOW + DAY), aFactory()]);
  const app = await launch({ pilots: [pilot], planets });
  const before = await coloniesIn(app);

  const abandoned = pilot.planets.pop();
  await app.syncAfter(11 * MINUTE);
  expect([
    await coloniesIn(app),
    await app.rows('extractors'),
    await app.rows('factories'),
  ]).toEqual([[], [], []]);

  pilot.planets.push(abandoned);
  await app.syncAfter(11 * MINUTE);
  expect(await coloniesIn(app)).toEqual(before);

  colonise(pilot, SITES[1], []);
  await app.syncAfter(11 * MINUTE);
  expect((await coloniesIn(app))[0]).toEqual(before[0]);
});

test('a layout that cannot be read shows its cause, and costs the other colonies nothing', async () => {
  const pilot = aPilot();
  for (const site of SITES.slice(0, 2)) colonise(pilot, site, [anExtractor(NOW + DAY)]);
  const app = await launch({ pilots: [pilot], planets, signedIn: [] });
  const path = new RegExp(`characters.*/${planets[0].planet_id}`);
  app.standIn.faults.add({ match: { path }, effect: { body: { pins: 'none' } } });
  await app.signIn(pilot);

  const states = (await coloniesIn(app)).map((colony) => colonyStateOf(colony, NOW));
  expect(states).toEqual(['extracting', 'unread']);
  expect(await listTroubledStatuses(app.db)).toMatchObject([
    { sectionId: 'colonies', problem: 'malformed' },
  ]);
});

test('when the game no longer names planets, their kind and system do, and asking stops', async () => {
  const pilot = aPilot();
  for (const site of SITES.slice(0, 6)) colonise(pilot, site, []);
  const app = await launch({ pilots: [pilot], planets, signedIn: [] });
  app.standIn.faults.add({
    match: { path: /universe\/planets/ },
    effect: { staticRoutesGone: true },
  });
  await app.signIn(pilot);
  await app.syncAfter(2 * DAY);

  expect(planetLabel((await coloniesIn(app))[0])).toBe('Barren planet in Ostingele');
  expect(app.requests(/universe\/planets/)).toHaveLength(3);
  expect(await listTroubledStatuses(app.db)).toEqual([]);
});
