import { HOUR } from '@/features/time';
import { aPilot } from '~/dev/standIn/world/builders';
import { GUNNERY, queueOf, skillsOf } from '~/dev/standIn/world/trainingBuilders';
import { characterScreen } from '../screens/CharacterScreen';
import { rosterScreen } from '../screens/RosterScreen';
import { signInDialog } from '../screens/SignInDialog';
import { expect, NOW, test } from '../support/fixtures';

test('a new player signs in their characters @tablet', async ({ muster, page }) => {
  const ada = aPilot({
    name: 'Ada Voss',
    wallet: 12_500_000,
    skills: skillsOf([GUNNERY, 4]),
    skillqueue: queueOf([GUNNERY, 5, NOW - HOUR, NOW + 5 * HOUR]),
  });
  const roster = rosterScreen(page);
  const { dialog, button, signInThrough } = signInDialog(page);
  await muster.launch({ pilots: [ada, aPilot({ name: 'Bex Orlo' })], signedIn: false });
  expect(await roster.names()).toEqual([]);

  const release = muster.standIn.faults.add({
    match: { path: /\/skills$/ },
    effect: { hang: true },
  });
  await signInThrough(roster.addFirst, 'Ada Voss');
  await expect(dialog).toContainText('Ada Voss joined the roster');
  await expect(dialog).toContainText('Fetching skills, queue and wallet');
  release();
  await expect(dialog).toContainText('Up to date');

  await signInThrough(button('Add another'), 'Ada Voss');
  await expect(dialog).toContainText('Ada Voss is already on the roster');
  await signInThrough(button('Use another account'), 'Bex Orlo');
  await expect(dialog).toContainText('Bex Orlo joined the roster');
  await button('Done').click();

  await expect.poll(roster.names).toEqual(['Ada Voss', 'Bex Orlo']);
  await expect(roster.row('Ada Voss')).toContainText(
    /45\.3K SP.*12\.5M.*Gunnery V.*4h \d+m.*Today, /
  );
  await roster.open('Ada Voss');
  await expect(characterScreen(page).sync).toContainText(/Last sync\s*Today, /);
});
