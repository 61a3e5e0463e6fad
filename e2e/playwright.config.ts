import { defineConfig } from '@playwright/test';
import { MINUTE, SECOND } from '@/features/time';
import { chromiumLaunchOptions } from '~/dev/node/chromium';
import { VIEWPORTS } from '~/dev/node/viewports';

export default defineConfig({
  testDir: 'specs',
  outputDir: '../test-results',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: true,
  retries: 0,
  // Generous, so that a busy machine fails nothing. Speed is for `npm run bench` to judge.
  timeout: 3 * MINUTE,
  expect: { timeout: 20 * SECOND },
  use: {
    launchOptions: chromiumLaunchOptions(),
    actionTimeout: 30 * SECOND,
    locale: 'en-GB',
    timezoneId: 'UTC',
    colorScheme: 'dark',
    hasTouch: true,
    // On a busy machine, a sheet that is still rising looks at rest and slips from under a click.
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'phone', use: { viewport: VIEWPORTS.phone } },
    { name: 'tablet', use: { viewport: VIEWPORTS.tablet }, grep: /@tablet/ },
  ],
});
