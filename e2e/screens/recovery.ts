import type { Page } from '@playwright/test';
import { CompiledQuery } from 'kysely';

export function recoveryScreens(page: Page) {
  return {
    wholeApp: page.getByTestId('recovery-screen'),
    oneScreen: page.getByTestId('crashed-screen'),
    press: (name: string) => page.getByRole('button', { name, exact: true }).click(),

    /** Does to the database what a fault would. */
    async damage(statement: string) {
      await page.evaluate(
        async (query) => {
          const { db } = await window.muster.core();
          await db.executeQuery(JSON.parse(query));
        },
        JSON.stringify(CompiledQuery.raw(statement))
      );
    },
  };
}
