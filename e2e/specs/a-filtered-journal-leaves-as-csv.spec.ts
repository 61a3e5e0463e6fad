import { readFileSync } from 'node:fs';
import { HOUR } from '@/features/time';
import { aPilot } from '~/dev/standIn/world/builders';
import { aJournalEntry } from '~/dev/standIn/world/tradeBuilders';
import { walletScreen } from '../screens/wallet';
import { expect, NOW, test } from '../support/fixtures';

test('a filtered journal leaves as CSV', async ({ muster, page }) => {
  const gift = { ref_type: 'player_donation', amount: -250.5, description: 'Gift', reason: '=1+1' };
  const journal = [aJournalEntry(NOW - HOUR, gift), aJournalEntry(NOW - 2 * HOUR)];
  await muster.launch({
    pilots: [aPilot({ name: 'Mira Okonde', journal })],
    path: '/stats/wallet',
  });
  const wallet = walletScreen(page);
  await wallet.toggle('Spending');
  await expect(wallet.entries).toHaveCount(1);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export as CSV' }).click(),
  ]);

  expect(readFileSync(await download.path(), 'utf8').split('\r\n')).toEqual([
    expect.stringMatching(/^\uFEFFOwner,Time \(UTC\),/),
    expect.stringMatching(/^Mira Okonde,.*,-250\.5,1000,Gift,"'=1\+1",No$/),
    '',
  ]);
});
