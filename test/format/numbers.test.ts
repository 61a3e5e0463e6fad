import fc from 'fast-check';
import {
  formatAmount,
  formatCompact,
  formatCompactSp,
  formatCount,
  formatIsk,
  formatPercent,
  formatSp,
  formatSpRate,
  formatVolume,
} from '@/features/format';

const seeded = { seed: 1, numRuns: 500 };

describe('compact numbers', () => {
  test.each([
    [0, '0'],
    [-0.2, '0'],
    [999, '999'],
    [999.5, '1.0K'],
    [999_949, '999.9K'],
    [999_999, '1.0M'],
    [12e6, '12.0M'],
    [846_200_000, '846.2M'],
    [999_999_999, '1.00B'],
    [3.1e9, '3.10B'],
    [12_480_000_000, '12.48B'],
    [99_999_000_000, '100.0B'],
    [142_718_406_220, '142.7B'],
    [999_999_999_999, '1.00T'],
    [2.5e15, '2,500.0T'],
    [-999_999_999, '-1.00B'],
    [NaN, '—'],
    [Infinity, '—'],
  ])('%d is %s', (value, text) => expect(formatCompact(value)).toBe(text));

  test.each([
    [4.1e9, '+4.10B'],
    [-212e6, '-212.0M'],
    [0.1, '0'],
  ])('%d is %s when signed', (value, text) => {
    expect(formatCompact(value, { signed: true })).toBe(text);
  });

  test('they stay short and read back to within their last digit', () => {
    const sizes = { '': 1, K: 1e3, M: 1e6, B: 1e9, T: 1e12 };
    fc.assert(
      fc.property(
        fc.integer({ min: -1e6, max: 1e6 }),
        fc.integer({ min: -4, max: 8 }),
        (figure, power) => {
          const value = figure * 10 ** power;
          const [, number, decimals = '', suffix] = /^(-?\d{1,3}(?:\.(\d{1,2}))?)([KMBT]?)$/.exec(
            formatCompact(value)
          );
          expect(Math.abs(Number(number) - value / sizes[suffix])).toBeLessThan(
            0.5001 / 10 ** decimals.length
          );
        }
      ),
      seeded
    );
  });
});

describe('full figures', () => {
  test.each([
    [1_050_000, '1,050,000 ISK'],
    [3_378_103.44, '3,378,103.44 ISK'],
    [5.5, '5.50 ISK'],
    [999.999, '1,000 ISK'],
    [-1234, '-1,234 ISK'],
    [-0.001, '0 ISK'],
    [999_999_999_999_999, '999,999,999,999,999 ISK'],
  ])('%d is %s', (value, text) => expect(formatIsk(value)).toBe(text));

  test('they group by thousands and lose no cent', () => {
    fc.assert(
      fc.property(fc.integer({ min: -1e15, max: 1e15 }), (cents) => {
        const text = formatAmount(cents / 100);
        expect(text).toMatch(/^-?\d{1,3}(,\d{3})*(\.\d\d)?$/);
        expect(Number(text.replaceAll(',', ''))).toBe(cents / 100);
      }),
      seeded
    );
  });
});

test('counts and skill points are whole', () => {
  expect(formatCount(18_204.4)).toBe('18,204');
  expect(formatSp(256_000)).toBe('256,000 SP');
  expect(formatCompactSp(84_210_000)).toBe('84.2M SP');
  expect(formatSpRate(2699.9)).toBe('2,700 SP/h');
  expect(formatSpRate(null)).toBe('—');
});

test.each([
  [0, '0 m³'],
  [0.01, '0.01 m³'],
  [0.1, '0.1 m³'],
  [10, '10 m³'],
  [27_289.4, '27,289 m³'],
  [1.3e6, '1.3M m³'],
])('a volume of %d is %s', (value, text) => expect(formatVolume(value)).toBe(text));

test('a percentage comes from a fraction, and nought out of nought has none', () => {
  expect(formatPercent(0.42)).toBe('42%');
  expect(formatPercent(0.0126, 1)).toBe('1.3%');
  expect(formatPercent(0 / 0)).toBe('—');
});
