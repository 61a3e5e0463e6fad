import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { WEB_BUILD } from './expo';

/** Serves the exported app on a free loopback port. */
export async function serveWebBuild() {
  if (!existsSync(WEB_BUILD)) throw new Error('There is no web build. Run `npm run build:web`.');

  const app = new Hono()
    .use(serveStatic({ root: WEB_BUILD }))
    .use(serveStatic({ root: WEB_BUILD, path: 'index.html' }));
  const server = createServer(getRequestListener(app.fetch)).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
