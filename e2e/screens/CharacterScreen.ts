import type { Page } from '@playwright/test';
import { menuOn } from './overlays';

export function characterScreen(page: Page) {
  const screen = page.getByTestId('character-screen').filter({ visible: true });
  return {
    screen,
    name: screen.getByRole('heading').first(),
    whereabouts: screen.getByTestId('whereabouts'),
    wealth: screen.getByTestId('character-wealth'),
    implants: screen.getByTestId('character-implants'),
    clones: screen.getByTestId('character-clones'),
    sync: screen.getByTestId('character-sync'),
    queueTotals: screen.getByTestId('queue-totals'),
    queueRows: screen.getByTestId('queue-row'),
    skillSearch: screen.getByPlaceholder('Find a skill'),
    skills: screen.getByTestId('known-skill'),
    openTab: (name: string) => screen.getByRole('tab', { name, exact: true }).click(),
    openGroup: (name: string) =>
      screen.getByTestId('skill-group').filter({ hasText: name }).click(),

    async switchTo(name: string) {
      await screen.getByTestId('character-switcher').click();
      await menuOn(page).getByText(name).click();
    },
  };
}
