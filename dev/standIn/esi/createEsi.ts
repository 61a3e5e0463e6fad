import { Hono, type Context } from 'hono';
import type { Exchange, ServiceEnv, Setting } from '../exchange';
import type { Grants } from '../sso/grants';
import { createBuckets } from './buckets';
import { cachedReply } from './cachedReply';
import {
  checkAccess,
  checkCompatibilityDate,
  checkedIds,
  EDITION_WITHOUT_STATIC_ROUTES,
  FIRST_EDITION,
  positiveInteger,
} from './checks';
import type { ErrorLimit } from './errorLimit';
import { errorReply, EsiError, noSuchRoute } from './errors';
import type { Call, EsiRoute } from './route';
import { esiRoutes } from './routes';
import { createSnapshots } from './snapshots';

interface EsiOptions extends Setting {
  grants: Grants;
  errorLimit: ErrorLimit;
  pageSize: number;
}

function replyOrError({ effect }: Exchange, reply: () => Response): Response {
  if (effect.status) return errorReply(effect.status, effect.body);
  if (effect.downtime) return errorReply(503);
  try {
    return reply();
  } catch (error) {
    if (error instanceof EsiError) return errorReply(error.status, { error: error.message });
    throw error;
  }
}

export function createEsi({ world, now, grants, errorLimit, pageSize }: EsiOptions) {
  const app = new Hono<ServiceEnv>({ strict: false }).basePath('/esi');
  const bucketOf = createBuckets(now);
  const snapshotOf = createSnapshots(pageSize);

  function read(route: EsiRoute, { req, env: { entry, effect } }: Context<ServiceEnv>): Response {
    const edition = entry.compatibilityDate ?? FIRST_EDITION;
    checkCompatibilityDate(edition, now());
    if (route.isStatic && (effect.staticRoutesGone || edition >= EDITION_WITHOUT_STATIC_ROUTES))
      return noSuchRoute();

    const params: Record<string, string> = req.param();
    const call: Call = {
      world,
      now: now(),
      params,
      query: entry.query,
      id: (name) => positiveInteger(name, params[name]),
      ids: route.method === 'POST' ? checkedIds(entry.ids) : [],
    };
    const requestHeaders = req.raw.headers;
    checkAccess(route, call, requestHeaders, grants);

    const reply =
      route.method === 'POST'
        ? Response.json(effect.body === undefined ? route.read(call) : effect.body)
        : cachedReply({ route, call, snapshot: snapshotOf(route, call), effect, requestHeaders });
    reply.headers.set('X-Compatibility-Date', route.version ?? FIRST_EDITION);
    return reply;
  }

  /** A route with a group reports its bucket, and any other the error limit. */
  function limited(exchange: Exchange, route: EsiRoute | null, answer: () => Response): Response {
    const { entry, effect } = exchange;
    if (errorLimit.isSpent() || effect.status === 420) {
      const refusal = errorReply(420);
      errorLimit.report(refusal.headers);
      refusal.headers.set('X-ESI-Error-Limit-Remain', '0');
      return refusal;
    }

    const bucket =
      route?.group && bucketOf(route.group, route.scope ? entry.characterId : undefined);
    const wait = bucket?.secondsUntilOpen();
    const reply = wait ? errorReply(429) : replyOrError(exchange, answer);
    if (wait) reply.headers.set('Retry-After', String(wait));
    if (reply.status >= 400 && (!bucket || effect.sharedErrorLimit)) errorLimit.spend(1);

    // The game server's own limits come with no limiter's headers.
    if (effect.status === 520 || (effect.status === 429 && !effect.retryAfter)) return reply;
    if (bucket) bucket.charge(reply);
    else errorLimit.report(reply.headers);
    return reply;
  }

  for (const route of esiRoutes) {
    app.on(route.method ?? 'GET', route.path.replace(/\{(\w+)\}/g, ':$1'), (c) =>
      limited(c.env, route, () => read(route, c))
    );
  }
  app.all('*', (c) => limited(c.env, null, noSuchRoute));
  return app;
}
