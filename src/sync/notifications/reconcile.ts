import { difference, partition } from 'es-toolkit';
import { readAgendaFacts } from '@/db/agenda';
import { listBookings, replaceBookings } from '@/db/notifications';
import { listOwners } from '@/db/owners';
import { readRoster } from '@/db/roster';
import type { Db } from '@/db/tables';
import { agendaOf } from '@/features/agenda/agenda';
import { isTold, MOST_PENDING, planDigests, type Booking } from '@/features/notifications/plan';
import { remindersOf } from '@/features/notifications/reminders';
import { notificationsOf, timeInId } from '@/features/notifications/wording';
import { DAY, HOUR, type Clock } from '@/features/time';
import type { Notifier } from '@/platform/ports';
import type { SettingsStore } from '@/stores/settings';

const DEADLINES_READ_FIRST = 2000;
// A dozing Android phone delivers late. Cancelling meanwhile would lose the notification.
const LATEST_DELIVERY = HOUR;

export interface ReminderTools {
  db: Db;
  clock: Clock;
  notifier: Notifier;
  settings: SettingsStore;
}

function isFiring(id: string, now: number) {
  const at = timeInId(id);
  return isTold(at, now) && at > now - LATEST_DELIVERY;
}

/** Reads no further ahead than the system has room for. */
async function readPlan(
  { db, clock, settings }: ReminderTools,
  booked: Booking[],
  pendingIds: string[]
) {
  const roster = await readRoster(db);
  for (let count = DEADLINES_READ_FIRST; ; count *= 4) {
    const facts = await readAgendaFacts(db, clock.now() + DAY, count);
    const now = clock.now();
    const reminders = remindersOf(
      agendaOf({ ...facts, roster }, now).deadlines,
      settings.getState()
    );
    const room = MOST_PENDING - pendingIds.filter((id) => isFiring(id, now)).length;
    const plan = planDigests(reminders, booked, now, room);
    if ((plan.runsOutAt ?? Infinity) <= (facts.horizon ?? Infinity)) return { plan, now };
  }
}

/** Brings the system's pending notifications into line with the data. */
export async function reconcile(tools: ReminderTools) {
  const { db, clock, notifier } = tools;
  const [permission, pendingIds, booked, owners] = await Promise.all([
    notifier.permission(),
    notifier.pendingIds(),
    listBookings(db),
    listOwners(db),
  ]);
  const { plan, now } =
    permission === 'granted'
      ? await readPlan(tools, booked, pendingIds)
      : { plan: planDigests([], booked, clock.now()), now: clock.now() };

  const wanted = notificationsOf(plan, new Map(owners.map((owner) => [owner.id, owner])));
  const [kept, missing] = partition(wanted, ({ id }) => pendingIds.includes(id));
  const unwantedIds = difference(
    pendingIds,
    kept.map(({ id }) => id)
  );

  // Withdrawn before waiting on the database, so that none fires beside its replacement.
  for (const id of unwantedIds) if (!isFiring(id, now)) await notifier.cancel(id);
  for (const notification of missing) await notifier.schedule(notification);
  await replaceBookings(db, booked, plan.bookings);
  return plan;
}
