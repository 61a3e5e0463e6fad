import type { Clock } from '@/features/time';

/** One timer, which rings at the earliest time asked for. */
export function createAlarm(clock: Clock, ring: () => void) {
  let set: { at: number; cancel(): void } | null = null;

  function clear() {
    set?.cancel();
    set = null;
  }

  return {
    clear,
    ringBy(at: number) {
      if (set && set.at <= at) return;
      clear();
      const cancel = clock.after(Math.max(0, at - clock.now()), () => {
        set = null;
        ring();
      });
      set = { at, cancel };
    },
  };
}
