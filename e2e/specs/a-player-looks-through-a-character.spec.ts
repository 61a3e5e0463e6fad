import { SKILL } from '@/features/gameData/ids';
import { DAY, HOUR } from '@/features/time';
import { aPilot, JITA_4_4 } from '~/dev/standIn/world/builders';
import { esiTime } from '~/dev/standIn/world/esiTime';
import { DRONES, GUNNERY, MINING, queueOf, skillsOf } from '~/dev/standIn/world/trainingBuilders';
import { characterScreen } from '../screens/CharacterScreen';
import { rosterScreen } from '../screens/RosterScreen';
import { expect, NOW, test } from '../support/fixtures';

const RIFTER = 587;
const OCULAR_FILTER_STANDARD = 10216;

const ada = aPilot({
  name: 'Ada Voss',
  wallet: 1_234_567,
  skills: skillsOf([MINING, 3], [GUNNERY, 4], [DRONES, 5, 3], [SKILL.infomorphSynchronizing, 4]),
  skillqueue: queueOf(
    [MINING, 4, NOW - 2 * DAY, NOW - DAY],
    [GUNNERY, 5, NOW - DAY, NOW + 76 * HOUR]
  ),
  ship: { ship_item_id: 1_000_000_000_001, ship_type_id: RIFTER, ship_name: 'Rust Bucket' },
  implants: [OCULAR_FILTER_STANDARD],
  clones: {
    last_clone_jump_date: esiTime(NOW - 10 * HOUR),
    jump_clones: [
      { jump_clone_id: 1, location_id: JITA_4_4, location_type: 'station', implants: [] },
    ],
  },
});
const bex = aPilot({ name: 'Bex Orlo', skillqueue: queueOf([DRONES, 1], [DRONES, 2]) });

test('a player looks through a character, then another @tablet', async ({ muster, page }) => {
  const character = characterScreen(page);
  await muster.launch({ pilots: [bex, ada] });

  await rosterScreen(page).open('Ada Voss');
  await expect(character.whereabouts).toContainText(/0\.9 Jita IV.*Rifter/);
  await expect(character.wealth).toContainText('1,234,567 ISK');
  await expect(character.implants).toContainText('+4 Perception');
  await expect(character.clones).toContainText(/Next clone jump\s*in 9h/);

  await character.openTab('Skills');
  await character.openGroup('Drones');
  await expect(character.skills).toHaveText([/Drones V.*Capped at III/]);
  await character.skillSearch.fill('mining');
  await expect(character.skills).toHaveText([/Mining IV\s*45,255 SP/]);

  await character.openTab('Queue');
  await expect(character.queueTotals).toContainText('2,107 SP/h');
  await expect(character.queueRows).toHaveText([/Gunnery V.*3d 3h/]);

  await character.switchTo('Bex Orlo');
  await expect(character.name).toHaveText('Bex Orlo');
  await expect(character.screen).toContainText('Paused');
  await expect(character.queueTotals).toContainText(/Rate\s*—/);
  await expect(character.queueRows).toHaveCount(2);
});

test('a link opens a tab and makes its character active @tablet', async ({ muster, page }) => {
  const character = characterScreen(page);
  await muster.launch({ pilots: [bex, ada], path: `/character/${ada.id}/queue` });
  await expect(character.queueRows).toHaveText([/Gunnery V/]);
  await expect(page.getByTestId('drawer-switcher')).toContainText('Ada Voss');

  await character.switchTo('Bex Orlo');
  await expect(page).toHaveURL(new RegExp(`/character/${bex.id}/queue$`));

  for (const path of ['/character/404', `/character/${ada.id}/mail`]) {
    await muster.goto(path);
    await expect(page.getByRole('heading', { name: 'Not found' })).toBeVisible();
  }
});
