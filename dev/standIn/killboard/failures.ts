import { htmlReply } from '../network';

export const KILLBOARD_FAILURES = [
  'errorBody',
  'emptyBody',
  'nullRow',
  'redirected',
  'forbidden',
  'overloaded',
  'overloadedJson',
  'tooFast',
  'blockedPage',
] as const;

/** Every way in which zKillboard is known to fail. The first three are 200s. */
export const failures: Record<(typeof KILLBOARD_FAILURES)[number], () => Response> = {
  errorBody: () => Response.json({ error: 'Invalid request.' }),
  emptyBody: () => new Response(''),
  nullRow: () => Response.json([null]),
  redirected: () =>
    new Response(null, { status: 302, headers: { Location: '/zkill/api/blocked.json' } }),
  forbidden: () => new Response('Forbidden', { status: 403 }),
  overloaded: () => new Response('Service Unavailable', { status: 503 }),
  overloadedJson: () => Response.json({ error: 'The server is busy.' }, { status: 503 }),
  tooFast: () => new Response('Too Many Requests', { status: 429 }),
  blockedPage: () => htmlReply('Sorry, you have been blocked', 403),
};
