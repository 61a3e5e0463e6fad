import type { Page } from '@playwright/test';

/** The list, in the drawer's screen or in a character's tab. */
export function killmailsScreen(page: Page) {
  const list = page.getByTestId('killmail-list').filter({ visible: true });
  const rows = list.getByTestId('killmail-row');
  return {
    rows,
    destroyed: list.getByTestId('killmail-total-kills'),
    lost: list.getByTestId('killmail-total-losses'),
    killboardNote: list.getByTestId('killboard-note'),
    show: (name: string) => list.getByRole('radio', { name }).click(),
    open: (ship: string) => rows.filter({ hasText: ship }).click(),

    async scrollDown() {
      await list.hover();
      await page.mouse.wheel(0, 20_000);
    },
  };
}
