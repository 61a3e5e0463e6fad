import { lastOf, runsOf, type Run } from '../agenda/runs';
import { QUEUE_WARNING_HOURS } from '../settings/settings';
import { DAY, HOUR, MINUTE, SECOND } from '../time';
import type { Reminder } from './reminders';

/** iOS keeps no more than this. */
export const MOST_PENDING = 64;

// A day holds at most 48 of the longest, so any day fits.
const LONGEST_DIGEST = 30 * MINUTE;
const SHORTER_DIGESTS = [10 * MINUTE, 20 * MINUTE];
// Long enough that choosing a shorter warning does not repeat one.
const REMEMBERED_FOR = Math.max(...QUEUE_WARNING_HOURS) * HOUR;

/** A reminder's place in a notification that was handed to the system. */
export interface Booking {
  key: string;
  ownerId: number;
  firesAt: number;
}

export interface Digest {
  at: number;
  reminders: Run<Reminder>;
}

export interface Plan {
  digests: Digest[];
  /** When the first reminder that found no room falls due. Null when all fit. */
  runsOutAt: number | null;
  /** For the next plan. */
  bookings: Booking[];
}

/** A notification this close may fire while it is being replaced, so it counts as told. */
export const isTold = (firesAt: number, now: number) => firesAt <= now + 5 * SECOND;

/** The shortest digests that leave room for the whole of the next day. */
function gather(reminders: readonly Reminder[], room: number, now: number) {
  const within = (span: number) =>
    runsOf(reminders, (each, first) => each.dueAt - first.dueAt <= span);
  const holdsADay = (span: number) =>
    within(span).filter(([first]) => first.dueAt <= now + DAY).length < room;
  return within(SHORTER_DIGESTS.find(holdsADay) ?? LONGEST_DIGEST);
}

/**
 * A digest fires with its last reminder, so that all it says is true. Its earlier ones are past by
 * then, and only the last plan's bookings tell them from a past that is not to be announced.
 */
export function planDigests(
  reminders: readonly Reminder[],
  booked: readonly Booking[],
  now: number,
  room = MOST_PENDING
): Plan {
  const bookedTimes = new Map(booked.map(({ key, firesAt }) => [key, firesAt]));
  const untold = reminders.filter(({ key, dueAt }) => {
    const firesAt = bookedTimes.get(key);
    return firesAt === undefined ? dueAt > now : !isTold(firesAt, now);
  });
  const timeOf = ({ key, dueAt }: Reminder) =>
    dueAt > now ? dueAt : (bookedTimes.get(key) ?? now);

  const runs = gather(untold, room, now);
  const firstLeftOut = runs.length > room ? runs[room - 1] : undefined;
  const digests = runs
    .slice(0, firstLeftOut ? room - 1 : room)
    .map((run) => ({ at: timeOf(lastOf(run)), reminders: run }));

  return {
    digests,
    runsOutAt: firstLeftOut ? timeOf(firstLeftOut[0]) : null,
    bookings: [
      ...booked.filter(({ firesAt }) => isTold(firesAt, now) && firesAt > now - REMEMBERED_FOR),
      ...digests.flatMap((digest) =>
        digest.reminders.map(({ key, ownerId }) => ({ key, ownerId, firesAt: digest.at }))
      ),
    ],
  };
}
