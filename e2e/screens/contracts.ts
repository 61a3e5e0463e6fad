import type { Page } from '@playwright/test';

export function contractsScreen(page: Page) {
  const screen = page.getByTestId('contracts-screen');
  const detail = page.getByTestId('contract-detail');
  return {
    rows: screen.getByTestId('contract-row'),
    row: (title: string) => screen.getByTestId('contract-row').filter({ hasText: title }),
    detail,
    items: detail.getByTestId('contract-item'),
  };
}
