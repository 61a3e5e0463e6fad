import { DAY } from '@/features/time';
import { aPilot } from '~/dev/standIn/world/builders';
import { GUNNERY, queueOf, skillsOf } from '~/dev/standIn/world/trainingBuilders';
import { skillFarms } from '../screens/coaching';
import { expect, test } from '../support/fixtures';
import { NOW } from '../support/time';

test('a skill farm counts its extractions', async ({ page, muster }) => {
  const farmer = aPilot({
    name: 'Ada Rook',
    skills: { ...skillsOf([GUNNERY, 4]), total_sp: 6_400_000 },
    skillqueue: queueOf([GUNNERY, 5, NOW, NOW + 4 * DAY]),
  });
  const idler = aPilot();
  await muster.launch({ pilots: [farmer, idler], path: '/stats/training' });
  const farms = skillFarms(page);

  await farms.show();
  await farms.mark('Ada Rook');
  await expect(farms.ready).toHaveText('2');

  await muster.restart();
  await expect(farms.rows).toHaveText([/Ada Rook.*2 ready/]);
  await expect(farms.next).toHaveText('1d 21h');

  await muster.goto(`/stats/training?view=farms&owner=${idler.id}`);
  await expect(farms.ready).toHaveText('0');
});
