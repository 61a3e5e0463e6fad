import { test as base, expect } from '@playwright/test';
import { serveWebBuild } from '~/dev/node/serveWebBuild';
import { openMuster, type Muster } from './muster';
import { watchPageErrors } from './pageErrors';

export { expect };
export { NOW } from './time';

interface Fixtures {
  muster: Muster;
  pageErrors: ReturnType<typeof watchPageErrors>;
}

export const test = base.extend<Fixtures, { appUrl: string }>({
  appUrl: [
    async ({}, use) => {
      if (process.env.MUSTER_APP_URL) return use(process.env.MUSTER_APP_URL);
      const server = await serveWebBuild();
      await use(server.url);
      await server.close();
    },
    { scope: 'worker' },
  ],

  pageErrors: [
    async ({ context }, use) => {
      const errors = watchPageErrors(context);
      await use(errors);
      expect(errors.unexpected(), 'errors in the page').toEqual([]);
    },
    { auto: true },
  ],

  async muster({ page, appUrl }, use) {
    const muster = await openMuster(page, appUrl);
    await use(muster);
    await muster.close();
  },
});
