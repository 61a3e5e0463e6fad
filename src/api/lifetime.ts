import { SECOND } from '@/features/time';
import { numberHeader, type HttpReply } from './host';
import type { Route } from './route';

export const SHORTEST_LIFETIME = 5 * SECOND;

export function cacheTimeOf({ cacheSeconds = 3600 }: Route): number {
  return cacheSeconds * SECOND;
}

function statedLifetime(reply: HttpReply, route: Route, now: number): number {
  const maxAge = /\bmax-age=(\d+)/.exec(reply.header('cache-control') ?? '')?.[1];
  if (maxAge) return (Number(maxAge) - (numberHeader(reply, 'age') ?? 0)) * SECOND;

  const expires = Date.parse(reply.header('expires') ?? '');
  const date = Date.parse(reply.header('date') ?? '');
  if (Number.isNaN(expires)) return cacheTimeOf(route);
  return Number.isNaN(date) ? Math.min(expires - now, cacheTimeOf(route)) : expires - date;
}

/** How long a reply stays fresh. A span, unlike a date, is right on a wrong device clock. */
export function lifetimeOf(reply: HttpReply, route: Route, now: number): number {
  return Math.max(statedLifetime(reply, route, now), SHORTEST_LIFETIME);
}
