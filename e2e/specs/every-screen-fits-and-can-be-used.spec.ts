import type { Page } from '@playwright/test';
import { MINUTE } from '@/features/time';
import { aPilot } from '~/dev/standIn/world/builders';
import { CAST } from '~/dev/standIn/world/generate';
import { aJournalEntry } from '~/dev/standIn/world/tradeBuilders';
import type { World } from '~/dev/standIn/world/types';
import { accountsScreen } from '../screens/accounts';
import { skillFarms } from '../screens/coaching';
import { importScreen } from '../screens/planImport';
import { planScreen } from '../screens/plans';
import { recoveryScreens } from '../screens/recovery';
import { NOW, test } from '../support/fixtures';
import type { Muster } from '../support/muster';
import { inspect, IS_FULL_WALK } from '../walk/inspect';
import { EVERY_STOP, ROUTES, TABS } from '../walk/stops';
import { installTextSize } from '../walk/textSize';
import { open, walk } from '../walk/walk';
import { extremeWorld, LONG_PLAN_NAME, typicalWorld } from '../walk/worlds';

/** Signs everyone in, and makes what only a player can: a director, an account, a farm, a plan. */
async function moveIn(page: Page, muster: Muster, world: World, planName: string) {
  await muster.launch({ world });
  const director = world.pilots.find(({ id }) => id === CAST.veteran.id)!;
  await muster.signIn([director], { asDirectors: true });
  await muster.settled();

  await open(page, '/accounts');
  await accountsScreen(page).group(planName.slice(0, 30), [director.name]);
  await open(page, '/stats/training');
  await skillFarms(page).show();
  await skillFarms(page).mark(director.name);

  await open(page, '/plans/import');
  const form = importScreen(page);
  await form.box.fill('Amarr Titan 1\nCapital Remote Armor Repair Systems 5');
  await form.name.fill(planName);
  await form.button(/^(Save|Create)/).click();
  await planScreen(page).title.waitFor();
}

test.describe('every screen fits and can be used', () => {
  test.describe.configure({ timeout: (IS_FULL_WALK ? 30 : 10) * MINUTE });
  test.beforeEach(({ page }) => installTextSize(page));

  test('when empty', async ({ page, muster }) => {
    const pilots = [CAST.veteran, CAST.industrialist].map(({ id, name }) => aPilot({ id, name }));
    await muster.launch({ pilots, signedIn: false });
    const signedOut = ROUTES.map((stop) => ({ ...stop, name: `${stop.name}, signed out` }));
    await walk(page, signedOut, ['portrait', 1]);

    await muster.signIn(pilots);
    await walk(page, [...ROUTES, ...TABS], ['landscape', 2]);
  });

  test('when broken', async ({ page, muster, pageErrors }) => {
    pageErrors.allow(/Invalid time value/);
    const recovery = recoveryScreens(page);
    await muster.launch({ pilots: [aPilot({ journal: [aJournalEntry(NOW)] })] });

    await recovery.damage('update journalEntries set at = 9e15');
    await open(page, '/stats/wallet');
    await recovery.oneScreen.waitFor();
    await inspect(page, 'screen that threw', ['phone', 2], { usesAxe: true });

    await recovery.damage('drop table gameDataEdition');
    await installTextSize(page);
    await muster.restart();
    await recovery.wholeApp.waitFor();
    await inspect(page, 'data that will not open', ['phone', 2], { usesAxe: true });
  });

  test('when typical', async ({ page, muster }) => {
    await moveIn(page, muster, typicalWorld(), 'Capital fleet');
    await walk(page, EVERY_STOP, ['tablet', 1], { usesAxe: true });
  });

  test('when extreme', async ({ page, muster }) => {
    await moveIn(page, muster, extremeWorld(IS_FULL_WALK ? 100 : 12), LONG_PLAN_NAME);
    await walk(page, EVERY_STOP, ['phone', 2]);
  });
});
