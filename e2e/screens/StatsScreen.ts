import type { Page } from '@playwright/test';

export function statsScreen(page: Page) {
  const screen = page.getByTestId('stats-screen');
  return {
    screen,
    wealth: screen.getByTestId('wealth-tile'),
    subtitle: screen.getByTestId('screen-subtitle'),
    offlineBanner: screen.getByTestId('offline-banner'),
    refresh: screen.getByRole('button', { name: 'Refresh' }),
    tile: (title: string) => screen.getByRole('button', { name: new RegExp(`^${title}`) }),
  };
}
