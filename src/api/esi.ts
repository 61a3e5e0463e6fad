import PQueue from 'p-queue';
import type { Problem } from '@/features/sync/problems';
import type { Clock } from '@/features/time';
import { Failure, Held, unless } from './failures';
import { numberHeader, type HttpReply, type HttpRequest, type Send } from './host';
import { lifetimeOf } from './lifetime';
import type { ErrorBudget } from './limits/errorBudget';
import { createOutageWatch } from './limits/outage';
import { createRateBuckets } from './limits/rateBuckets';
import type { Logins } from './logins';
import { errorIn } from './replyBody';
import { pathOf, type Route, type RouteParams } from './route';

// The last date that still has the static routes from which Muster tops up its game data.
const COMPATIBILITY_DATE = '2026-08-18';

export const statusRoute: Route = { path: '/status', cacheSeconds: 30 };

export interface EsiRequest {
  params?: RouteParams;
  query?: RouteParams;
  /** The body of a POST. */
  ids?: readonly number[];
  /** Whose token a private route is sent with. */
  characterId?: number;
  etag?: string | null;
  priority?: number;
  /** Called as the request's turn comes, and before a token is rotated for it. Throw to drop it. */
  beforeSend?(): void;
}

export interface EsiReply {
  /** Null when the ETag sent still holds. */
  text: string | null;
  etag: string | null;
  lastModified: string | null;
  pageCount: number | null;
  receivedAt: number;
  expiresAt: number;
}

const lacksScope = (reply: HttpReply) => reply.status === 401 && /scope/i.test(reply.text);

const refusesToken = (reply: HttpReply) =>
  (reply.status === 401 && !lacksScope(reply)) ||
  (reply.status === 403 && reply.text.includes('sso_status'));

function problemWith(reply: HttpReply): Problem {
  if (reply.status >= 500) return 'server';
  if (lacksScope(reply)) return 'missingScope';
  if (refusesToken(reply)) return 'signInService';
  // A gateway's own page, such as `404 page not found`, says nothing of what was asked for.
  if (errorIn(reply.text) === null) return 'server';
  if (reply.status === 403) return 'forbidden';
  return reply.status === 404 ? 'notFound' : 'rejected';
}

function httpRequest(route: Route, request: EsiRequest, token?: string): HttpRequest {
  return {
    path: pathOf(route, request.params, request.query),
    body: request.ids && JSON.stringify(request.ids),
    headers: {
      'X-Compatibility-Date': COMPATIBILITY_DATE,
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(request.etag && { 'If-None-Match': request.etag }),
      ...(request.ids && { 'Content-Type': 'application/json' }),
    },
  };
}

export function createEsi(send: Send, logins: Logins, budget: ErrorBudget, clock: Clock) {
  const inFlight = new PQueue({ concurrency: budget.requestsAllowed() });
  const withinRate = createRateBuckets(clock);
  const outage = createOutageWatch(
    () => unless(['unreachable'], sendWithinBudget(httpRequest(statusRoute, {}))),
    clock
  );

  function throwIfBudgetLow() {
    const hold = budget.hold();
    if (hold) throw new Held(hold);
  }

  async function sendWithinBudget(request: HttpRequest) {
    throwIfBudgetLow();
    const reply = await send(request);
    budget.observe(reply);
    inFlight.concurrency = budget.requestsAllowed();
    if (reply.status === 420) throwIfBudgetLow();
    return reply;
  }

  function sendInTurn(route: Route, request: EsiRequest, token?: string) {
    async function takeTurn() {
      if (outage.isSuspected()) await outage.throwIfDown();
      request.beforeSend?.();
      const sending = withinRate(route.path, token ? request.characterId : undefined, () =>
        sendWithinBudget(httpRequest(route, request, token))
      );
      const reply = await unless(['unreachable'], sending);
      if (!reply || reply.status >= 500) await outage.throwIfDown();
      return sending;
    }
    return inFlight.add(takeTurn, { priority: request.priority ?? 0, throwOnTimeout: true });
  }

  async function sendSigned(route: Route, request: EsiRequest, characterId: number) {
    // No token is rotated for a request that could not be sent anyway.
    throwIfBudgetLow();
    if (outage.isSuspected()) await outage.throwIfDown();
    const accessToken = () => logins.accessToken(characterId, request.beforeSend);
    const token = await unless(['unreachable'], accessToken());
    if (!token) {
      await outage.throwIfDown();
      throw new Failure('signInService');
    }
    const reply = await sendInTurn(route, request, token);
    if (!refusesToken(reply)) return reply;
    logins.discard(characterId, token);
    return sendInTurn(route, request, await accessToken());
  }

  return {
    /** Throws `Failure`, or `Postponed` or `Held` when the game's limits say to wait. */
    async request(route: Route, request: EsiRequest = {}): Promise<EsiReply> {
      const reply = await (route.scope && request.characterId
        ? sendSigned(route, request, request.characterId)
        : sendInTurn(route, request));
      if (reply.status >= 400) {
        throw new Failure(problemWith(reply), reply.status, errorIn(reply.text));
      }
      const receivedAt = clock.now();
      return {
        text: reply.status === 304 ? null : reply.text,
        etag: reply.header('etag'),
        lastModified: reply.header('last-modified'),
        pageCount: numberHeader(reply, 'x-pages'),
        receivedAt,
        expiresAt: receivedAt + lifetimeOf(reply, route, receivedAt),
      };
    },
    noteReconnection: outage.noteReconnection,
  };
}
