import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';

/** A `TypeError`, since that is how `fetch` reports a dead connection. */
export class NoNetwork extends TypeError {}

export function unlessAborted(wait: Promise<unknown>, signal: AbortSignal): Promise<unknown> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    signal.addEventListener('abort', () => reject(signal.reason), { once: true });
    wait.then(resolve, reject);
  });
}

export function htmlReply(title: string, status: number): Response {
  return new Response(`<!doctype html><title>${title}</title><h1>${title}</h1>`, {
    status,
    headers: { 'Content-Type': 'text/html' },
  });
}

export async function cutInHalf(reply: Response): Promise<Response> {
  const text = await reply.text();
  const half = text.slice(0, Math.floor(text.length / 2));
  // Half of a bare number would be another number, where a real client sees a broken transfer.
  const body = /^[-\d]/.test(half) ? '' : half;
  return new Response(body, { status: reply.status, headers: reply.headers });
}

export interface Listener {
  url: string;
  close(): Promise<void>;
}

export async function listen(
  serve: (request: Request) => Promise<Response>,
  port: number,
  host: string
): Promise<Listener> {
  const server = createServer(
    getRequestListener(
      (request, { incoming }) =>
        serve(request).catch((error: unknown) => {
          if (!(error instanceof NoNetwork) && !request.signal.aborted) throw error;
          incoming.socket.destroy();
          return RESPONSE_ALREADY_SENT;
        }),
      { overrideGlobalObjects: false }
    )
  );
  // Closing an idle socket just as a client reuses it would be a fault that no test asked for.
  server.keepAliveTimeout = 0;
  await once(server.listen(port, host), 'listening');

  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
