import type { Page } from '@playwright/test';

export function industryScreen(page: Page) {
  const screen = page.getByTestId('industry-screen');
  const jobs = screen.getByTestId('job-row');
  return {
    ready: screen.getByTestId('jobs-ready'),
    freeSlots: screen.getByTestId('free-slots'),
    jobs,
    job: (text: string) => jobs.filter({ hasText: text }),
    slots: (kind: string) => screen.getByTestId(`${kind}-slots`),
    show: (name: string) => screen.getByRole('radio', { name }).click(),
    narrowTo: (name: string) => screen.getByRole('checkbox', { name }).click(),
  };
}
