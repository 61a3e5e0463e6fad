import { DAY } from '@/features/time';
import { aPilot } from '~/dev/standIn/world/builders';
import { aJob } from '~/dev/standIn/world/industryBuilders';
import { rosterScreen } from '../screens/RosterScreen';
import { settingsScreen } from '../screens/settings';
import { expect, NOW, test } from '../support/fixtures';

test('removing all data leaves a fresh install', async ({ muster, page }) => {
  const mira = aPilot({ name: 'Mira Okonde', wallet: 2_500_000 });
  mira.jobs = [aJob(mira, NOW + DAY)];
  await muster.launch({ pilots: [mira], path: '/settings' });
  await muster.notifications.setPermission('granted');
  await muster.foreground();
  const settings = settingsScreen(page);
  const roster = rosterScreen(page);
  const token = () => muster.secrets.getItem(`refreshToken.${mira.id}`);
  await settings.killboard.click();
  await expect.poll(() => muster.notifications.pending()).toHaveLength(1);

  await settings.press('Remove all data');
  await settings.answer('Cancel');
  expect(await token()).not.toBeNull();
  await settings.removeAllData();

  await expect(roster.addFirst).toBeVisible();
  expect(await token()).toBeNull();
  expect(await muster.notifications.pending()).toEqual([]);
  expect(await muster.background.minutes()).toBeNull();

  await muster.signIn([mira]);
  await expect(roster.row('Mira Okonde')).toContainText('2.5M');
  await muster.goto('/settings');
  await expect(settings.killboard).toBeChecked();
});
