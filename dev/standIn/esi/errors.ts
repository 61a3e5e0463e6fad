/** Thrown anywhere below the ESI service, and answered as `{ "error": message }`. */
export class EsiError extends Error {
  readonly status: number;

  constructor(status: number, message: string) {
    super(message);
    this.status = status;
  }
}

export function found<T>(value: T | null | undefined, message: string): T {
  if (value === null || value === undefined) throw new EsiError(404, message);
  return value;
}

const USUAL_BODIES: Record<number, object> = {
  400: { error: 'Bad request' },
  401: { error: 'Unauthorized - Invalid token' },
  403: { error: 'Forbidden' },
  404: { error: 'Not found' },
  420: { error: 'This software has exceeded the error limit for ESI.' },
  422: { error: 'validation failed' },
  429: { error: 'Too many requests' },
  502: { error: 'Bad gateway' },
  503: { error: 'The datasource tranquility is temporarily unavailable' },
  504: { error: 'Timeout contacting tranquility', timeout: 10 },
  // Ten seconds, in ticks of 100 ns.
  520: { error: 'ConStopSpamming, details: {"remainingTime": 100000000}' },
};

export function errorReply(status: number, body?: unknown): Response {
  return Response.json(body ?? USUAL_BODIES[status] ?? { error: 'Internal server error' }, {
    status,
  });
}

export function noSuchRoute(): Response {
  return new Response('404 page not found', { status: 404 });
}
