import { DAY, HOUR } from '@/features/time';
import { aPilot } from '~/dev/standIn/world/builders';
import { GUNNERY, MINING, queueOf } from '~/dev/standIn/world/trainingBuilders';
import { rosterScreen } from '../screens/RosterScreen';
import { trainingScreen } from '../screens/TrainingScreen';
import { expect, NOW, test } from '../support/fixtures';

test('a lapsed queue raises a warning @tablet', async ({ muster, page }) => {
  const roster = rosterScreen(page);
  const training = trainingScreen(page);
  await muster.launch({
    pilots: [
      aPilot({ name: 'Ada Voss', skillqueue: queueOf([GUNNERY, 3, NOW - HOUR, NOW + 2 * HOUR]) }),
      aPilot({
        name: 'Bex Orlo',
        skillqueue: queueOf([MINING, 4, NOW - 2 * DAY, NOW - 30 * HOUR]),
      }),
    ],
  });
  await expect(roster.badge('Bex Orlo')).toHaveText('1');
  await expect(roster.badge('Ada Voss')).toBeHidden();

  await muster.goto('/stats/training');
  await expect(training.totals).toContainText('1 of 2');
  await expect(training.row('Bex Orlo')).toContainText(/1d 6h ago.*Lapsed/);
  for (const fact of ['Gunnery III', '1 skill', '2,195 SP/h', 'Queue ends']) {
    await expect(training.row('Ada Voss')).toContainText(fact);
  }

  await muster.setOnline(false);
  await muster.advance(3 * HOUR);
  await expect(training.row('Ada Voss')).toContainText('Idle');
  await expect(training.totals).toContainText('0 of 2');
});
