import fc from 'fast-check';
import { addLevels, dependantsOf, moveStep, removeStep } from '@/features/plans/editing';
import { planNameProblem } from '@/features/plans/plan';
import { obstacleMessage, removalMessage } from '@/features/plans/wording';
import { stepKey, stepsFor } from '@/features/skills/steps';
import { at, game, named } from '../skills/fixtures';

const planOf = (...wanted) => addLevels([], wanted, game.catalogue);

/** The steps that are there twice, or come before something they need. */
function faultsIn(steps) {
  const done = new Set();
  return steps.filter(({ skillId, level }) => {
    const needs =
      level > 1 ? [{ skillId, level: level - 1 }] : game.catalogue.get(skillId).requires;
    const key = stepKey({ skillId, level });
    const isSound = !done.has(key) && needs.every((need) => done.has(stepKey(need)));
    done.add(key);
    return !isSound;
  });
}

test('adding a level inserts its prerequisites and lower levels, once', () => {
  const plan = planOf(
    at('Minmatar Frigate', 2),
    at('Spaceship Command', 2),
    at('Minmatar Frigate', 1)
  );
  expect(named(plan)).toEqual([
    'Spaceship Command I',
    'Minmatar Frigate I',
    'Minmatar Frigate II',
    'Spaceship Command II',
  ]);
});

test.each([
  [
    'up, with its prerequisite',
    'Minmatar Frigate',
    'Drones',
    ['Spaceship Command I', 'Minmatar Frigate I', 'Drones I', 'Gunnery I'],
  ],
  [
    'down, with its dependant',
    'Spaceship Command',
    'Gunnery',
    ['Drones I', 'Gunnery I', 'Spaceship Command I', 'Minmatar Frigate I'],
  ],
  [
    'nowhere, past its prerequisite',
    'Minmatar Frigate',
    'Spaceship Command',
    ['Drones I', 'Spaceship Command I', 'Minmatar Frigate I', 'Gunnery I'],
  ],
])('a step moves %s', (_, step, past, order) => {
  const plan = planOf(at('Drones', 1), at('Minmatar Frigate', 1), at('Gunnery', 1));
  expect(named(moveStep(plan, { step: at(step, 1), past: at(past, 1) }, game.catalogue))).toEqual(
    order
  );
});

test('a refused move names the prerequisite, whichever of the two was moved', () => {
  const [first, second] = planOf(at('Minmatar Frigate', 1));
  const message = 'Minmatar Frigate I needs Spaceship Command I first.';
  expect(obstacleMessage({ step: first, past: second }, game.catalogue)).toBe(message);
  expect(obstacleMessage({ step: second, past: first }, game.catalogue)).toBe(message);
  expect(obstacleMessage({ step: second, past: at('Drones', 1) }, game.catalogue)).toBeUndefined();
});

test('a removal names what depends on the step, and nothing else', () => {
  const plan = planOf(at('Minmatar Frigate', 1), at('Spaceship Command', 2), at('Drones', 1));
  expect(removalMessage(plan, at('Spaceship Command', 1), game.catalogue)).toBe(
    'Minmatar Frigate I and Spaceship Command II depend on it, and will be removed too.'
  );
  expect(dependantsOf(plan, at('Spaceship Command', 2), game.catalogue)).toEqual([]);
});

test('skills that require each other do not hang', () => {
  const loop = new Map([
    [1, { requires: [{ skillId: 2, level: 1 }] }],
    [2, { requires: [{ skillId: 1, level: 1 }] }],
  ]);
  expect(stepsFor([{ skillId: 1, level: 2 }], loop).map(stepKey)).toEqual(['1/1', '2/1', '1/2']);
});

test.each([
  ['', 'Give the plan a name.'],
  ['   ', 'Give the plan a name.'],
  ['x', undefined],
  [` ${'x'.repeat(60)} `, undefined],
  ['🚀'.repeat(60), undefined],
  ['x'.repeat(61), 'A plan’s name can have at most 60 characters.'],
])('judges the name %j', (name, problem) => {
  expect(planNameProblem(name)).toBe(problem);
});

const everyGoal = () => [
  ...game.hulls.map(({ requires }) => requires),
  ...[...game.catalogue.keys()].flatMap((skillId) =>
    [1, 3, 5].map((level) => [{ skillId, level }])
  ),
];

test('every hull and every skill gives a sound plan', () => {
  expect(everyGoal().flatMap((goal) => faultsIn(planOf(...goal)))).toEqual([]);
});

test('a plan stays sound through any adds, moves and removals', () => {
  const edit = fc.record({
    kind: fc.constantFrom('add', 'move', 'remove'),
    goal: fc.constantFrom(...everyGoal()),
    places: fc.tuple(fc.nat(), fc.nat()),
  });

  function apply(plan, { kind, goal, places }) {
    if (kind === 'add' || plan.length === 0) {
      const longer = addLevels(plan, goal, game.catalogue);
      expect(longer.slice(0, plan.length)).toEqual(plan);
      return longer;
    }
    const [step, past] = places.map((place) => plan[place % plan.length]);
    if (kind === 'remove') return removeStep(plan, step, game.catalogue);
    const moved = moveStep(plan, { step, past }, game.catalogue);
    expect(moved).toHaveLength(plan.length);
    return moved;
  }

  fc.assert(
    fc.property(fc.array(edit, { minLength: 5, maxLength: 25 }), (edits) => {
      let plan = [];
      for (const each of edits) {
        plan = apply(plan, each);
        expect(faultsIn(plan)).toEqual([]);
      }
    }),
    { seed: 4, numRuns: 150 }
  );
});
