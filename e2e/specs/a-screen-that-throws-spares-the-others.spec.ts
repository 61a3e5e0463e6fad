import { aPilot } from '~/dev/standIn/world/builders';
import { aJournalEntry } from '~/dev/standIn/world/tradeBuilders';
import { recoveryScreens } from '../screens/recovery';
import { settingsScreen } from '../screens/settings';
import { walletScreen } from '../screens/wallet';
import { expect, NOW, test } from '../support/fixtures';

test('a screen that throws spares the others', async ({ muster, page, pageErrors }) => {
  pageErrors.allow(/Invalid time value/);
  await muster.launch({ pilots: [aPilot({ journal: [aJournalEntry(NOW)] })] });
  const recovery = recoveryScreens(page);
  await recovery.damage('update journalEntries set at = 9e15');

  await muster.goto('/stats/wallet');
  await expect(recovery.oneScreen).toContainText('This screen has hit a fault');
  await recovery.press('Open Settings');
  await expect(settingsScreen(page).screen).toBeVisible();

  await muster.goto('/stats/wallet');
  await expect(recovery.oneScreen).toBeVisible();
  await recovery.damage(`update journalEntries set at = ${NOW}`);
  await recovery.press('Try again');
  await expect(walletScreen(page).entries).toHaveCount(1);
});
