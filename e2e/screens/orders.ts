import type { Page } from '@playwright/test';

export function ordersScreen(page: Page) {
  const screen = page.getByTestId('orders-screen');
  return {
    onSale: screen.getByTestId('orders-on-sale'),
    inEscrow: screen.getByTestId('orders-in-escrow'),
    slots: screen.getByTestId('orders-slots'),
    rows: screen.getByTestId('order-row'),
    row: (item: string) => screen.getByTestId('order-row').filter({ hasText: item }),
    show: (name: string) => screen.getByRole('radio', { name }).click(),
  };
}
