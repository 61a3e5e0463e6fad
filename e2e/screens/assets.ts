import type { Page } from '@playwright/test';

export function assetsScreen(page: Page) {
  const screen = page.getByTestId('assets-screen');
  const places = screen.getByTestId('asset-place');
  const rows = screen.getByTestId('asset-row');
  return {
    screen,
    search: screen.getByRole('searchbox'),
    total: (name: 'value' | 'items' | 'quantity') => screen.getByTestId(`assets-${name}`),
    place: (name: string) => places.filter({ hasText: name }),
    row: (text: string) => rows.filter({ hasText: text }),
    rows,

    /** Places and rows from top to bottom. The list recycles, so the page's order is another. */
    lines: () =>
      places
        .or(rows)
        .evaluateAll((lines: HTMLElement[]) =>
          lines
            .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
            .map((line) => line.innerText.replace(/\s+/g, ' '))
        ),
  };
}
