import { MINUTE, SECOND } from '@/features/time';

const WINDOW = 15 * MINUTE;

export const BUCKET_SIZES = {
  'char-detail': 600,
  'char-location': 1200,
  'char-wallet': 150,
  'char-asset': 1800,
  'char-contract': 600,
  'char-industry': 600,
  'char-killmail': 30,
  'corp-wallet': 300,
  'corp-asset': 1800,
  'corp-contract': 600,
  'corp-industry': 600,
  'corp-killmail': 30,
  killmail: 3600,
  status: 600,
};

export type RateGroup = keyof typeof BUCKET_SIZES;

function costOf(status: number): number {
  if (status === 429 || status >= 500) return 0;
  if (status >= 400) return 5;
  return status >= 300 ? 1 : 2;
}

/** Each spent token comes back one window later. */
function createBucket(group: RateGroup, now: () => number) {
  const spent: { cost: number; returnsAt: number }[] = [];
  let left = BUCKET_SIZES[group];

  function refill(): void {
    while (spent[0] && spent[0].returnsAt <= now()) {
      left += spent[0].cost;
      spent.shift();
    }
  }

  return {
    secondsUntilOpen(): number {
      refill();
      if (left > 0) return 0;
      let tokens = left;
      const opensAt = spent.find(({ cost }) => (tokens += cost) > 0)?.returnsAt ?? now();
      return Math.ceil((opensAt - now()) / SECOND);
    },

    charge({ status, headers }: Response): void {
      const cost = costOf(status);
      refill();
      spent.push({ cost, returnsAt: now() + WINDOW });
      left -= cost;
      headers.set('X-Ratelimit-Group', group);
      headers.set('X-Ratelimit-Limit', `${BUCKET_SIZES[group]}/15m`);
      headers.set('X-Ratelimit-Remaining', String(Math.max(0, left)));
      headers.set('X-Ratelimit-Used', String(cost));
    },
  };
}

export type Bucket = ReturnType<typeof createBucket>;

/** A bucket for each group and character, and one a group for everyone on public routes. */
export function createBuckets(now: () => number) {
  const buckets: Record<string, Bucket> = {};
  return (group: RateGroup, characterId?: number): Bucket =>
    (buckets[`${group} ${characterId}`] ??= createBucket(group, now));
}
