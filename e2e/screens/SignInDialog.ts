import type { Locator, Page } from '@playwright/test';
import { dialogOn } from './overlays';

export function signInDialog(page: Page) {
  const dialog = dialogOn(page);
  return {
    dialog,
    button: (name: string) => dialog.getByRole('button', { name, exact: true }),

    /** Presses a button that opens the sign-in page, and follows a link there. */
    async signInThrough(button: Locator, link: string) {
      const [popup] = await Promise.all([page.waitForEvent('popup'), button.click()]);
      await Promise.all([
        popup.waitForEvent('close'),
        popup.getByRole('link', { name: link, exact: true }).click({ noWaitAfter: true }),
      ]);
    },
  };
}
