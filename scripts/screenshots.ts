import path from 'node:path';
import { chromium } from '@playwright/test';
import { loadApp, pointAtStandIn, syncSettled } from '~/dev/node/appPage';
import { chromiumLaunchOptions } from '~/dev/node/chromium';
import { ROOT } from '~/dev/node/expo';
import { serveWebBuild } from '~/dev/node/serveWebBuild';
import { VIEWPORTS } from '~/dev/node/viewports';
import { createStandIn } from '~/dev/standIn/createStandIn';
import { CAST, generateWorld } from '~/dev/standIn/world/generate';

const GUARDIAN = 11987;
const TIME_FOR_PICTURES = 2000;

const SHOTS = [
  { name: 'roster', route: '/', viewport: VIEWPORTS.phone },
  { name: 'agenda', route: '/agenda', viewport: VIEWPORTS.phone },
  { name: 'stats', route: '/stats', viewport: VIEWPORTS.phone },
  { name: 'ship', route: `/ships/${GUARDIAN}`, viewport: VIEWPORTS.phone },
  { name: 'tablet', route: `/character/${CAST.veteran.id}/queue`, viewport: VIEWPORTS.tablet },
];

async function main() {
  const world = generateWorld({ seed: 1, now: Date.now() });
  const standIn = await createStandIn({ world, now: Date.now }).listen();
  const app = await serveWebBuild();
  const browser = await chromium.launch(chromiumLaunchOptions());
  const page = await browser.newPage({ deviceScaleFactor: 1.5, locale: 'en-GB' });
  await pointAtStandIn(page.context(), standIn.url);
  await loadApp(page, `${app.url}/?fleet=demo`);
  await syncSettled(page);
  await page.evaluate(() => window.muster.notifications.setPermission('granted'));

  for (const { name, route, viewport } of SHOTS) {
    await page.setViewportSize(viewport);
    await loadApp(page, app.url + route);
    await syncSettled(page);
    await page.waitForTimeout(TIME_FOR_PICTURES);
    await page.screenshot({ path: path.join(ROOT, 'docs/screenshots', `${name}.png`) });
  }
  await Promise.all([browser.close(), standIn.close(), app.close()]);
}

void main();
