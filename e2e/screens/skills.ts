import type { Page } from '@playwright/test';

export function skillsScreen(page: Page) {
  const screen = page.getByTestId('skills-screen').filter({ visible: true });
  return {
    skill: (name: string) =>
      screen.getByTestId('skill-row').filter({ has: page.getByText(name, { exact: true }) }),
    search: (words: string) => screen.getByRole('searchbox').fill(words),
    openPlans: () => screen.getByRole('button', { name: 'Skill Plans' }).click(),
  };
}

export function skillScreen(page: Page) {
  const screen = page.getByTestId('skill-screen').filter({ visible: true });
  return {
    prerequisites: screen.getByTestId('required-skill'),
    levelOf: (name: string) => screen.getByTestId('character-level').filter({ hasText: name }),
    hull: (name: string) => screen.getByTestId('hull-row').filter({ hasText: name }),
    showShips: () => screen.getByRole('radio', { name: 'Ships' }).click(),

    async startPlanTo(level: number) {
      await screen.getByRole('button', { name: 'Add to plan' }).click();
      await page.getByTestId(`level-${level}`).click();
      await page.getByRole('button', { name: 'New plan' }).click();
    },
  };
}
