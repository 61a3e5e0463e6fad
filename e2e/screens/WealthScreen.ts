import type { Page } from '@playwright/test';

export function wealthScreen(page: Page) {
  const screen = page.getByTestId('wealth-screen');
  return {
    screen,
    total: screen.getByTestId('wealth-total'),
    change: screen.getByTestId('wealth-change'),
    row: (name: string) => screen.getByTestId('wealth-row').filter({ hasText: name }),
    subtotal: (name: string) => screen.getByRole('heading', { name }).locator('+ *'),
  };
}
