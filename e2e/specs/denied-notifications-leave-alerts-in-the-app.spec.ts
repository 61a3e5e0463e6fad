import { HOUR } from '@/features/time';
import { aPilot } from '~/dev/standIn/world/builders';
import { aJob } from '~/dev/standIn/world/industryBuilders';
import { agendaScreen } from '../screens/agenda';
import { expect, NOW, test } from '../support/fixtures';

test('denied notifications leave alerts in the app', async ({ muster, page }) => {
  const { notifications } = muster;
  const agenda = agendaScreen(page);
  const settings = page.getByTestId('notification-settings');
  const pilot = aPilot();
  pilot.jobs = [aJob(pilot, NOW + HOUR), aJob(pilot, NOW + 9 * HOUR)];
  await muster.launch({ pilots: [pilot], path: '/agenda' });

  await notifications.willAnswer('denied');
  await agenda.press('Notify me');
  await expect(agenda.suggestion).toBeHidden();
  await muster.advance(2 * HOUR);
  await expect(agenda.alert('1 job ready')).toBeVisible();
  expect([...(await notifications.shown()), ...(await notifications.pending())]).toEqual([]);

  await muster.goto('/settings');
  await expect(settings).toContainText('choose Notifications and allow them');
  await settings.getByRole('button', { name: 'Open device settings' }).click();
  expect(await notifications.settingsVisits()).toBe(1);

  await notifications.setPermission('granted');
  await muster.foreground();
  await expect(settings).not.toContainText('turned off');
  await expect.poll(() => notifications.pending()).toMatchObject([{ at: NOW + 9 * HOUR }]);

  await settings.getByRole('switch', { name: 'Industry jobs' }).click();
  await expect.poll(() => notifications.pending()).toEqual([]);
});
