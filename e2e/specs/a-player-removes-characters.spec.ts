import { aPilot } from '~/dev/standIn/world/builders';
import { characterScreen } from '../screens/CharacterScreen';
import { dialogOn } from '../screens/overlays';
import { rosterScreen } from '../screens/RosterScreen';
import { expect, test } from '../support/fixtures';

test('a player removes characters, by swipe and by button @tablet', async ({ muster, page }) => {
  const [ada, bex] = [aPilot({ name: 'Ada Voss' }), aPilot({ name: 'Bex Orlo' })];
  const roster = rosterScreen(page);
  const answer = (name: string) => dialogOn(page).getByRole('button', { name }).click();
  await muster.launch({ pilots: [ada, bex] });

  await roster.swipe('Ada Voss');
  await roster.button('Remove Ada Voss').click();
  await answer('Cancel');
  await roster.swipe('Bex Orlo');
  await roster.button('Remove Bex Orlo').click();
  await answer('Remove');
  await expect.poll(roster.names).toEqual(['Ada Voss']);
  await expect.poll(() => muster.standIn.liveRefreshTokens(bex.id)).toBe(0);

  await roster.open('Ada Voss');
  await characterScreen(page).screen.getByRole('button', { name: 'Remove Ada Voss' }).click();
  await answer('Remove');
  await expect(roster.addFirst).toBeVisible();
});
