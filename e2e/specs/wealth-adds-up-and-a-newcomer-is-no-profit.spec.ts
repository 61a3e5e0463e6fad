import { DAY } from '@/features/time';
import { varnHoldings } from '~/test/wealth/holdings';
import { statsScreen } from '../screens/StatsScreen';
import { wealthScreen } from '../screens/WealthScreen';
import { expect, test } from '../support/fixtures';

test(
  'wealth adds up, and a newcomer is no profit',
  { tag: '@tablet' },
  async ({ page, muster }) => {
    const { world, ilsa, doran } = varnHoldings();
    const wealth = wealthScreen(page);
    await muster.launch({ world, signedIn: [ilsa], path: '/stats' });

    await statsScreen(page).wealth.click();
    await expect(wealth.row('Ilsa Varn')).toContainText('1,050,000 ISK');
    await expect(wealth.total).toHaveText('1,050,000 ISK');
    await expect(wealth.screen).toContainText('gains a point each day');

    ilsa.wallet += 25_000;
    await muster.advance(DAY);
    await muster.foreground();
    await muster.signIn([doran]);
    await muster.settled();
    await expect(wealth.total).toHaveText('1,475,000 ISK');
    await expect(wealth.change).toHaveText('+25.0K in 1 day');
  }
);
