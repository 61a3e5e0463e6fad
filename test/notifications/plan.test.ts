import { range, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { isTold, MOST_PENDING, planDigests } from '@/features/notifications/plan';
import { remindersOf } from '@/features/notifications/reminders';
import { notificationsOf } from '@/features/notifications/wording';
import { DEFAULT_SETTINGS } from '@/features/settings/settings';
import { DAY, HOUR, MINUTE, SECOND } from '@/features/time';

const NOW = Date.parse('2027-01-08T15:00:00Z');
const SEEDED = { seed: 64, numRuns: 60 };

const someDeadlines = (reach, maxLength) =>
  fc
    .array(
      fc.record({
        topic: fc.constantFrom('queue', 'job', 'extractor', 'sellOrder', 'delivery'),
        ownerId: fc.integer({ min: 1, max: 5 }),
        at: fc.noBias(fc.integer({ min: NOW - HOUR, max: NOW + reach })),
      }),
      { maxLength, size: 'max' }
    )
    .map((all) => all.map((each, id) => ({ ...each, id, subject: () => 'Rifter' })));

const toldIn = (digests) =>
  digests.flatMap(({ at, reminders }) => reminders.map((each) => ({ ...each, toldAt: at })));
const keysOf = (reminders) => reminders.map(({ key }) => key).sort();
const jobsAt = (...times) =>
  remindersOf(
    times.map((at, id) => ({ topic: 'job', id, ownerId: 1, at, subject: () => 'Rifter' })),
    DEFAULT_SETTINGS
  );

test('any schedule fits the system, soonest first, and holds the whole of the next day', () => {
  const property = fc.property(someDeadlines(2 * DAY, 600), (deadlines) => {
    const reminders = remindersOf(deadlines, DEFAULT_SETTINGS);
    const plan = planDigests(reminders, [], NOW);
    const end = plan.runsOutAt ?? Infinity;

    expect(notificationsOf(plan, new Map()).length).toBeLessThanOrEqual(MOST_PENDING);
    expect(end).toBeGreaterThan(NOW + DAY);
    expect(keysOf(toldIn(plan.digests))).toEqual(
      keysOf(reminders.filter(({ dueAt }) => dueAt > NOW && dueAt < end))
    );
    expect(planDigests(reminders, plan.bookings, NOW)).toEqual(plan);
  });
  fc.assert(property, { ...SEEDED, numRuns: 25 });
});

test('however often it replans and whatever is withdrawn, each is told once and on time', () => {
  const steps = fc.array(
    fc.record({ wait: fc.integer({ min: SECOND, max: 8 * MINUTE }), goneId: fc.nat(120) }),
    { maxLength: 50, size: 'max' }
  );
  const property = fc.property(someDeadlines(3 * HOUR, 60), steps, (deadlines, replans) => {
    let reminders = remindersOf(deadlines, { ...DEFAULT_SETTINGS, queueWarningHours: 1 });
    let now = NOW;
    let plan = planDigests(reminders, [], now);
    const fired = [];
    for (const { wait, goneId } of replans) {
      now += wait;
      fired.push(...plan.digests.filter(({ at }) => isTold(at, now)));
      reminders = reminders.filter(({ id }) => id !== goneId);
      plan = planDigests(reminders, plan.bookings, now);
    }
    const told = toldIn([...fired, ...plan.digests]);

    expect(keysOf(told.filter(({ id }) => reminders.some((kept) => kept.id === id)))).toEqual(
      keysOf(reminders.filter(({ dueAt }) => dueAt > NOW))
    );
    expect(
      told.filter(({ dueAt, toldAt }) => toldAt < dueAt || toldAt > dueAt + 30 * MINUTE)
    ).toEqual([]);
    expect(told.filter(({ isWarning, at, toldAt }) => isWarning !== toldAt < at)).toEqual([]);
  });
  fc.assert(property, SEEDED);
});

test('when more remain than fit, the last notification asks for Muster to be opened', () => {
  const hourly = (count) => jobsAt(...range(1, count + 1).map((hours) => NOW + hours * HOUR));
  const lastOf = (count) =>
    sortBy(notificationsOf(planDigests(hourly(count), [], NOW), new Map()), ['at']).at(-1);

  expect(lastOf(64)).toMatchObject({ at: NOW + 64 * HOUR, title: '1 job ready' });
  expect(lastOf(65)).toMatchObject({
    at: NOW + 64 * HOUR,
    body: expect.stringContaining('Open Muster'),
    link: '/agenda',
  });
});
