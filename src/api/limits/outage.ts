import type { Hold } from '@/features/sync/problems';
import { DAY, HOUR, MINUTE, SECOND, type Clock } from '@/features/time';
import { Held } from '../failures';
import type { HttpReply } from '../host';

const PROBE_EVERY = 30 * SECOND;
const DOWNTIME_STARTS = 11 * HOUR;
const DOWNTIME_LASTS = 15 * MINUTE;

function reasonFor(status: HttpReply | null, now: number): Hold['reason'] | null {
  if (!status) return 'unreachable';
  if (status.status < 500) return null;
  const sinceDowntime = (now - DOWNTIME_STARTS) % DAY;
  return sinceDowntime < DOWNTIME_LASTS ? 'downtime' : 'outage';
}

/**
 * Tells one failing route from a game that is down, by one probe on behalf of everyone.
 * `probe` resolves to null when nothing answers.
 */
export function createOutageWatch(probe: () => Promise<HttpReply | null>, clock: Clock) {
  let hold: Hold | null = null;
  let probedAt = -Infinity;
  let probing: Promise<void> | null = null;

  async function runProbe() {
    const reason = reasonFor(await probe(), clock.now());
    probedAt = clock.now();
    hold = reason && { reason, until: probedAt + PROBE_EVERY };
  }

  async function throwIfDown() {
    if (Math.abs(clock.now() - probedAt) >= PROBE_EVERY) {
      probing ??= runProbe().finally(() => (probing = null));
    }
    await probing;
    if (hold) throw new Held(hold);
  }

  return {
    throwIfDown,
    isSuspected: () => hold !== null || probing !== null,
    /** A new connection is worth trying at once. */
    noteReconnection() {
      if (hold?.reason === 'unreachable') probedAt = -Infinity;
    },
  };
}
