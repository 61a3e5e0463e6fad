import type { BrowserContext, Page } from '@playwright/test';

/** Every page of this context will talk to that stand-in. */
export async function pointAtStandIn(context: BrowserContext, url: string) {
  await context.addInitScript((standInUrl) => Object.assign(window, { standInUrl }), url);
}

/** Starts the app cold, and waits until `window.muster` is there. */
export async function loadApp(page: Page, url: string) {
  await page.goto(url, { waitUntil: 'commit' });
  await page.waitForFunction(() => 'muster' in window, null, { timeout: 0 });
}

export async function syncSettled(page: Page) {
  await page.evaluate(() => window.muster.settled());
}
