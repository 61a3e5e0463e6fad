import type { Page } from '@playwright/test';

export function trainingScreen(page: Page) {
  const screen = page.getByTestId('training-screen');
  return {
    totals: screen.getByTestId('training-totals'),
    row: (name: string) => screen.getByTestId('training-row').filter({ hasText: name }),
  };
}
