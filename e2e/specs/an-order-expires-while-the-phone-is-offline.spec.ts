import { DAY, HOUR } from '@/features/time';
import { aPilot } from '~/dev/standIn/world/builders';
import { anOrder } from '~/dev/standIn/world/tradeBuilders';
import { ordersScreen } from '../screens/orders';
import { expect, NOW, test } from '../support/fixtures';

const PYERITE = 35;
const RIFTER = 587;

test('an order expires while the phone is offline', async ({ page, muster }) => {
  const trader = aPilot({
    name: 'Petra Lund',
    orders: [
      anOrder(NOW - 22 * HOUR, { duration: 1, volume_remain: 40 }),
      anOrder(NOW, { type_id: PYERITE, is_buy_order: true, escrow: 500 }),
    ],
    orderHistory: [
      { ...anOrder(NOW - 9 * DAY, { type_id: RIFTER, volume_remain: 0 }), state: 'expired' },
    ],
  });
  await muster.launch({ pilots: [trader], path: '/stats/orders' });
  const orders = ordersScreen(page);

  await expect(orders.row('Tritanium')).toHaveText(
    /Sell at 5 · 60 of 100 filled.*left.*Petra Lund.*Jita/
  );
  await expect(orders.onSale).toHaveText('200');
  await expect(orders.inEscrow).toHaveText('500');
  await expect(orders.slots).toHaveText('2 of 5');

  await muster.setOnline(false);
  await muster.advance(3 * HOUR);
  await expect(orders.rows).toHaveText([/Pyerite/]);
  await expect(orders.onSale).toHaveText('0');
  await expect(orders.slots).toHaveText('1 of 5');

  await orders.show('History');
  await expect(orders.row('Tritanium')).toContainText('Expired');
  await expect(orders.row('Rifter')).toContainText('Filled');
});
