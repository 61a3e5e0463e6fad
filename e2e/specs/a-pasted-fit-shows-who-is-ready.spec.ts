import { aPilot } from '~/dev/standIn/world/builders';
import { planAdvice } from '../screens/coaching';
import { importScreen } from '../screens/planImport';
import { planScreen, plansScreen } from '../screens/plans';
import { expect, test } from '../support/fixtures';
import { trainedIn } from '../support/trainedIn';

const FIT = '[Rifter, Tackle]\nDamage Control II\n[Empty Low slot]\n\nWarp Scrambler IX';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('a pasted fit shows who is ready @tablet', async ({ page, muster }) => {
  const pilots = [
    aPilot({ name: 'Ada Rook', skills: trainedIn({ 'Minmatar Frigate': 1 }) }),
    aPilot({
      name: 'Bram Teller',
      skills: trainedIn({ 'Minmatar Frigate': 1, 'Hull Upgrades': 4 }),
    }),
  ];
  await muster.launch({ pilots, path: '/plans' });
  const [form, plan, advice] = [importScreen(page), planScreen(page), planAdvice(page)];

  await test.step('paste and preview', async () => {
    await page.evaluate((text) => navigator.clipboard.writeText(text), FIT);
    await form.open();
    await form.button('Paste').click();
    await expect(form.unread).toHaveText(/Warp Scrambler IX.*No such item.*Line 5/);
    await expect(form.item('Damage Control II')).toContainText('Hull Upgrades IV');
    await expect(form.name).toHaveValue('Rifter: Tackle');
  });

  await test.step('leaving saves nothing, and loses nothing', async () => {
    await form.button('Back').click();
    await expect(plansScreen(page).noPlans).toBeVisible();
    await form.open();
    await expect(form.box).toHaveValue(FIT);
  });

  await test.step('save', async () => {
    await form.name.fill(' ');
    await expect(form.button('Save plan')).toBeDisabled();
    await form.name.fill('Fleet tackle');
    await form.button('Save plan').click();
    await expect(plan.title).toHaveText('Fleet tackle');
    await expect(advice.ranked('Bram Teller')).toContainText('Ready');
    await expect(advice.ranked('Ada Rook')).toContainText(/Hull Upgrades IV.*in 2d 2h/);
  });

  await test.step('see all that one of them lacks', async () => {
    await advice.ranked('Ada Rook').click();
    await expect.poll(plan.toTrain).toHaveLength(5);
  });

  await test.step('copy for the game', async () => {
    await plan.chooseOption('Copy for the game');
    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toMatch(/^Spaceship Command 1\nMinmatar Frigate 1\nMechanics 1(\nHull Upgrades \d){4}$/);
  });
});
