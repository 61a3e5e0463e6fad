import type { Page } from '@playwright/test';

export function agendaScreen(page: Page) {
  const screen = page.getByTestId('agenda-screen').filter({ visible: true });
  const rows = (testId: string) => screen.getByTestId(testId).filter({ visible: true });
  return {
    screen,
    owners: rows('agenda-owner'),
    alerts: rows('agenda-alert'),
    alert: (words: string) => rows('agenda-alert').filter({ hasText: words }),
    event: (words: string) => rows('agenda-event').filter({ hasText: words }),
    day: (name: string) => screen.getByRole('heading', { name }),
    suggestion: screen.getByTestId('agenda-suggestion'),
    press: (name: string) => screen.getByRole('button', { name }).click(),
    drawerBadge: page.getByTestId('agenda-badge'),
  };
}
