import { attempt } from 'es-toolkit';
import { z } from 'zod';
import type { Grants } from './sso/grants';

export const SERVICES = ['esi', 'sso', 'zkill', 'images'] as const;
export type Service = (typeof SERVICES)[number];

/** One request, logged on arrival and completed with its reply. It never holds a token. */
export interface LogEntry {
  time: number;
  service: Service;
  method: string;
  /** The real service's path, without the stand-in's prefix. */
  path: string;
  query: Record<string, string>;
  /** Whose token was sent, or else whom the path names. */
  characterId?: number;
  userAgent?: string;
  compatibilityDate?: string;
  isConditional: boolean;
  /** The ids in an ESI POST. */
  ids?: number[];
  /** The `grant_type` of a token request. */
  grantType?: string;
  /** Absent while the request is in flight, and for good if it got no reply. */
  status?: number;
  /** The reply's `Expires`. */
  expiresAt?: number;
}

interface Arrival {
  request: Request;
  text: string;
  service: Service;
  time: number;
}

const idList = z.array(z.int());

export function bearerToken(headers: Headers): string | undefined {
  return headers.get('Authorization')?.match(/^Bearer (.+)$/)?.[1];
}

export function describeRequest(
  { request, text, service, time }: Arrival,
  grants: Grants
): LogEntry {
  const { headers, method } = request;
  const url = new URL(request.url);
  url.searchParams.delete('token');
  const query = Object.fromEntries(url.searchParams);
  const path = url.pathname.slice(`/${service}`.length);
  const form = new URLSearchParams(service === 'sso' ? text : '');
  const secret =
    bearerToken(headers) ?? form.get('refresh_token') ?? form.get('code') ?? form.get('token');
  const named = path.match(/\/(?:characters|characterID)\/(\d+)/)?.[1] ?? query.pilot;

  return {
    time,
    service,
    method,
    path,
    query,
    characterId: grants.holderOf(secret ?? '') ?? (named ? Number(named) : undefined),
    userAgent:
      headers.get('X-User-Agent') ?? query.user_agent ?? headers.get('User-Agent') ?? undefined,
    compatibilityDate: headers.get('X-Compatibility-Date') ?? query.compatibility_date,
    isConditional: headers.has('If-None-Match') || headers.has('If-Modified-Since'),
    ids:
      service === 'esi' && text
        ? idList.safeParse(attempt(() => JSON.parse(text))[1]).data
        : undefined,
    grantType: form.get('grant_type') ?? undefined,
  };
}

export function recordReply(entry: LogEntry, reply: Response): void {
  const expires = reply.headers.get('Expires');
  entry.status = reply.status;
  entry.expiresAt = expires ? Date.parse(expires) : undefined;
}
