import type { Page } from '@playwright/test';

// All three have the role of a dialog, and one may still be sliding away as the next appears.

export const dialogOn = (page: Page) => page.getByTestId('dialog');

export const sheetsOn = (page: Page) => page.getByTestId('sheet');

export const menuOn = (page: Page) => page.getByTestId('menu');
