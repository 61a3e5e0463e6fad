import type { Page } from '@playwright/test';

export function importScreen(page: Page) {
  const screen = page.getByTestId('import-screen');
  const button = (name: string | RegExp) => screen.getByRole('button', { name, exact: true });
  return {
    button,
    open: () => page.getByRole('button', { name: 'Import', exact: true }).click(),
    box: screen.getByRole('textbox', { name: 'Skill plan or fitting' }),
    name: screen.getByRole('textbox', { name: 'Plan name' }),
    levels: screen.getByTestId('import-levels'),
    refusal: screen.getByTestId('import-refusal'),
    unread: screen.getByTestId('unread-line'),
    item: (name: string) => screen.getByTestId('read-item').filter({ hasText: name }),

    async pickFile(name: string, buffer: Buffer) {
      const chooser = page.waitForEvent('filechooser');
      await button(/^Choose/).click();
      await (await chooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
    },
  };
}
