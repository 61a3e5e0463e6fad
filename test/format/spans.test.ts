import fc from 'fast-check';
import { formatAgo, formatIn, formatSpan } from '@/features/format';
import { DAY, HOUR, MINUTE, SECOND } from '@/features/time';

test.each([
  [3 * DAY + 4 * HOUR + 59 * MINUTE, '3d 4h'],
  [5 * HOUR + 12 * MINUTE, '5h 12m'],
  [4 * MINUTE + 12 * SECOND, '4m 12s'],
  [40 * MINUTE, '40m'],
  [DAY + 5 * MINUTE, '1d'],
  [DAY - SECOND, '23h 59m'],
  [HOUR - 1e-6, '1h'],
  [59 * SECOND, '59s'],
  [-HOUR, '0s'],
  [Infinity, '—'],
])('%d ms is %s', (span, text) => expect(formatSpan(span)).toBe(text));

test('a span never overstates, and drops less than its smaller unit', () => {
  const units = { d: DAY, h: HOUR, m: MINUTE, s: SECOND };
  fc.assert(
    fc.property(fc.oneof(fc.nat(2 * HOUR), fc.nat(900 * DAY)), (span) => {
      const read = formatSpan(span)
        .split(' ')
        .reduce((total, part) => total + parseInt(part, 10) * units[part.at(-1)], 0);
      const smallerUnit = span >= DAY ? HOUR : span >= HOUR ? MINUTE : SECOND;
      expect(read).toBe(span - (span % smallerUnit));
    }),
    { seed: 1, numRuns: 500 }
  );
});

test.each([
  [4 * DAY + 2 * HOUR, 'in 4d 2h'],
  [0, 'just now'],
  [-2.5 * MINUTE, '2 min ago'],
  [-3.4 * HOUR, '3h ago'],
  [-30 * HOUR, '1d 6h ago'],
])('%d ms from now is %s', (offset, text) =>
  expect(offset > 0 ? formatIn(offset) : formatAgo(offset, 0)).toBe(text)
);

test('a past event that a slow clock puts ahead reads as just now', () => {
  expect(formatAgo(HOUR, 0)).toBe('just now');
});
