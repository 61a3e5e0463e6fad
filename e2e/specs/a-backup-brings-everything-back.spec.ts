import { readFileSync } from 'node:fs';
import { DAY } from '@/features/time';
import { aPilot } from '~/dev/standIn/world/builders';
import { aJournalEntry } from '~/dev/standIn/world/tradeBuilders';
import { rosterScreen } from '../screens/RosterScreen';
import { settingsScreen } from '../screens/settings';
import { walletScreen } from '../screens/wallet';
import { expect, NOW, test } from '../support/fixtures';

test('a backup brings everything back', { tag: '@tablet' }, async ({ muster, page }) => {
  const mira = aPilot({ name: 'Mira Okonde', journal: [aJournalEntry(NOW - DAY)] });
  await muster.launch({ pilots: [mira, aPilot({ name: 'Doran Keth' })], path: '/settings' });
  const settings = settingsScreen(page);
  const roster = rosterScreen(page);
  mira.journal = [];

  const backup = await settings.backUp();
  await settings.removeAllData();
  await expect(roster.addFirst).toBeVisible();

  await muster.goto('/settings');
  const buffer = readFileSync(backup).subarray(0, -20);
  await settings.pickBackup({ name: 'cut-off.gz', mimeType: 'application/gzip', buffer });
  await expect(settings.dialog).toContainText('It is damaged or incomplete.');
  await settings.answer('Close');

  await settings.pickBackup(backup);
  await expect(settings.dialog).toContainText(/Characters2.*Journal entries1/);
  await settings.answer('Restore');
  await expect.poll(roster.names).toEqual(['Mira Okonde', 'Doran Keth']);
  await expect(roster.screen.getByRole('button', { name: /^Re-authorise/ })).toHaveCount(2);

  await muster.signIn([mira]);
  await muster.settled();
  await muster.goto('/stats/wallet');
  await expect(walletScreen(page).entries).toHaveCount(1);
});
