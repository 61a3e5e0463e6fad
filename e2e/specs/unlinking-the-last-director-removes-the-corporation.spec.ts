import { HOUR } from '@/features/time';
import { varnHoldings } from '~/test/wealth/holdings';
import { corporationsScreen } from '../screens/CorporationsScreen';
import { wealthScreen } from '../screens/WealthScreen';
import { expect, test } from '../support/fixtures';

test('unlinking the last director removes the corporation', async ({ page, muster }) => {
  const { world, ilsa, doran, cael } = varnHoldings();
  const screen = corporationsScreen(page);
  await muster.launch({ world, signedIn: [cael], path: '/corporations' });
  await muster.signIn([ilsa, doran], { asDirectors: true });
  await muster.settled();

  ilsa.roles = [];
  await muster.advance(2 * HOUR);
  await muster.foreground();
  await expect(screen.director('Ilsa Varn')).toContainText('Demoted');

  await screen.unlink('Doran Keth');
  await screen.answer('Unlink');
  await expect(screen.corporations).toContainText('Not syncing');
  await expect(screen.corporations).toContainText('80,000,000 ISK');

  await screen.unlink('Ilsa Varn');
  await expect(screen.dialog).toContainText('will be deleted from this device');
  await screen.answer('Unlink');
  await expect(screen.empty).toBeVisible();

  await muster.goto('/stats/wealth');
  await expect(wealthScreen(page).total).toHaveText('1,500,000 ISK');
});
