import { SKILL } from '@/features/gameData/ids';
import { DAY, HOUR } from '@/features/time';
import { aCorporation, aPilot, aWorld } from '~/dev/standIn/world/builders';
import { esiTime } from '~/dev/standIn/world/esiTime';
import { aJob } from '~/dev/standIn/world/industryBuilders';
import { industryScreen } from '../screens/industry';
import { expect, NOW, test } from '../support/fixtures';

test('a job turns ready and keeps its slot', { tag: '@tablet' }, async ({ muster, page }) => {
  const corporation = aCorporation({ name: 'Varn Holdings' });
  const pilot = aPilot({ name: 'Ilsa Varn', corporationId: corporation.id, roles: ['Director'] });
  pilot.skills.skills = [
    {
      skill_id: SKILL.massProduction,
      trained_skill_level: 4,
      active_skill_level: 4,
      skillpoints_in_skill: 90_510,
    },
  ];
  corporation.jobs = [aJob(pilot, NOW + 3 * DAY, { activity_id: 5, product_type_id: undefined })];
  pilot.jobs = [
    aJob(pilot, NOW + 2 * HOUR, { runs: 25 }),
    aJob(pilot, NOW - DAY, { status: 'paused', pause_date: esiTime(NOW - 2 * DAY) }),
    ...corporation.jobs,
  ];
  const world = aWorld({ pilots: [pilot], corporations: [corporation] });
  await muster.launch({ world, signedIn: false, path: '/stats/industry' });
  await muster.signIn([pilot], { asDirectors: true });
  await muster.settled();
  const industry = industryScreen(page);

  await expect(industry.job('Copying')).toContainText('Varn Holdings, by Ilsa Varn');
  await expect(industry.job('25 runs')).toContainText(/1h 5\dm/);
  await expect(industry.ready).toHaveText('0');

  await muster.setOnline(false);
  await muster.advance(2 * HOUR);
  await expect(industry.job('25 runs')).toContainText('Ready');
  await expect(industry.job('Paused')).toContainText('50%');
  await expect(industry.ready).toHaveText('1');
  await expect(industry.freeSlots).toHaveText('4 of 7');

  await industry.narrowTo('Science');
  await expect(industry.jobs).toHaveText([/Rifter Blueprint/]);

  await industry.show('Free slots');
  await expect(industry.slots('manufacturing')).toContainText('3 of 5 free');
  await expect(industry.slots('science')).toContainText('0 of 1 free');
});
