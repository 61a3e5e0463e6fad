import fc from 'fast-check';
import { injectorsFor } from '@/features/coaching/injectors';

const PRICES = { large: 900e6, small: 190e6 };

test.each([
  // needed, trained, unallocated → large, small, points injected
  [500_000, 1e6, 0, 1, 0, 500_000],
  [900_000, 4_999_999, 0, 2, 0, 900_000],
  [400_000, 5e6, 0, 1, 0, 400_000],
  [760_000, 49.9e6, 0, 2, 1, 760_000],
  [500_000, 79.9e6, 0, 2, 2, 510_000],
  [1_400_000, 4e6, 1e6, 1, 0, 400_000],
  [1e6, 90e6, 2e6, 0, 0, 0],
])('%d SP at %d, with %d unallocated', (needed, trainedSp, unallocatedSp, ...expected) => {
  const { large, small, cost } = injectorsFor(needed, { trainedSp, unallocatedSp }, PRICES);
  expect([large.count, small.count, large.sp + small.sp]).toEqual(expected);
  expect(cost).toBe(large.count * 900e6 + small.count * 190e6);
});

test('one large injector replaces small ones that would cost more', () => {
  const held = { trainedSp: 10e6, unallocatedSp: 0 };
  expect(injectorsFor(320_000, held, { large: 900, small: 200 }).cost).toBe(800);
  expect(injectorsFor(320_000, held, { large: 900, small: 250 }).cost).toBe(900);
  expect(injectorsFor(320_000, held, {})).toMatchObject({ small: { count: 4 }, cost: null });
});

test('the injectors finish the plan, with less than one to spare', () => {
  fc.assert(
    fc.property(fc.nat(60e6), fc.nat(120e6), fc.nat(3e6), (needed, trainedSp, unallocatedSp) => {
      const advice = injectorsFor(needed, { trainedSp, unallocatedSp }, PRICES);
      const spare = advice.unallocatedSp + advice.large.sp + advice.small.sp - needed;
      expect(spare).toBeGreaterThanOrEqual(0);
      expect(spare).toBeLessThan(advice.small.count > 0 ? 100_000 : 500_000);
    }),
    { seed: 7 }
  );
});
