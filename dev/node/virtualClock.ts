import { minBy } from 'es-toolkit';
import type { Clock } from '@/features/time';

/** A clock that moves only when told to. */
export function createVirtualClock(start: number) {
  const timers = new Set<{ at: number; callback(): void }>();
  let now = start;

  const clock: Clock = {
    now: () => now,
    after(delay, callback) {
      const timer = { at: now + delay, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
  };

  return {
    ...clock,

    /** Rings the next timer, if one is due by `limit`. Otherwise moves there and returns false. */
    stepTowards(limit: number): boolean {
      const next = minBy([...timers], ({ at }) => at);
      now = Math.max(now, Math.min(next?.at ?? limit, limit));
      if (!next || next.at > limit) return false;
      timers.delete(next);
      next.callback();
      return true;
    },

    /** As when the app is killed. */
    dropTimers: () => timers.clear(),
  };
}
