import type { Page } from '@playwright/test';

export function shipsScreen(page: Page) {
  const screen = page.getByTestId('ships-screen').filter({ visible: true });
  const rows = screen.getByTestId('hull-row');
  return {
    rows,
    hull: (name: string) => rows.filter({ has: page.getByText(name, { exact: true }) }),
    hullClass: (name: string) => screen.getByRole('heading', { name, exact: true }),
    search: (words: string) => screen.getByRole('searchbox').fill(words),
    show: (name: 'All' | 'Can fly' | 'Cannot fly') => screen.getByRole('radio', { name }).click(),

    async showOwnedOnly() {
      await screen.getByRole('button', { name: 'Filters' }).click();
      await page.getByRole('switch', { name: 'Owned' }).click();
      await page.getByRole('button', { name: 'Done' }).click();
    },
  };
}

export function hullScreen(page: Page) {
  const screen = page.getByTestId('hull-screen').filter({ visible: true });
  return {
    requirement: (skill: string) => screen.getByTestId('required-skill').filter({ hasText: skill }),
    ranked: (name: string) => screen.getByTestId('ranked-character').filter({ hasText: name }),
    places: screen.getByTestId('hull-places'),
    addToPlan: () => screen.getByRole('button', { name: 'Add to plan' }).click(),
  };
}
