import type { BrowserContext, Page } from '@playwright/test';
import { MINUTE } from '@/features/time';

/** Every page of this context will talk to that stand-in. */
export async function pointAtStandIn(context: BrowserContext, url: string) {
  await context.addInitScript((standInUrl) => Object.assign(window, { standInUrl }), url);
}

/** Starts the app cold, and waits for its first screen. */
export async function loadApp(page: Page, url: string) {
  // A dev server may have to build the app first.
  await page.goto(url, { timeout: 0 });
  await page.waitForFunction(() => window.muster?.hasStarted(), null, { timeout: 2 * MINUTE });
}

export async function syncSettled(page: Page) {
  await page.evaluate(() => window.muster.settled());
}
