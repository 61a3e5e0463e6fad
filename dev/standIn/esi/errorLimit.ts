import { MINUTE, SECOND } from '@/features/time';

const BUDGET = 100;

export type ErrorLimit = ReturnType<typeof createErrorLimit>;

/** One budget for all callers, renewed on each minute of the clock. */
export function createErrorLimit(now: () => number) {
  let resetsAt = 0;
  let left = BUDGET;
  let lowest = BUDGET;

  function remaining(): number {
    if (now() >= resetsAt) {
      resetsAt = (Math.floor(now() / MINUTE) + 1) * MINUTE;
      left = BUDGET;
    }
    return left;
  }

  return {
    isSpent: () => remaining() === 0,
    lowest: () => lowest,

    spend(errors: number): void {
      left = Math.max(0, remaining() - errors);
      lowest = Math.min(lowest, left);
    },

    report(headers: Headers): void {
      headers.set('X-ESI-Error-Limit-Remain', String(remaining()));
      headers.set('X-ESI-Error-Limit-Reset', String(Math.ceil((resetsAt - now()) / SECOND)));
    },
  };
}
