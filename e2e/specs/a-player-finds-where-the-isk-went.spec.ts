import { HOUR } from '@/features/time';
import { aPilot } from '~/dev/standIn/world/builders';
import { aJournalEntry, aTransaction } from '~/dev/standIn/world/tradeBuilders';
import { walletScreen } from '../screens/wallet';
import { expect, NOW, test } from '../support/fixtures';

test('a player finds where the ISK went @tablet', async ({ page, muster }) => {
  const main = aPilot({
    name: 'Ilsa Varn',
    wallet: 1_000_000,
    transactions: [aTransaction(NOW - HOUR)],
  });
  const alt = aPilot({ name: 'Doran Keth', wallet: 50_000 });
  const gift = aJournalEntry(NOW - HOUR, {
    ref_type: 'player_donation',
    amount: 50_000,
    first_party_id: main.id,
    second_party_id: alt.id,
  });
  alt.journal = [gift];
  main.journal = [
    { ...gift, amount: -50_000 },
    aJournalEntry(NOW - 2 * HOUR, { amount: 900 }),
    aJournalEntry(NOW - 3 * HOUR, { ref_type: 'transaction_tax', amount: -200 }),
  ];
  await muster.launch({ pilots: [main, alt], path: '/stats/wallet' });
  const wallet = walletScreen(page);

  await expect(wallet.balance).toHaveText('1,050,000 ISK');
  await expect(wallet.net).toHaveText('+700 net');
  await expect(wallet.totals).toHaveText(/4 entries.*In 900 · Out 200/);

  await wallet.search.pressSequentially('sales tax');
  await expect(wallet.entries).toHaveText([/Sales tax.*Ilsa Varn/]);
  await expect(wallet.totals).toContainText('1 entry');
  await wallet.search.clear();
  await wallet.toggle('Income');
  await expect(wallet.entries).toHaveText([/Bounty prizes/]);

  await wallet.show('Market');
  await expect(wallet.transactions).toHaveText([/Tritanium.*Sold 10 at 5.*Jita/]);

  await wallet.show('Sources');
  await expect(wallet.sources).toHaveText([/Bounty prizes/, /Sales tax/]);

  await wallet.show('Balances');
  await wallet.balances.filter({ hasText: alt.name }).click();
  await expect(wallet.entries).toHaveText([/Player donation.*Own transfer/]);
});
