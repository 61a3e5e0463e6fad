import type { Service } from './log';

// `Date` and `Age` are missing on purpose: a page cannot read them from the real ESI either.
const READABLE_ON_ESI = [
  'ETag',
  'Retry-After',
  'X-Pages',
  'X-Compatibility-Date',
  'X-ESI-Error-Limit-Remain',
  'X-ESI-Error-Limit-Reset',
  'X-Ratelimit-Group',
  'X-Ratelimit-Limit',
  'X-Ratelimit-Remaining',
  'X-Ratelimit-Used',
].join(', ');

/** ESI allows any header, SSO only a plain form, and the killboard no preflight at all. */
export function preflight(service: Service, request: Request): Response {
  if (service === 'zkill') return new Response(null, { status: 405 });
  const asked = request.headers.get('Access-Control-Request-Headers') ?? '';
  return new Response(null, {
    status: 204,
    headers: {
      'Access-Control-Allow-Origin': '*',
      'Access-Control-Allow-Methods': service === 'esi' ? 'GET, POST, PUT, DELETE' : 'GET, POST',
      'Access-Control-Allow-Headers': service === 'esi' ? asked : 'Content-Type',
      'Access-Control-Max-Age': '7200',
    },
  });
}

export function allowPages(service: Service, reply: Response): void {
  // SSO's 500 comes without CORS headers, so to a page it looks like no network.
  if (service === 'sso' && reply.status === 500) return;
  reply.headers.set('Access-Control-Allow-Origin', '*');
  if (service === 'esi') reply.headers.set('Access-Control-Expose-Headers', READABLE_ON_ESI);
}
