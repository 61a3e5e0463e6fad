import type { Scheduler } from './scheduler';

/** Keeps the sync off the database until the work is done, and then lets it catch up. */
export function whilePaused<T>(sync: Scheduler, work: () => Promise<T>): Promise<T> {
  return sync.interrupt(work).finally(() => void sync.refresh());
}
