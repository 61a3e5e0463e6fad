import { lifetimeOf } from '@/api/lifetime';
import { DAY, SECOND } from '@/features/time';

const NOW = Date.parse('2027-01-08T15:00:00Z');
const at = (seconds) => new Date(NOW + seconds * SECOND).toUTCString();

test.each([
  [
    'max-age, less age',
    { 'cache-control': 'public, max-age=60', age: '15', expires: at(9) },
    0,
    45,
  ],
  ['expires less date', { 'cache-control': 'private', expires: at(90), date: at(0) }, 0, 90],
  ['the same on a wrong clock', { expires: at(90), date: at(0) }, 3 * DAY, 90],
  ['expires less device time', { expires: at(90) }, 0, 90],
  ['capped when that clock is behind', { expires: at(90) }, -DAY, 120],
  ['floored when already past', { expires: at(-30), date: at(0) }, 0, 5],
  ['the documented time when unstated', {}, 0, 120],
])('a lifetime is %s', (_rule, headers, clockError, seconds) => {
  const reply = { header: (name) => headers[name] ?? null };
  expect(lifetimeOf(reply, { cacheSeconds: 120 }, NOW + clockError)).toBe(seconds * SECOND);
});
