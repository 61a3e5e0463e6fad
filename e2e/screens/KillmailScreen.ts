import type { Page } from '@playwright/test';

export function killmailScreen(page: Page) {
  const screen = page.getByTestId('killmail-screen').filter({ visible: true });
  const back = screen.getByRole('button', { name: 'Back' });
  return {
    ship: screen.getByRole('heading').first(),
    value: screen.getByTestId('killmail-value'),
    attackers: screen.getByTestId('attacker-row'),
    items: screen.getByTestId('wreck-row'),

    /** Beside its list there is nothing to leave. */
    async leave() {
      if (await back.isVisible()) await back.click();
    },

    async copyFit() {
      await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
      await screen.getByRole('button', { name: 'Copy fit' }).click();
      await page.getByText('Fit copied').waitFor();
      return page.evaluate(() => navigator.clipboard.readText());
    },
  };
}
