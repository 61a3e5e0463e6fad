import { DAY } from '@/features/time';
import { aPilot } from '~/dev/standIn/world/builders';
import { aJournalEntry } from '~/dev/standIn/world/tradeBuilders';
import { rosterScreen } from '../screens/RosterScreen';
import { settingsScreen } from '../screens/settings';
import { walletScreen } from '../screens/wallet';
import { expect, NOW, test } from '../support/fixtures';

test('clearing the cache is followed by a full refill', async ({ muster, page }) => {
  const journal = [aJournalEntry(NOW - DAY)];
  const mira = aPilot({ name: 'Mira Okonde', wallet: 2_500_000, journal });
  await muster.launch({ pilots: [mira], path: '/settings' });
  const settings = settingsScreen(page);
  const row = rosterScreen(page).row('Mira Okonde');
  mira.journal = [];

  await muster.setOnline(false);
  await settings.press('Clear cache');
  await expect(settings.dialog).toContainText('You are offline');
  await settings.answer('Clear');
  await expect(page.getByText('Cache cleared')).toBeVisible();
  await muster.goto('/');
  await expect(row).not.toContainText(/2\.5M|Idle/);

  await muster.setOnline(true);
  await expect(row).toContainText('2.5M');
  await muster.goto('/stats/wallet');
  await expect(walletScreen(page).entries).toHaveCount(1);
});
