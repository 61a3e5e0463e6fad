import { sumBy, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { DAY } from '@/features/time';
import { resolveNames } from '~/dev/standIn/universe/names';
import { generateWorld, NEW_SHIP, NEW_SKILL } from '~/dev/standIn/world/generate';
import { typeWithId } from '~/dev/standIn/world/generate/catalogue';
import { inAnyWorld, NOW } from './anyWorld';

const asText = (seed, now) => JSON.stringify(generateWorld({ seed, now, pilots: 6 }));

test('a seed always gives the same world, and another seed another', () => {
  expect(asText(5, NOW) === asText(5, NOW)).toBe(true);
  expect(asText(5, NOW) === asText(6, NOW)).toBe(false);
});

test('every date moves with the clock, and nothing else does', () => {
  const inDaysFrom = (now) =>
    asText(5, now).replace(/\d{4}-\d\d-\d\d/g, (day) => String((Date.parse(day) - now) / DAY));
  expect(inDaysFrom(NOW) === inDaysFrom(NOW + 400 * DAY)).toBe(true);
});

test('totals are met exactly', () => {
  const sizes = fc.integer({ min: 1, max: 15 }).chain((pilots) =>
    fc.record({
      pilots: fc.constant(pilots),
      assets: fc.nat(3000),
      journalRows: fc.nat(2000),
      killmails: fc.nat(100),
      colonies: fc.nat(6 * pilots),
      jobs: fc.nat(29 * pilots),
    })
  );
  const isMet = (size) => {
    const { pilots, killmails } = generateWorld({ seed: 3, now: NOW, ...size });
    const total = (list) => sumBy(pilots, (pilot) => pilot[list].length);
    expect({
      pilots: pilots.length,
      assets: total('assets'),
      journalRows: total('journal'),
      killmails: killmails.length,
      colonies: total('planets'),
      jobs: total('jobs'),
    }).toEqual({ ...size });
  };
  fc.assert(fc.property(sizes, isMet), { seed: 7, numRuns: 8 });
});

test('more colonies than the game allows are refused', () => {
  expect(() => generateWorld({ seed: 1, now: NOW, pilots: 2, colonies: 13 })).toThrow(
    '2 pilots can have at most 12 colonies.'
  );
});

test('in a roster past the limit, nobody shares a name or an id', () => {
  const nothing = { assets: 0, journalRows: 0, killmails: 0 };
  const { pilots, names } = generateWorld({ seed: 1, now: NOW, pilots: 101, ...nothing });
  const everyone = [...pilots, ...names];
  expect(uniq(everyone.map(({ id }) => id))).toHaveLength(everyone.length);
  expect(uniq(everyone.map(({ name }) => name))).toHaveLength(everyone.length);
});

test('every party, type and place that is mentioned has a name', () => {
  const mention =
    /"(?:\w*(?:type|skill|party|client|issuer|acceptor|assignee|installer|owner|character|corporation|alliance|faction|system|region|station|structure|location|facility|planet)_id|issued_by|\w+Id)":(\d+)/g;
  inAnyWorld((world) => {
    const text = JSON.stringify({ ...world, prices: [] });
    const ids = uniq(Array.from(text.matchAll(mention), ([, id]) => Number(id)));
    const items = [...world.pilots, ...world.corporations].flatMap((owner) => owner.assets);
    const [nobody, assetSafety] = [0, 2004];
    const known = new Set([
      nobody,
      assetSafety,
      ...[...resolveNames(world, ids), ...world.structures].map(({ id }) => id),
      ...world.planets.map((planet) => planet.planet_id),
      ...world.pilots.map((pilot) => pilot.ship.ship_item_id),
      ...items.map((item) => item.item_id),
    ]);
    expect(ids.length).toBeGreaterThan(100);
    expect(ids.filter((id) => !known.has(id))).toEqual([]);
  });
});

test.each([NEW_SHIP, NEW_SKILL])('the bundle lacks $name', ({ id }) => {
  expect(() => typeWithId(id)).toThrow('has no type');
});
