import type { Page } from '@playwright/test';

export function miningScreen(page: Page) {
  const screen = page.getByTestId('mining-screen');
  return {
    value: screen.getByTestId('mined-value'),
    volume: screen.getByTestId('mined-volume'),
    row: (name: string) => screen.getByTestId('mining-row').filter({ hasText: name }),
    totalBy: (name: string) => screen.getByRole('radio', { name }).click(),

    async choosePeriod(name: string) {
      await screen.getByTestId('mining-period').click();
      await page.getByRole('radio', { name }).click();
    },
  };
}
