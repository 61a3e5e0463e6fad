import { existsSync } from 'node:fs';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { listen, type Listener } from '../standIn/network';
import { WEB_BUILD } from './expo';

/** Serves the exported app on a free loopback port. */
export function serveWebBuild(): Promise<Listener> {
  if (!existsSync(`${WEB_BUILD}/index.html`)) {
    throw new Error('There is no web build. Run `npm run build:web`.');
  }

  const app = new Hono()
    .use(serveStatic({ root: WEB_BUILD }))
    .use(serveStatic({ root: WEB_BUILD, path: 'index.html' }));
  return listen(async (request) => app.fetch(request), 0, '127.0.0.1');
}
