import { mapValues, sum } from 'es-toolkit';
import fc from 'fast-check';
import { bestRemap } from '@/features/coaching/remap';
import { effortFor } from '@/features/skills/effort';
import { levelsUpTo } from '@/features/skills/steps';
import { MINUTE } from '@/features/time';
import { ATTRIBUTES } from '@/features/training/attributes';
import { at, aTrainee, game } from '../skills/fixtures';
import { anyPlan } from './anyPlan';

const FRESH = { charisma: 19, intelligence: 20, memory: 20, perception: 20, willpower: 20 };
const GUNNER = { charisma: 17, intelligence: 17, memory: 17, perception: 27, willpower: 21 };
const GUNNERY = levelsUpTo(at('Gunnery', 5));

const wearing = (remap, implants, booster = 0) =>
  aTrainee({
    attributes: mapValues(remap, (points, name) => points + (implants[name] ?? 0) + booster),
  });

test('implants count once, and a booster not at all', () => {
  const implants = { perception: 4, willpower: 3 };
  expect(bestRemap(GUNNERY, wearing(FRESH, implants, 10), implants, game.catalogue)).toEqual({
    current: FRESH,
    best: GUNNER,
    timeNow: Math.round((256_000 / (24 + 23 / 2)) * MINUTE),
    timeAfter: Math.round((256_000 / (31 + 24 / 2)) * MINUTE),
    booster: 10,
    addsUp: true,
  });
});

test('a character on the best remap saves nothing, and an Alpha takes twice as long', () => {
  const advice = bestRemap(GUNNERY, { ...wearing(GUNNER, {}), isAlpha: true }, {}, game.catalogue);
  const time = (2 * 256_000 * MINUTE) / 37.5;
  expect(advice).toMatchObject({ best: GUNNER, timeNow: time, timeAfter: time });
});

test('attributes that the implants do not explain are flagged', () => {
  expect(bestRemap(GUNNERY, wearing(FRESH, { memory: 4 }), {}, game.catalogue).addsUp).toBe(false);
});

test('the remap proposed is legal, and no legal remap beats it', () => {
  const anyRemap = fc
    .array(fc.constantFrom(...ATTRIBUTES), { minLength: 14, maxLength: 14 })
    .map((spent) => mapValues(FRESH, (_, name) => 17 + spent.filter((on) => on === name).length));
  const anyImplants = fc.record(mapValues(FRESH, () => fc.nat(5)));
  const isLegal = (remap) =>
    sum(Object.values(remap)) === 99 &&
    Object.values(remap).every((each) => each >= 17 && each <= 27);
  const onePointFrom = (remap) =>
    ATTRIBUTES.flatMap((from) =>
      ATTRIBUTES.map((to) => ({ ...remap, [from]: remap[from] - 1, [to]: remap[to] + 1 }))
    );

  fc.assert(
    fc.property(
      anyPlan(),
      anyRemap.filter(isLegal),
      anyImplants,
      fc.array(anyRemap),
      (steps, current, implants, others) => {
        const timeWith = (remap) => effortFor(steps, wearing(remap, implants), game.catalogue).time;
        const { best, timeAfter } = bestRemap(
          steps,
          wearing(current, implants),
          implants,
          game.catalogue
        );
        const rivals = [current, ...others, ...onePointFrom(best)].filter(isLegal);
        expect(isLegal(best)).toBe(true);
        expect(Math.abs(timeWith(best) - timeAfter)).toBeLessThan(1);
        expect(Math.min(...rivals.map(timeWith))).toBeGreaterThan(timeAfter - 1);
      }
    ),
    { seed: 7, numRuns: 50 }
  );
});
