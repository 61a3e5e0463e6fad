import type { Page } from '@playwright/test';

export function planAdvice(page: Page) {
  const screen = page.getByTestId('plan-screen').filter({ visible: true });
  return {
    show: (name: string) => screen.getByRole('tab', { name }).click(),
    ranked: (name: string) => screen.getByTestId('ranked-character').filter({ hasText: name }),
    remap: (attribute: string) => screen.getByRole('group', { name: attribute }),
    saving: screen.getByTestId('remap-saving'),
    injectors: screen.getByTestId('injectors'),
  };
}

export function skillFarms(page: Page) {
  const screen = page.getByTestId('training-screen');
  return {
    show: () => screen.getByRole('tab', { name: 'Skill farms' }).click(),
    rows: screen.getByTestId('farm-row'),
    ready: screen.getByTestId('extractions-ready'),
    next: screen.getByTestId('next-extraction'),

    async mark(name: string) {
      await screen.getByRole('button', { name: 'Choose farms' }).click();
      await page.getByRole('checkbox', { name }).click();
    },
  };
}
