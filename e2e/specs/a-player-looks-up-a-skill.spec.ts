import { aPilot } from '~/dev/standIn/world/builders';
import { planScreen } from '../screens/plans';
import { skillScreen, skillsScreen } from '../screens/skills';
import { expect, test } from '../support/fixtures';
import { trainedIn } from '../support/trainedIn';

test('a player looks up a skill', async ({ page, muster }) => {
  const pilots = [
    aPilot({ name: 'Ada Rook', skills: trainedIn({ 'Mining Frigate': 1 }) }),
    aPilot({ name: 'Bram Teller' }),
  ];
  await muster.launch({ pilots, path: '/skills' });
  const [skills, skill] = [skillsScreen(page), skillScreen(page)];

  await skills.search('frigate mining');
  // 2,829 less 500 points, at 30 a minute.
  await expect(skills.skill('Mining Frigate')).toContainText('Next: 1h 17m');
  await skills.skill('Mining Frigate').click();

  await expect(skill.prerequisites).toContainText(['Spaceship Command']);
  await expect(skill.levelOf('Ada Rook')).toContainText('Level I');
  await expect(skill.levelOf('Bram Teller')).toContainText('Untrained');
  await skill.showShips();
  await expect(skill.hull('Venture')).toContainText('Can fly');

  await skill.startPlanTo(3);
  await expect.poll(planScreen(page).toTrain).toEqual(['Mining Frigate II', 'Mining Frigate III']);
});
