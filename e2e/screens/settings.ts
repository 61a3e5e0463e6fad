import type { Page } from '@playwright/test';
import { dialogOn } from './overlays';

type PickedFile = string | { name: string; mimeType: string; buffer: Buffer };

export function settingsScreen(page: Page) {
  const screen = page.getByTestId('settings-screen');
  const dialog = dialogOn(page);
  const press = (name: string) => screen.getByRole('button', { name }).click();
  const answer = (name: string) => dialog.getByRole('button', { name, exact: true }).click();

  return {
    screen,
    dialog,
    press,
    killboard: screen.getByRole('switch', { name: 'Older killmails' }),
    answer,

    async removeAllData() {
      await press('Remove all data');
      await answer('Remove all');
      // Seeding game data takes as long as a first launch, so only the journey's own limit applies.
      await dialog.waitFor({ state: 'hidden', timeout: 0 });
    },

    async chooseInterval(name: string) {
      await press('Refresh interval');
      await page.getByRole('radio', { name }).click();
    },

    async backUp() {
      const [download] = await Promise.all([page.waitForEvent('download'), press('Back up')]);
      return download.path();
    },

    async pickBackup(file: PickedFile) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        press('Restore from a backup'),
      ]);
      await chooser.setFiles(file);
    },
  };
}
