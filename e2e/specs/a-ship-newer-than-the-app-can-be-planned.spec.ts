import { aPilot, aWorld } from '~/dev/standIn/world/builders';
import { generateNewTypes, NEW_SHIP, NEW_SKILL } from '~/dev/standIn/world/generate/newTypes';
import { planScreen } from '../screens/plans';
import { hullScreen, shipsScreen } from '../screens/ships';
import { expect, test } from '../support/fixtures';
import { trainedIn } from '../support/trainedIn';

test('a ship newer than the app can be planned', async ({ page, muster }) => {
  const pilot = aPilot({ skills: trainedIn({ 'Spaceship Command': 2, Astrometrics: 3 }) });
  const world = aWorld({ pilots: [pilot], extraTypes: generateNewTypes() });
  await muster.launch({ world, path: '/ships' });
  const [ships, hull, plan] = [shipsScreen(page), hullScreen(page), planScreen(page)];

  await ships.search(NEW_SHIP.name);
  await ships.hull(NEW_SHIP.name).click();
  await expect(hull.requirement(NEW_SKILL.name)).toContainText('Missing');

  await hull.addToPlan();
  await expect.poll(plan.toTrain).toEqual(['Spaceship Command III', `${NEW_SKILL.name} I`]);
  // 6,585 and 1,000 points, at 30 a minute.
  await expect(plan.time).toHaveText('4h 12m');
});
