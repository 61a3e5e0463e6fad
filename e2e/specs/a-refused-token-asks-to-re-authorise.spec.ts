import { HOUR } from '@/features/time';
import { aPilot } from '~/dev/standIn/world/builders';
import { rosterScreen } from '../screens/RosterScreen';
import { signInDialog } from '../screens/SignInDialog';
import { expect, test } from '../support/fixtures';

test('a refused token asks to re-authorise, and the data stays', async ({ muster, page }) => {
  const ada = aPilot({ name: 'Ada Voss', wallet: 12_500_000 });
  const roster = rosterScreen(page);
  const { dialog, button, signInThrough } = signInDialog(page);
  await muster.launch({ pilots: [ada, aPilot({ name: 'Bex Orlo' })] });

  muster.standIn.faults.revokeGrant(ada.id);
  ada.wallet = 99_000_000;
  await muster.advance(HOUR);
  await expect(roster.row('Ada Voss')).toContainText('Re-authorise');
  await expect(roster.row('Ada Voss')).toContainText('12.5M');
  await expect(roster.row('Bex Orlo')).not.toContainText('Re-authorise');

  await signInThrough(roster.button('Re-authorise Ada Voss'), 'Bex Orlo');
  await expect(dialog).toContainText('You signed in as Bex Orlo, so Ada Voss still needs');
  await signInThrough(button('Re-authorise Ada Voss'), 'Ada Voss');
  await expect(dialog).toContainText('Ada Voss is signed in again');
  await button('Done').click();

  await expect(roster.row('Ada Voss')).toContainText('99.0M');
  await expect(roster.row('Ada Voss')).not.toContainText('Re-authorise');
});
