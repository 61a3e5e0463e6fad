import { varnHoldings } from '~/test/wealth/holdings';
import { corporationsScreen } from '../screens/CorporationsScreen';
import { wealthScreen } from '../screens/WealthScreen';
import { expect, test } from '../support/fixtures';

test('a second director changes no total', async ({ page, muster }) => {
  const { world, ilsa } = varnHoldings();
  const screen = corporationsScreen(page);
  const wealth = wealthScreen(page);

  async function expectCountedOnce() {
    await muster.settled();
    await muster.goto('/stats/wealth');
    await expect(wealth.total).toHaveText('81,500,000 ISK');
    await expect(wealth.subtotal('By character')).toHaveText('1,500,000 ISK');
    await expect(wealth.subtotal('Corporations')).toHaveText('80,000,000 ISK');
  }

  await muster.launch({ world });
  await muster.signIn([ilsa], { asDirectors: true });
  await expectCountedOnce();

  await wealth.row('Varn Holdings').click();
  await screen.register('Doran Keth');
  await expect(screen.director('Doran Keth')).toContainText('Active');
  await expect(screen.corporations).toHaveCount(1);
  await expectCountedOnce();
});
