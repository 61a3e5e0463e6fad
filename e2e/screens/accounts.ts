import type { Page } from '@playwright/test';

export function accountsScreen(page: Page) {
  const screen = page.getByTestId('accounts-screen').filter({ visible: true });
  return {
    account: (name: string) => screen.getByTestId('account-row').filter({ hasText: name }),
    back: () => screen.getByRole('button', { name: 'Back' }).click(),

    async group(name: string, members: string[]) {
      for (const member of members) await screen.getByRole('checkbox', { name: member }).click();
      await screen.getByRole('button', { name: 'Make an account' }).click();
      await page.getByRole('textbox', { name: 'Account name' }).fill(name);
      await page.getByRole('button', { name: 'Save' }).click();
    },
  };
}
