import { SECOND } from '@/features/time';
import { aPilot } from '~/dev/standIn/world/builders';
import { characterScreen } from '../screens/CharacterScreen';
import { rosterScreen } from '../screens/RosterScreen';
import { expect, test } from '../support/fixtures';

test('a failing section shows its cause once its retries are spent', async ({ muster, page }) => {
  const ada = aPilot({ name: 'Ada Voss', wallet: 12_500_000 });
  const roster = rosterScreen(page);
  await muster.launch({ pilots: [ada], signedIn: false });
  muster.standIn.faults.add({ match: { path: /\/implants$/ }, effect: { status: 500 } });
  await muster.signIn([ada]);

  for (const retryDelay of [31 * SECOND, 121 * SECOND]) {
    await muster.settled();
    await expect(roster.row('Ada Voss')).toContainText('12.5M');
    await expect(roster.row('Ada Voss')).not.toContainText('error');
    await muster.advance(retryDelay);
  }
  await expect(roster.row('Ada Voss')).toContainText(
    'Implants: The game’s server had an error (500)'
  );

  await roster.open('Ada Voss');
  await expect(characterScreen(page).sync).toContainText(/Error.*Implants.*had an error \(500\)/);
});
