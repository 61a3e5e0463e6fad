import { DAY } from '@/features/time';
import { aPilot, aWorld } from '~/dev/standIn/world/builders';
import { aMiningEntry, SCORDITE, VELDSPAR } from '~/dev/standIn/world/industryBuilders';
import { miningScreen } from '../screens/mining';
import { expect, NOW, test } from '../support/fixtures';

test('a miner totals the ledger, beyond the game’s 30 days', async ({ muster, page }) => {
  const doran = aPilot({ name: 'Doran Keth', mining: [aMiningEntry(NOW - 29 * DAY, 50_000)] });
  const mira = aPilot({
    name: 'Mira Okonde',
    mining: [aMiningEntry(NOW, 100_000), aMiningEntry(NOW, 2000, { type_id: SCORDITE })],
  });
  const prices = [{ type_id: VELDSPAR, average_price: 12 }];
  await muster.launch({ world: aWorld({ pilots: [doran, mira], prices }), path: '/stats/mining' });
  const mining = miningScreen(page);

  await expect(mining.value).toHaveText('1.8M');
  await expect(mining.volume).toHaveText('15,300 m³');
  await expect(mining.row('Veldspar')).toContainText('150,000 units · 15,000 m³');
  await expect(mining.row('Scordite')).toContainText('No price');
  await mining.totalBy('System');
  await expect(mining.row('0.9 Jita')).toContainText('152,000 units');

  doran.mining = [];
  await muster.advance(DAY);
  await muster.settled();
  await expect(mining.value).toHaveText('1.2M');

  await mining.totalBy('Character');
  await mining.choosePeriod('All time');
  await expect(mining.row('Doran Keth')).toContainText('600.0K');
});
