import { z } from 'zod';
import { gameDay, HOUR } from '@/features/time';
import { bearerToken } from '../log';
import type { Grants } from '../sso/grants';
import { EsiError } from './errors';
import type { Call, EsiRoute } from './route';

export const FIRST_EDITION = '2020-01-01';
export const EDITION_WITHOUT_STATIC_ROUTES = '2026-11-19';

const isoDate = z.iso.date();

/** A published edition is never in the future, wherever a test has set the clock. */
export function checkCompatibilityDate(date: string, now: number): void {
  const isFuture = date > gameDay(now - 11 * HOUR) && date > EDITION_WITHOUT_STATIC_ROUTES;
  if (!isoDate.safeParse(date).success || isFuture)
    throw new EsiError(400, `Invalid compatibility date: ${date}`);
}

export function checkAccess(route: EsiRoute, call: Call, headers: Headers, grants: Grants): void {
  if (!route.scope) return;
  const token = bearerToken(headers);
  if (!token) throw new EsiError(401, 'Unauthorized - No token provided');
  const grant = grants.verify(token);
  const caller = call.world.pilots.find(({ id }) => id === grant?.pilotId);
  if (!grant || !caller) throw new EsiError(401, 'Unauthorized - Invalid token');
  if (!grant.scopes.includes(route.scope)) {
    throw new EsiError(
      401,
      `Unauthorized - Token is not valid for any required scope: ${route.scope}`
    );
  }
  route.admit?.(caller, call);
}

export function checkedIds(ids: number[] | undefined): number[] {
  if (!ids) throw new EsiError(400, 'The body must be an array of integers');
  if (ids.length === 0) throw new EsiError(400, "too few items for 'ids'");
  if (ids.length > 1000) throw new EsiError(400, "too many items for 'ids'");
  if (new Set(ids).size < ids.length) throw new EsiError(400, "'ids' items are not all unique");
  return ids;
}

export function positiveInteger(name: string, text = ''): number {
  if (!/^[1-9]\d*$/.test(text)) throw new EsiError(400, `'${name}' must be a positive integer`);
  return Number(text);
}
