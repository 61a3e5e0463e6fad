import { createHash } from 'node:crypto';
import { chunk } from 'es-toolkit';
import { DAY, HOUR, MINUTE, SECOND } from '@/features/time';
import type { Call, EsiRoute } from './route';

const BACK_FROM_DOWNTIME = 11 * HOUR + 5 * MINUTE;

export interface Page {
  text: string;
  etag: string;
}

/** What a route read from the world at one moment, held until it expires. */
export interface Snapshot {
  pages: Page[];
  modifiedAt: number;
  expiresAt: number;
}

export function lastRestart(now: number): number {
  return Math.floor((now - BACK_FROM_DOWNTIME) / DAY) * DAY + BACK_FROM_DOWNTIME;
}

export function toPage(route: EsiRoute, body: unknown): Page {
  const text = JSON.stringify(body);
  const hash = createHash(route.isNewer ? 'sha256' : 'sha224')
    .update(text)
    .digest('hex');
  return { text, etag: route.isNewer ? `W/"${hash}"` : `"${hash}"` };
}

export function createSnapshots(pageSize: number) {
  const held = new Map<string, Snapshot>();

  function take(route: EsiRoute, call: Call, previous?: Snapshot): Snapshot {
    const body = route.read(call);
    const isSplit = route.isPaged && Array.isArray(body) && body.length > 0;
    const pages = (isSplit ? chunk(body, pageSize) : [body]).map((rows) => toPage(route, rows));
    // Headers count in whole seconds, and a snapshot must not outlive the `Expires` it was sent with.
    const takenAt = Math.floor(call.now / SECOND) * SECOND;
    const keepsItsDate = route.isNewer && previous && previous.pages[0]?.etag === pages[0]?.etag;
    return {
      pages,
      modifiedAt: keepsItsDate ? previous.modifiedAt : takenAt,
      expiresAt:
        route.cache === 'daily'
          ? lastRestart(call.now) + DAY
          : takenAt + (route.cache ?? 0) * SECOND,
    };
  }

  return function snapshotOf(route: EsiRoute, call: Call): Snapshot {
    const { from_id, include_completed, type_id } = call.query;
    const key = [
      route.path,
      ...Object.values(call.params),
      from_id,
      include_completed,
      type_id,
    ].join();
    const previous = held.get(key);
    if (previous && call.now < previous.expiresAt) return previous;
    const snapshot = take(route, call, previous);
    held.set(key, snapshot);
    return snapshot;
  };
}
