import { clamp } from 'es-toolkit';
import { DAY, HOUR } from '../time';

/** Queues are always in position order. A paused queue has no dates. */
export interface QueueEntry {
  position: number;
  skillId: number;
  level: number;
  startsAt: number | null;
  endsAt: number | null;
  levelStartSp: number | null;
  levelEndSp: number | null;
  trainingStartSp: number | null;
}

export type Dated<Entry> = Entry & { endsAt: number };

export type Training<Entry = QueueEntry> =
  | { state: 'training'; current: Dated<Entry>; queued: Entry[]; queueEndsAt: number }
  | { state: 'paused'; queued: Entry[] }
  | { state: 'idle'; stoppedAt: number | null }
  | { state: 'lapsed'; stoppedAt: number };

export type TrainingState = Training['state'];

const LAPSES_AFTER = DAY;

const isDated = <Entry extends QueueEntry>(entry: Entry): entry is Dated<Entry> =>
  entry.endsAt !== null;

const lastEnd = (queue: readonly QueueEntry[]) => queue.filter(isDated).at(-1)?.endsAt;

/** The game keeps finished entries at the front of the queue until the next log-in. */
export function isFinished(entry: QueueEntry, now: number): boolean {
  return isDated(entry) && entry.endsAt <= now;
}

export function trainingAt<Entry extends QueueEntry>(
  { queue, trainingEndsAt }: { queue: readonly Entry[]; trainingEndsAt: number | null },
  now: number
): Training<Entry> {
  const queued = queue.filter((entry) => !isFinished(entry, now));
  const current = queued.find(isDated);
  if (current) {
    return { state: 'training', current, queued, queueEndsAt: lastEnd(queued) ?? current.endsAt };
  }
  if (queued.length > 0) return { state: 'paused', queued };

  const stoppedAt = lastEnd(queue) ?? trainingEndsAt;
  return stoppedAt !== null && now - stoppedAt > LAPSES_AFTER
    ? { state: 'lapsed', stoppedAt }
    : { state: 'idle', stoppedAt };
}

/** When training ends or ended, given a new queue. One emptied early stopped as we saw it so. */
export function trainingEndGiven(
  queue: readonly QueueEntry[],
  lastKnownEnd: number | null,
  now: number
): number | null {
  return lastEnd(queue) ?? (lastKnownEnd === null ? null : Math.min(lastKnownEnd, now));
}

export function spPerHour(entry: QueueEntry): number | null {
  const { startsAt, endsAt, levelEndSp, trainingStartSp } = entry;
  if (startsAt === null || endsAt === null || endsAt <= startsAt) return null;
  if (levelEndSp === null || trainingStartSp === null) return null;
  return ((levelEndSp - trainingStartSp) * HOUR) / (endsAt - startsAt);
}

/** The training time that an entry still needs, by the game's own dates. */
export function timeLeftIn({ startsAt, endsAt }: QueueEntry, now: number): number | null {
  return endsAt === null ? null : Math.max(0, endsAt - Math.max(now, startsAt ?? now));
}

/** How far through its level an entry is, from 0 to 1, counting points it began with. */
export function levelProgress(entry: QueueEntry, now: number): number {
  const { startsAt, endsAt, levelStartSp, levelEndSp, trainingStartSp } = entry;
  const headStart = fraction(levelStartSp, trainingStartSp, levelEndSp);
  return headStart + (1 - headStart) * fraction(startsAt, now, endsAt);
}

function fraction(from: number | null, at: number | null, to: number | null) {
  if (from === null || at === null || to === null || to <= from) return 0;
  return clamp((at - from) / (to - from), 0, 1);
}
