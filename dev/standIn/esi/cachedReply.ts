import { SECOND } from '@/features/time';
import type { Effect } from '../faults';
import { positiveInteger } from './checks';
import { found } from './errors';
import type { Call, EsiRoute } from './route';
import { toPage, type Page, type Snapshot } from './snapshots';

interface Reading {
  route: EsiRoute;
  call: Call;
  snapshot: Snapshot;
  effect: Effect;
  requestHeaders: Headers;
}

const httpDate = (time: number) => new Date(time).toUTCString();

function pageAskedFor({ route, call, snapshot, effect }: Reading): Page {
  const number = route.isPaged ? positiveInteger('page', call.query.page ?? '1') : 1;
  const page = found(snapshot.pages[number - 1], 'Requested page does not exist!');
  if (effect.body !== undefined) return toPage(route, effect.body);

  const pageBefore = snapshot.pages[number - 2];
  if (!effect.shiftingPages || !pageBefore) return page;
  // As if a row had been put in front since the page before was read.
  const rowsBefore: unknown[] = JSON.parse(pageBefore.text);
  return toPage(route, [rowsBefore.at(-1), ...JSON.parse(page.text)].slice(0, rowsBefore.length));
}

function lifetimeHeaders({ route, call, snapshot }: Reading): Record<string, string> {
  const audience = route.scope ? 'private' : 'public';
  if (!route.isNewer) return { 'Cache-Control': audience, Expires: httpDate(snapshot.expiresAt) };
  return {
    'Cache-Control': `${audience}, max-age=${route.cache}, must-revalidate, stale-if-error=900`,
    Expires: httpDate(call.now + Number(route.cache) * SECOND),
  };
}

function isAlreadyHeld({ route, snapshot, requestHeaders }: Reading, page: Page): boolean {
  const etag = requestHeaders.get('If-None-Match');
  if (etag || !route.isNewer) return etag === page.etag;
  return Date.parse(requestHeaders.get('If-Modified-Since') ?? '') >= snapshot.modifiedAt;
}

/** One page of a snapshot, or a 304, under the headers of the route's generation of server. */
export function cachedReply(reading: Reading): Response {
  const { route, call, snapshot, effect } = reading;
  const page = pageAskedFor(reading);
  const lifetime = { Date: httpDate(call.now), ...lifetimeHeaders(reading) };
  const validators = {
    ETag: page.etag,
    'Last-Modified': httpDate(snapshot.modifiedAt + (effect.shiftingPages ? SECOND : 0)),
  };

  if (!effect.cutOff && isAlreadyHeld(reading, page)) {
    const headers = route.isNewer ? lifetime : { ...lifetime, ...validators };
    return new Response(null, { status: 304, headers });
  }
  return new Response(page.text, {
    headers: {
      'Content-Type': 'application/json; charset=UTF-8',
      ...lifetime,
      ...validators,
      ...(route.isPaged && { 'X-Pages': String(snapshot.pages.length) }),
    },
  });
}
