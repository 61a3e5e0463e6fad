import { sumBy } from 'es-toolkit';
import { isOver } from '@/features/sync/sectionStatus';
import { HOUR, MINUTE, SECOND, type Clock } from '@/features/time';
import { Postponed } from '../failures';
import { numberHeader, type HttpReply } from '../host';

const USUAL_COST = 2;

interface Bucket {
  limit: number;
  window: number;
  /** Oldest first. Each comes back one window after it was spent. */
  spends: { at: number; cost: number }[];
  inFlight: number;
  closure: { from: number; until: number };
}

function statedLimit(reply: HttpReply) {
  const [, limit, span, unit] =
    /^(\d+)\/(\d+)([mh])$/.exec(reply.header('x-ratelimit-limit') ?? '') ?? [];
  return limit && { limit: Number(limit), window: Number(span) * (unit === 'h' ? HOUR : MINUTE) };
}

function tokensLeft(bucket: Bucket, now: number) {
  bucket.spends = bucket.spends.filter(({ at }) => Math.abs(now - at) < bucket.window);
  return bucket.limit - sumBy(bucket.spends, ({ cost }) => cost) - bucket.inFlight * USUAL_COST;
}

function opensAt(bucket: Bucket, now: number) {
  const closedUntil = isOver(bucket.closure, now) ? 0 : bucket.closure.until;
  if (tokensLeft(bucket, now) >= USUAL_COST) return closedUntil;
  return Math.max(closedUntil, (bucket.spends[0]?.at ?? now) + bucket.window);
}

function record(bucket: Bucket, reply: HttpReply, now: number) {
  const limit = statedLimit(reply);
  if (!limit) return;
  Object.assign(bucket, limit);
  const used = numberHeader(reply, 'x-ratelimit-used') ?? USUAL_COST;
  const reported = numberHeader(reply, 'x-ratelimit-remaining') ?? Infinity;
  // Tokens spent before a restart, or by another device, show only as a lower remainder.
  const cost = Math.max(used, tokensLeft(bucket, now) - reported);
  bucket.spends.push({ at: now, cost });
}

/** Paces requests by the game's token buckets, learning each route's group from its replies. */
export function createRateBuckets(clock: Clock) {
  const groups = new Map<string, string>();
  const buckets = new Map<string, Bucket>();

  function bucketOf(path: string, characterId: number | undefined): Bucket {
    const key = `${groups.get(path) ?? path} ${characterId}`;
    const closure = { from: 0, until: 0 };
    const unknown = { limit: Infinity, window: 0, spends: [], inFlight: 0, closure };
    const bucket = buckets.get(key) ?? unknown;
    buckets.set(key, bucket);
    return bucket;
  }

  /** Sends now, or throws `Postponed` with the time at which the bucket has room. */
  return async function withinRate(
    path: string,
    characterId: number | undefined,
    send: () => Promise<HttpReply>
  ) {
    const expected = bucketOf(path, characterId);
    const earliest = opensAt(expected, clock.now());
    if (earliest > clock.now()) throw new Postponed(earliest);

    expected.inFlight += 1;
    const reply = await send().finally(() => (expected.inFlight -= 1));
    const group = reply.header('x-ratelimit-group');
    if (group) groups.set(path, group);
    const bucket = bucketOf(path, characterId);

    // 520 is the game server's own "slow down".
    if (reply.status === 429 || reply.status === 520) {
      const wait = (numberHeader(reply, 'retry-after') || 60) * SECOND;
      bucket.closure = { from: clock.now(), until: clock.now() + wait };
      throw new Postponed(bucket.closure.until);
    }
    record(bucket, reply, clock.now());
    return reply;
  };
}
