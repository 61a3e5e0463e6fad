import { DAY, MINUTE } from '@/features/time';
import { aPilot } from '~/dev/standIn/world/builders';
import { esiTime } from '~/dev/standIn/world/esiTime';
import { aContract, aContractItem } from '~/dev/standIn/world/tradeBuilders';
import { contractsScreen } from '../screens/contracts';
import { expect, NOW, test } from '../support/fixtures';

const AMARR = 60008494;

test('a contract’s items load on opening @tablet', async ({ page, muster }) => {
  const seller = aPilot({ name: 'Ilsa Varn' });
  const buyer = aPilot({ name: 'Doran Keth' });
  const issuer_id = seller.id;
  const sale = aContract(NOW, {
    issuer_id,
    assignee_id: buyer.id,
    title: 'Minerals',
    price: 1_250_000,
  });
  const unlisted = aContract(NOW, { issuer_id, status: 'deleted' });
  const haul = aContract(NOW - 3 * DAY, {
    issuer_id,
    type: 'courier',
    status: 'in_progress',
    date_accepted: esiTime(NOW - 2 * DAY),
    days_to_complete: 1,
    end_location_id: AMARR,
  });
  seller.contracts = [sale, haul, unlisted];
  buyer.contracts = [sale];
  seller.contractItems[sale.contract_id] = [aContractItem({ quantity: 2000 })];
  await muster.launch({ pilots: [seller, buyer], path: '/stats/contracts' });
  const contracts = contractsScreen(page);

  await expect(contracts.rows).toHaveCount(2);
  await expect(contracts.row('Courier')).toHaveText(/Jita.*Amarr.*Overdue/);

  await muster.setOnline(false);
  await expect(page.getByTestId('offline-banner')).toBeVisible();
  await contracts.row('Minerals').click();
  await expect(contracts.detail).toContainText('1,250,000 ISK');
  await expect(contracts.detail).toContainText('when you are back online');

  muster.standIn.faults.add({ match: { path: /items$/ }, times: 1, effect: { status: 520 } });
  await muster.setOnline(true);
  await expect(contracts.detail).toContainText('asked for a short pause');
  await muster.advance(MINUTE);
  await expect(contracts.items).toHaveText([/Tritanium.*2,000/]);

  await muster.goto(`/stats/contracts?contract=${unlisted.contract_id}`);
  await expect(contracts.detail).toContainText('no list of items');
});
