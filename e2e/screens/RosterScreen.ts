import type { Locator, Page } from '@playwright/test';
import { dragRow } from '../support/dragRow';

async function centreOf(target: Locator) {
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

export function rosterScreen(page: Page) {
  const screen = page.getByTestId('roster-screen').filter({ visible: true });
  const row = (name: string) => screen.getByTestId('roster-row').filter({ hasText: name });
  const button = (name: string) => screen.getByRole('button', { name, exact: true });

  async function drag(target: Locator, right: number, down: number) {
    const { x, y } = await centreOf(target);
    await page.mouse.down();
    await page.mouse.move(x + right, y + down, { steps: 30 });
    await page.mouse.up();
  }

  return {
    screen,
    row,
    button,
    totals: screen.getByTestId('roster-totals'),
    addFirst: button('Add your first character'),
    add: button('Add a character'),
    search: screen.getByPlaceholder('Find a character'),
    badge: (name: string) => row(name).getByTestId('alert-badge'),
    open: (name: string) => row(name).getByTestId('roster-name').click(),
    swipe: (name: string) => drag(row(name), -140, 0),

    /** From top to bottom. Recycled rows are in no such order in the page. */
    names: () =>
      screen
        .getByTestId('roster-name')
        .evaluateAll((names) =>
          names
            .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
            .map((name) => name.textContent)
        ),

    async sortBy(label: string) {
      await button('Sort the roster').click();
      await page.getByRole('radio', { name: label }).click();
    },

    async arrange() {
      await button('Sort the roster').click();
      await page.getByRole('button', { name: 'Arrange my order' }).click();
    },

    dragDown: (name: string, distance: number) =>
      dragRow(screen.getByTestId('arrange-row').filter({ hasText: name }), distance),
  };
}
