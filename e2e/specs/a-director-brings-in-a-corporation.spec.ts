import { varnHoldings } from '~/test/wealth/holdings';
import { corporationsScreen } from '../screens/CorporationsScreen';
import { wealthScreen } from '../screens/WealthScreen';
import { expect, test } from '../support/fixtures';

test('a director brings in a corporation', { tag: '@tablet' }, async ({ page, muster }) => {
  const { world, ilsa } = varnHoldings();
  const screen = corporationsScreen(page);
  await muster.launch({ world, signedIn: [ilsa], path: '/corporations' });

  await screen.register('Ilsa Varn', { signingInAs: 'Cael Rook' });
  await expect(screen.dialog).toContainText('Cael Rook, who is not on your roster');
  await screen.answer('Close');

  await screen.register('Ilsa Varn');
  await expect(screen.corporations).toContainText('Varn Holdings');
  await expect(screen.corporations).toContainText('[VARN] · 1,204 members');
  await expect(screen.director('Ilsa Varn')).toContainText('Active');

  await screen.openView('Wealth');
  await expect(wealthScreen(page).total).toHaveText('80,000,000 ISK');
});
