import type { Page } from '@playwright/test';

export function walletScreen(page: Page) {
  const screen = page.getByTestId('wallet-screen');
  return {
    balance: screen.getByTestId('wallet-balance'),
    net: screen.getByTestId('wallet-net'),
    totals: screen.getByTestId('ledger-totals'),
    search: screen.getByRole('searchbox'),
    entries: screen.getByTestId('journal-row'),
    transactions: screen.getByTestId('transaction-row'),
    sources: screen.getByTestId('source-row'),
    balances: screen.getByTestId('balance-row'),
    show: (name: string) => screen.getByRole('radio', { name }).click(),
    toggle: (name: string) => screen.getByRole('checkbox', { name }).click(),
  };
}
