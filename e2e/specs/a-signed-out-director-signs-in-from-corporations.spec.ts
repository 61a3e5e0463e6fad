import { HOUR } from '@/features/time';
import { varnHoldings } from '~/test/wealth/holdings';
import { corporationsScreen } from '../screens/CorporationsScreen';
import { settingsScreen } from '../screens/settings';
import { expect, test } from '../support/fixtures';

test('a signed-out director signs in from Corporations', async ({ page, muster }) => {
  const { world, ilsa } = varnHoldings();
  const [screen, settings] = [corporationsScreen(page), settingsScreen(page)];
  world.corporations[0].assets.push({ item_id: 'unreadable' });
  await muster.launch({ world, signedIn: [ilsa], path: '/settings' });
  await muster.signIn([ilsa], { asDirectors: true });
  await muster.settled();

  // With the cache go her roles, which cannot be read again without a token.
  muster.standIn.faults.revokeGrant(ilsa.id);
  await muster.advance(HOUR);
  await muster.settled();
  await settings.press('Clear cache');
  await settings.answer('Clear');
  await expect(settings.dialog).toBeHidden();

  await muster.goto('/corporations');
  await screen.reauthorise('Ilsa Varn');
  await expect(screen.director('Ilsa Varn')).toContainText('Active');
  await expect(screen.corporations).toContainText(/Assets.*1 row could not be read/);
});
