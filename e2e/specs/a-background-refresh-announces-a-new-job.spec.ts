import { DAY, MINUTE } from '@/features/time';
import { aPilot } from '~/dev/standIn/world/builders';
import { aJob } from '~/dev/standIn/world/industryBuilders';
import { settingsScreen } from '../screens/settings';
import { expect, NOW, test } from '../support/fixtures';

test('a background refresh announces a new job', async ({ muster, page }) => {
  const mira = aPilot({ name: 'Mira Okonde' });
  await muster.launch({ pilots: [mira], path: '/settings' });
  await muster.notifications.setPermission('granted');

  await settingsScreen(page).chooseInterval('60 minutes');
  await expect.poll(() => muster.background.minutes()).toBe(60);

  await muster.advance(20 * MINUTE);
  await muster.settled();
  mira.jobs = [aJob(mira, NOW + DAY)];
  expect(await muster.notifications.pending()).toEqual([]);

  await muster.background.run();
  expect(await muster.notifications.pending()).toMatchObject([{ at: NOW + DAY }]);
});
