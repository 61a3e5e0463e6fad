import { DAY, HOUR } from '@/features/time';
import { aPilot } from '~/dev/standIn/world/builders';
import { aJob } from '~/dev/standIn/world/industryBuilders';
import { GUNNERY, queueOf } from '~/dev/standIn/world/trainingBuilders';
import { agendaScreen } from '../screens/agenda';
import { industryScreen } from '../screens/industry';
import { expect, NOW, test } from '../support/fixtures';

test('a tapped notification opens its screen', async ({ muster, page }) => {
  const { notifications } = muster;
  const agenda = agendaScreen(page);
  const pilot = aPilot({ skillqueue: queueOf([GUNNERY, 5, NOW, NOW + 2 * DAY]) });
  pilot.jobs = [aJob(pilot, NOW + HOUR)];
  await muster.launch({ pilots: [pilot], path: '/agenda' });
  expect(await notifications.permission()).toBe('unasked');

  await agenda.press('Notify me');
  await expect(agenda.suggestion).toBeHidden();
  await expect.poll(() => notifications.pending()).toHaveLength(3);
  expect(await notifications.channels()).toContainEqual({ id: 'jobs', name: 'Industry jobs' });

  await muster.advance(DAY);
  const [job, warning] = await notifications.shown();
  expect([job?.title, warning?.title]).toEqual(['1 job ready', 'Skill queue ends in 1d']);
  await notifications.tap(warning!.id);
  await expect(page).toHaveURL(new RegExp(`/character/${pilot.id}/queue`));

  await notifications.tapWhileClosed(job!.id);
  await muster.goto('/');
  await expect(industryScreen(page).jobs).toHaveText([/Ready/]);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(agenda.alert('1 job ready')).toBeVisible();
});
