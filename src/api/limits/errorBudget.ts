import { attempt, clamp, noop } from 'es-toolkit';
import { z } from 'zod';
import type { Hold } from '@/features/sync/problems';
import { MINUTE, SECOND, type Clock } from '@/features/time';
import type { KeyValueStore } from '@/platform/ports';
import { numberHeader, type HttpReply } from '../host';
import { readBody } from '../replyBody';

export const MOST_IN_FLIGHT = 20;
const BUDGET = 100;
const RESERVE = 20;
// The game counts in whole seconds, so its window may end just after it says.
const LEEWAY = SECOND;
const WINDOW = MINUTE + LEEWAY;
export const ERROR_BUDGET_KEY = 'errorBudget';

export type ErrorBudget = Awaited<ReturnType<typeof openErrorBudget>>;

/**
 * The game allows the whole device 100 errors a minute. Most routes never say how many are left,
 * so we count our own, and remember them across a restart.
 */
export async function openErrorBudget(clock: Clock, storage: KeyValueStore) {
  const saved = await storage.getItem(ERROR_BUDGET_KEY);
  /** When each error still counted against us is forgiven, soonest first. */
  let forgivenAt = attempt(() => readBody(z.array(z.number()), saved))[1] ?? [];

  function remaining() {
    const now = clock.now();
    forgivenAt = forgivenAt.filter((at) => at > now).map((at) => Math.min(at, now + WINDOW));
    return BUDGET - forgivenAt.length;
  }

  function spend(count: number, until: number) {
    if (count <= 0) return;
    forgivenAt = [...forgivenAt, ...Array<number>(count).fill(until)].sort((a, b) => a - b);
    storage.setItem(ERROR_BUDGET_KEY, JSON.stringify(forgivenAt)).catch(noop);
  }

  return {
    observe(reply: HttpReply) {
      const reset = numberHeader(reply, 'x-esi-error-limit-reset');
      const resetsAt = clock.now() + (reset === null ? WINDOW : reset * SECOND + LEEWAY);
      if (reply.status >= 400) spend(1, resetsAt);
      const reported = reply.status === 420 ? 0 : numberHeader(reply, 'x-esi-error-limit-remain');
      if (reported === null || reported > remaining()) return;
      forgivenAt = forgivenAt.filter((at) => at >= resetsAt);
      spend(BUDGET - reported - forgivenAt.length, resetsAt);
    },

    hold(): Hold | null {
      const shortfall = RESERVE - remaining();
      const until = forgivenAt[shortfall];
      return until === undefined ? null : { reason: 'errorBudget', until };
    },

    /** So few that the reserve would survive them all failing. */
    requestsAllowed: () => clamp(Math.ceil((remaining() - RESERVE) / 2), 1, MOST_IN_FLIGHT),
  };
}
