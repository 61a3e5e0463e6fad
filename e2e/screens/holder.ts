import type { Page } from '@playwright/test';

/** The inside of the ship or container with this name. */
export function holderScreen(page: Page, name: string) {
  const screen = page
    .getByTestId('holder-screen')
    .filter({ has: page.getByRole('heading', { name }) });
  return {
    screen,
    value: screen.getByTestId('holder-value'),
    parts: screen.getByRole('heading', { level: 2 }),
    row: (text: string) => screen.getByTestId('asset-row').filter({ hasText: text }),
    leave: () => screen.getByRole('button', { name: /^(Back|Close)$/ }).click(),
  };
}
