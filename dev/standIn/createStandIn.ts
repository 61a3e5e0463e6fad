import { delay } from 'es-toolkit';
import { allowPages, preflight } from './cors';
import { createEsi } from './esi/createEsi';
import { createErrorLimit } from './esi/errorLimit';
import type { Exchange, Setting } from './exchange';
import { createFaults } from './faults';
import { createImages } from './images/createImages';
import { createKillboard } from './killboard/createKillboard';
import { describeRequest, recordReply, SERVICES, type LogEntry, type Service } from './log';
import { cutInHalf, htmlReply, listen, NoNetwork, unlessAborted } from './network';
import { createSso } from './sso/createSso';
import { createGrants } from './sso/grants';

export interface StandInOptions extends Setting {
  /** Waits out a fault's delay. Real time, when left out. */
  sleep?(milliseconds: number): Promise<unknown>;
  /** Rows on an ESI page. A small one makes a small world page. */
  pageSize?: number;
}

export type StandIn = ReturnType<typeof createStandIn>;

/** ESI, SSO, zKillboard and the image server, under `/esi`, `/sso`, `/zkill` and `/images`. */
export function createStandIn({ world, now, sleep = delay, pageSize = 1000 }: StandInOptions) {
  const setting = { world, now };
  const log: LogEntry[] = [];
  const faults = createFaults();
  const grants = createGrants(setting);
  const errorLimit = createErrorLimit(now);
  const services = {
    esi: createEsi({ ...setting, grants, errorLimit, pageSize }),
    sso: createSso(setting, grants),
    zkill: createKillboard(setting),
    images: createImages(world),
  };
  const inFlight: Record<Service, number> = { esi: 0, sso: 0, zkill: 0, images: 0 };
  const peak = { ...inFlight };

  async function answer(request: Request, exchange: Exchange): Promise<Response> {
    const { entry, effect } = exchange;
    if (effect.notJson) return htmlReply('Something is in the way', effect.status ?? 200);
    // ESI makes its own faulty replies, which pass through its limiters.
    if (entry.service !== 'esi') {
      if (effect.body !== undefined) return Response.json(effect.body, { status: effect.status });
      if (effect.status) return new Response('The request failed.', { status: effect.status });
    }
    return services[entry.service].fetch(request, exchange);
  }

  async function answerUnderFaults(request: Request, entry: LogEntry, text: string) {
    const { effect, holds } = faults.strike(entry);
    if (effect.delay) await unlessAborted(sleep(effect.delay), request.signal);
    if (effect.hang) await unlessAborted(Promise.all(holds), request.signal);
    if (effect.noNetwork) throw new NoNetwork('fetch failed');

    const reply = await answer(request, { entry, effect, text });
    if (effect.retryAfter) reply.headers.set('Retry-After', String(effect.retryAfter));
    return effect.cutOff ? cutInHalf(reply) : reply;
  }

  async function serve(request: Request): Promise<Response> {
    request.signal.throwIfAborted();
    const [, prefix] = new URL(request.url).pathname.split('/');
    const service = SERVICES.find((name) => name === prefix);
    if (!service) return new Response('404 page not found', { status: 404 });
    if (request.method === 'OPTIONS') return preflight(service, request);

    const time = now();
    const text = request.method === 'POST' ? await request.text() : '';
    const entry = describeRequest({ request, text, service, time }, grants);
    log.push(entry);
    peak[service] = Math.max(peak[service], ++inFlight[service]);
    try {
      const reply = await answerUnderFaults(request, entry, text);
      if (!reply.headers.has('Date')) reply.headers.set('Date', new Date(now()).toUTCString());
      allowPages(service, reply);
      recordReply(entry, reply);
      return reply;
    } finally {
      inFlight[service] -= 1;
    }
  }

  return {
    world,
    /** Every request but preflights, oldest first. */
    log,
    faults: {
      add: faults.add,
      clear: faults.clear,
      /** The player withdraws the app's access: `invalid_grant` until they sign in again. */
      revokeGrant: grants.revokeAll,
      /** Another program at the same address spends this much of the minute's error limit. */
      spendErrors: errorLimit.spend,
    },
    peakInFlight: (service: Service = 'esi') => peak[service],
    lowestErrorBudget: errorLimit.lowest,
    liveRefreshTokens: grants.countRefreshTokens,
    /** Answers in this process, with no socket. Any host will do in the request's address. */
    fetch: serve,
    listen: (port = 0, host = '127.0.0.1') => listen(serve, port, host),
  };
}
