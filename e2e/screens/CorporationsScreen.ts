import type { Page } from '@playwright/test';
import { signInDialog } from './SignInDialog';

export function corporationsScreen(page: Page) {
  const screen = page.getByTestId('corporations-screen');
  const { dialog, button, signInThrough } = signInDialog(page);
  const openPicker = () => screen.getByRole('button', { name: 'Register director' }).click();
  const candidate = (name: string) => page.getByRole('radio', { name });
  return {
    dialog,
    openPicker,
    candidate,
    empty: screen.getByText('No corporations yet'),
    corporations: screen.getByTestId('corporation'),
    director: (name: string) => screen.getByTestId('director-row').filter({ hasText: name }),
    answer: (name: string) => button(name).click(),
    unlink: (name: string) => screen.getByRole('button', { name: `Unlink ${name}` }).click(),
    openView: (view: string) => screen.getByRole('button', { name: `${view} of` }).click(),

    reauthorise: (name: string) =>
      signInThrough(screen.getByRole('button', { name: 'Re-authorise' }), name),

    async register(name: string, { signingInAs = name } = {}) {
      await openPicker();
      await signInThrough(candidate(name), signingInAs);
    },
  };
}
