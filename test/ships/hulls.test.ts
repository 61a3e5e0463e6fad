import fc from 'fast-check';
import { browseHulls, EVERY_HULL, hullSections } from '@/features/ships/browse';
import { describeHull, levelNeededBy, levelsToPlan } from '@/features/ships/hull';
import { readinessFor } from '@/features/skills/readiness';
import { finalLevels, requirementTree, stepsFor } from '@/features/skills/steps';
import { MINUTE } from '@/features/time';
import { idOf } from '~/dev/standIn/world/generate/catalogue';
import { aTrainee, at, game, held, hullNamed, named } from '../skills/fixtures';

const knowing = (levels) =>
  aTrainee({ reported: [...levels].sort((a, b) => a.level - b.level).map((level) => held(level)) });
const readinessOf = (trainee, hull) => readinessFor(hull.steps, trainee, game.catalogue);

// Spaceship Command is rank 1, frigates and destroyers rank 2, and cruisers rank 5.
test.each([
  ['Merlin', ['Spaceship Command I', 'Caldari Frigate I'], 250 + 500],
  [
    'Coercer',
    ['Spaceship Command I', 'Amarr Frigate III', 'Amarr Destroyer I'],
    250 + 16_000 + 500,
  ],
  [
    'Thorax',
    [
      'Spaceship Command II',
      'Gallente Frigate III',
      'Gallente Destroyer III',
      'Gallente Cruiser I',
    ],
    1415 + 16_000 + 16_000 + 1250,
  ],
  ['Primae', [], 0],
])('the %s takes a newcomer its skills and their points', (name, levels, sp) => {
  const hull = hullNamed(name);
  expect(named(finalLevels(hull.steps))).toEqual(levels);
  expect(readinessOf(aTrainee(), hull)).toMatchObject({ sp, time: (sp * MINUTE) / 30 });
});

test('a missing nested prerequisite grounds a character who has the hull’s own skill', () => {
  const { isReady, missing } = readinessOf(
    knowing([at('Caldari Frigate', 5)]),
    hullNamed('Merlin')
  );
  expect([isReady, named(missing)]).toEqual([false, ['Spaceship Command I']]);
  expect(levelNeededBy(hullNamed('Thorax'), idOf('Gallente Frigate'))).toBe(3);
});

test('every hull’s tree shows each of its skills at the highest level needed', () => {
  for (const hull of game.hulls) {
    const lines = named(requirementTree(hull.requires, game.catalogue));
    expect(lines).toEqual(expect.arrayContaining(named(finalLevels(hull.steps))));
  }
});

test('whoever trains a hull’s plan can fly it', () => {
  const skillIds = [...game.catalogue.keys()];
  const anySheet = fc.tuple(
    ...skillIds.map((skillId) => fc.nat(5).map((level) => ({ skillId, level })))
  );
  fc.assert(
    fc.property(anySheet, (sheet) => {
      const before = knowing(sheet);
      const grounded = game.hulls.filter((hull) => {
        const plan = stepsFor(levelsToPlan(hull, readinessOf(before, hull)), game.catalogue);
        return !readinessOf(knowing([...sheet, ...plan]), hull).isReady;
      });
      expect(grounded).toEqual([]);
    }),
    { seed: 4, numRuns: 8, examples: [[[]]] }
  );
});

describe('the browser', () => {
  function sectionsFor(view) {
    const trainee = knowing(hullNamed('Merlin').steps);
    const owned = [{ typeId: idOf('Thorax'), quantity: 2 }];
    return hullSections(browseHulls(game.hulls, trainee, owned, game.catalogue), {
      ...EVERY_HULL,
      ...view,
    });
  }
  const namesFor = (view) =>
    sectionsFor(view).flatMap(({ rows }) => rows.map(({ hull }) => hull.name));

  test('puts every hull under Can fly or Cannot fly', () => {
    const [can, cannot] = ['canFly', 'cannotFly'].map((ability) => namesFor({ ability }));
    expect(can).toContain('Merlin');
    expect(cannot).toContain('Thorax');
    expect(can.length + cannot.length).toBe(game.hulls.length);
  });

  test('narrows by ownership, race, class and words', () => {
    expect(namesFor({ isOwnedOnly: true })).toEqual(['Thorax']);
    expect(namesFor({ races: ['ore'], classes: ['Mining Barge'] })).toEqual([
      'Covetor',
      'Procurer',
      'Retriever',
    ]);
    expect(namesFor({ search: 'amarr  MARAUDER' })).toEqual(['Paladin']);
    expect(describeHull(hullNamed('Gila'))).toBe('Cruiser · Pirate faction');
  });

  test('orders by time to fly, with what is flyable last', () => {
    const [nearest, flyable] = sectionsFor({ isNearestFirst: true });
    const times = nearest.rows.map(({ readiness }) => readiness.time);
    expect(times[0]).toBeGreaterThan(0);
    expect(times).toEqual([...times].sort((a, b) => a - b));
    expect(flyable.rows.map(({ hull }) => hull.name)).toContain('Merlin');
  });
});
