import { aPilot } from '~/dev/standIn/world/builders';
import { planScreen, plansScreen } from '../screens/plans';
import { skillsScreen } from '../screens/skills';
import { expect, test } from '../support/fixtures';
import { trainedIn } from '../support/trainedIn';

const [COMMAND, FRIGATE, MECHANICS] = ['Spaceship Command I', 'Amarr Frigate I', 'Mechanics I'];

test('an edited plan survives a restart @tablet', async ({ page, muster }) => {
  const pilots = [
    aPilot({ name: 'Ada Rook' }),
    aPilot({ name: 'Bram Teller', skills: trainedIn({ 'Spaceship Command': 1 }) }),
  ];
  await muster.launch({ pilots, path: '/skills' });
  const [plans, plan] = [plansScreen(page), planScreen(page)];

  await test.step('create', async () => {
    await skillsScreen(page).openPlans();
    await plans.startNew();
    await plans.submitName('x'.repeat(61));
    await expect(page.getByText('at most 60 characters')).toBeVisible();
    await plans.submitName('  First steps ');
    await expect(plan.title).toHaveText('First steps');
  });

  await test.step('add', async () => {
    await plan.add('Amarr Frigate', 1);
    await plan.add('Mechanics', 1);
    await expect.poll(plan.toTrain).toEqual([COMMAND, FRIGATE, MECHANICS]);
    await Promise.all([
      page.getByText('Mechanics I is already in First steps.').waitFor(),
      plan.add('Mechanics', 1),
    ]);
    await expect.poll(plan.toTrain).toEqual([COMMAND, FRIGATE, MECHANICS]);
    await expect(plan.time).toHaveText('33m 20s');
  });

  await test.step('reorder', async () => {
    await plan.press('Reorder');
    await plan.drag(FRIGATE, COMMAND);
    await expect(page.getByText(`${FRIGATE} needs ${COMMAND} first.`)).toBeVisible();
    await expect.poll(plan.toTrain).toEqual([COMMAND, FRIGATE, MECHANICS]);
    await plan.drag(MECHANICS, COMMAND);
    await expect.poll(plan.toTrain).toEqual([MECHANICS, COMMAND, FRIGATE]);
    await plan.press(`Move ${MECHANICS} down`);
    await plan.press('Done');
    await expect.poll(plan.toTrain).toEqual([COMMAND, MECHANICS, FRIGATE]);
  });

  await test.step('rename, time for an Alpha, and restart', async () => {
    await plan.chooseOption('Rename plan');
    await plans.submitName('Punisher');
    await plan.timeFor('Bram Teller');
    await expect(plan.time).toHaveText('25m');
    await plan.setClone('Alpha');
    await expect(plan.time).toHaveText('50m');

    await muster.restart();
    await expect(plan.title).toHaveText('Punisher');
    await expect(plan.time).toHaveText('50m');
    await expect.poll(plan.toTrain).toEqual([MECHANICS, FRIGATE]);
  });

  await test.step('remove and delete', async () => {
    await plan.timeFor('Ada Rook');
    await plan.actOn(COMMAND, 'Remove from plan');
    await expect(page.getByText(`${FRIGATE} depends on it`)).toBeVisible();
    await plan.confirm('Remove');
    await expect.poll(plan.toTrain).toEqual([MECHANICS]);

    await plan.chooseOption('Delete plan');
    await plan.confirm('Delete');
    await expect(plans.noPlans).toBeVisible();
  });
});
