import type { Page } from '@playwright/test';

/**
 * Tells the page that it is offline or online, over restarts too. Playwright's own offline mode
 * would also keep the app itself from loading, which cannot happen on a phone.
 */
export async function installNetworkSwitch(page: Page) {
  await page.addInitScript(() => {
    Object.defineProperty(navigator, 'onLine', {
      get: () => localStorage.getItem('system.network') !== 'offline',
    });
  });

  return (state: 'online' | 'offline') =>
    page.evaluate((next) => {
      localStorage.setItem('system.network', next);
      window.dispatchEvent(new Event(next));
    }, state);
}
