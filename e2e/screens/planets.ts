import type { Page } from '@playwright/test';
import { sheetsOn } from './overlays';

export function planetsScreen(page: Page) {
  const screen = page.getByTestId('planets-screen');
  const colonies = screen.getByTestId('colony-row');
  return {
    stopped: screen.getByTestId('extractors-stopped'),
    search: screen.getByRole('searchbox'),
    colonies,
    colony: (planet: string) => colonies.filter({ hasText: planet }),
    detail: sheetsOn(page),
  };
}
