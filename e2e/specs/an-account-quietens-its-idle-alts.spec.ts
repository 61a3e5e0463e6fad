import { DAY, HOUR } from '@/features/time';
import { aPilot } from '~/dev/standIn/world/builders';
import { aJob } from '~/dev/standIn/world/industryBuilders';
import { GUNNERY, queueOf } from '~/dev/standIn/world/trainingBuilders';
import { accountsScreen } from '../screens/accounts';
import { agendaScreen } from '../screens/agenda';
import { industryScreen } from '../screens/industry';
import { sheetsOn } from '../screens/overlays';
import { rosterScreen } from '../screens/RosterScreen';
import { expect, NOW, test } from '../support/fixtures';

test('an account quietens its idle alts', async ({ muster, page }) => {
  const [agenda, accounts, roster] = [agendaScreen(page), accountsScreen(page), rosterScreen(page)];
  const closeSheet = () => sheetsOn(page).getByRole('button', { name: 'Close' }).last().click();
  const pilots = [
    aPilot({ name: 'Ada Voss', skillqueue: queueOf([GUNNERY, 5, NOW, NOW + DAY]) }),
    ...['Bex Orlo', 'Cy Marr', 'Dov Senn'].map((name) => aPilot({ name })),
  ];
  for (const pilot of pilots) pilot.jobs = [aJob(pilot, NOW + HOUR)];
  await muster.launch({ pilots, path: '/agenda' });
  await expect(agenda.alerts).toHaveCount(3);

  await agenda.press('Group into accounts');
  await accounts.group('Mains', ['Ada Voss', 'Bex Orlo', 'Cy Marr']);
  await expect(accounts.account('Mains')).toContainText(/1 training.*1 slot/);
  await expect(agenda.drawerBadge).toHaveText('1');

  await accounts.account('Mains').click();
  await page.getByRole('button', { name: 'Increase Training slots' }).click();
  await closeSheet();
  await accounts.back();
  await expect(agenda.alert('A training slot is unused')).toHaveCount(1);
  await expect(agenda.owners.filter({ hasText: 'Account: Mains' })).toHaveCount(1);

  await muster.goto('/');
  await roster.button('Show an account').click();
  await page.getByRole('radio', { name: 'Mains' }).click();
  await expect.poll(roster.names).toEqual(['Ada Voss', 'Bex Orlo', 'Cy Marr']);
  await roster.screen.getByRole('checkbox', { name: 'Account: Mains' }).click();
  await roster.open('Dov Senn');
  await page.getByRole('switch', { name: 'Skill training' }).click();
  await expect(agenda.drawerBadge).toHaveText('1');

  await muster.goto('/stats');
  await expect(page.getByTestId('training-tile')).toContainText(/1 of 4\s*1 idle/);

  await muster.goto('/stats/industry');
  await page.getByTestId('owner-chip').click();
  await page.getByRole('checkbox', { name: 'Mains' }).click();
  await closeSheet();
  await expect(page.getByTestId('owner-chip')).toContainText('Mains');
  await expect(industryScreen(page).jobs).toHaveCount(3);
});
