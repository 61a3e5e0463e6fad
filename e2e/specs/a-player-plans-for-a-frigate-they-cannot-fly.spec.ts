import { aPilot } from '~/dev/standIn/world/builders';
import { planScreen } from '../screens/plans';
import { hullScreen, shipsScreen } from '../screens/ships';
import { expect, test } from '../support/fixtures';
import { trainedIn } from '../support/trainedIn';

test('a player plans for a frigate they cannot fly @tablet', async ({ page, muster }) => {
  const pilots = [
    aPilot({ name: 'Ada Rook', skills: trainedIn({ 'Caldari Frigate': 1 }) }),
    aPilot({ name: 'Bram Teller', skills: trainedIn({ 'Minmatar Frigate': 3 }) }),
  ];
  await muster.launch({ pilots, path: '/ships' });
  const [ships, hull, plan] = [shipsScreen(page), hullScreen(page), planScreen(page)];

  await ships.search('rifter');
  await ships.show('Can fly');
  await expect(page.getByText('No ships match')).toBeVisible();
  await ships.show('Cannot fly');
  await ships.hull('Rifter').click();

  await expect(hull.requirement('Minmatar Frigate')).toContainText('Missing · Needs I, has none');
  await expect(hull.requirement('Spaceship Command')).toContainText('Needs I, has I');
  await expect(hull.ranked('Bram Teller')).toContainText('Can fly');
  await expect(hull.ranked('Ada Rook')).toContainText('in 16m 40s');

  await hull.addToPlan();
  await expect(plan.title).toHaveText('Rifter');
  await expect(plan.time).toHaveText('16m 40s');
  await expect.poll(plan.toTrain).toEqual(['Minmatar Frigate I']);
  await expect.poll(plan.trained).toEqual(['Spaceship Command I']);
});
