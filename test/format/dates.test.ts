import {
  formatAxisDay,
  formatDateTime,
  formatDay,
  formatDayTime,
  formatGameDay,
  formatShortDate,
} from '@/features/format';

// Built from local parts, so these hold in any time zone.
const local = (text) => new Date(text).getTime();
const now = local('2027-01-08T23:30');

test('a date has its year only when that is not this one', () => {
  expect(formatDateTime(local('2027-01-11T16:02'), now)).toBe('Mon 11 Jan, 16:02');
  expect(formatDateTime(local('2026-12-31T00:05'), now)).toBe('Thu 31 Dec 2026, 00:05');
  expect(formatShortDate(local('2028-02-29T12:00'), now)).toBe('29 Feb 2028');
});

test.each([
  ['2027-01-08T00:00', 'Today'],
  ['2027-01-09T00:01', 'Tomorrow'],
  ['2027-01-07T23:59', 'Yesterday'],
  ['2027-01-10T00:00', 'Sun 10 Jan'],
])('%s is %s', (time, text) => expect(formatDay(local(time), now)).toBe(text));

test('a near day keeps its time', () => {
  expect(formatDayTime(local('2027-01-09T08:05'), now)).toBe('Tomorrow, 08:05');
});

test.each(['00:00', '12:00', '23:59'])('game days follow UTC at %s', (time) => {
  const moment = Date.parse(`2027-01-08T${time}Z`);
  expect(formatGameDay('2027-01-08', moment)).toBe('Today');
  expect(formatGameDay('2027-01-07', moment)).toBe('Yesterday');
  expect(formatGameDay('2027-01-01', moment)).toBe('Fri 1 Jan');
  expect(formatAxisDay('2027-01-08', moment)).toBe('Today');
  expect(formatAxisDay('2026-12-09', moment)).toBe('9 Dec');
  expect(formatAxisDay('2026-01-08', moment)).toBe('8 Jan 2026');
});
