import fc from 'fast-check';
import { DAY, gameDay } from '@/features/time';
import { changeAlong, wealthLine } from '@/features/wealth/history';

const dayAt = (index) => gameDay(Date.parse('2026-12-20') + index * DAY);
const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 1 });
const gainOf = (snapshots) => changeAlong(wealthLine(snapshots, 0))?.amount ?? 0;

const anyDay = fc.nat(30).map(dayAt);
const anyTotal = fc.integer({ min: -1e6, max: 1e13 });
const anyHistory = fc.uniqueArray(
  fc.record({ ownerId: fc.integer({ min: 1, max: 4 }), day: anyDay, total: anyTotal }),
  { selector: ({ ownerId, day }) => `${ownerId} ${day}`, maxLength: 40, size: 'max' }
);

test('a newcomer lifts the whole line, and an owner who misses a day keeps its level', () => {
  const line = wealthLine(
    [
      { ownerId: 1, day: dayAt(0), total: 100 },
      { ownerId: 1, day: dayAt(1), total: 110 },
      { ownerId: 2, day: dayAt(1), total: 5000 },
      { ownerId: 2, day: dayAt(2), total: 4980 },
      { ownerId: 1, day: dayAt(5), total: 150 },
    ],
    5130
  );
  expect(line.map(({ value }) => value)).toEqual([5100, 5110, 5090, 5130]);
  expect(changeAlong(line)).toEqual({ amount: 30, days: 5 });
});

test('one day is a point, and no change', () => {
  const line = wealthLine([{ ownerId: 1, day: dayAt(0), total: 100 }], 100);
  expect(line).toEqual([{ day: dayAt(0), value: 100 }]);
  expect(changeAlong(line)).toBeNull();
  expect(changeAlong([])).toBeNull();
});

test('an owner of steady wealth bends the line nowhere, whichever days it is seen on', () => {
  holds(anyHistory, fc.uniqueArray(anyDay), anyTotal, (history, days, total) => {
    const steady = days.map((day) => ({ ownerId: 9, day, total }));
    const lifted = wealthLine(history, 0).map(({ day, value }) => ({ day, value: value + total }));
    expect(wealthLine([...history, ...steady], total)).toEqual(expect.arrayContaining(lifted));
    expect(gainOf([...history, ...steady])).toBe(gainOf(history));
  });
});

test('removing an owner takes away its own gain, and nothing more', () => {
  holds(anyHistory, (history) => {
    const own = history.filter(({ ownerId }) => ownerId === 1);
    const others = history.filter(({ ownerId }) => ownerId !== 1);
    expect(gainOf(history) - gainOf(others)).toBe(gainOf(own));
  });
});

test('when everyone is seen every day, the line is the plain sum', () => {
  holds(fc.array(fc.tuple(anyTotal, anyTotal), { minLength: 1 }), (days) => {
    const history = days.flatMap((totals, index) =>
      totals.map((total, ownerId) => ({ ownerId, day: dayAt(index), total }))
    );
    const sums = days.map(([one, other]) => one + other);
    expect(wealthLine(history.reverse(), sums.at(-1)).map(({ value }) => value)).toEqual(sums);
  });
});
