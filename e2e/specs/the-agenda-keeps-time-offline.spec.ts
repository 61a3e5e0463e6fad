import { DAY, HOUR, MINUTE } from '@/features/time';
import { aPilot, aWorld } from '~/dev/standIn/world/builders';
import { SITES } from '~/dev/standIn/world/generate/planets';
import { aJob, anExtractor, colonise } from '~/dev/standIn/world/industryBuilders';
import { GUNNERY, queueOf } from '~/dev/standIn/world/trainingBuilders';
import { agendaScreen } from '../screens/agenda';
import { industryScreen } from '../screens/industry';
import { expect, NOW, test } from '../support/fixtures';

test('the agenda keeps time offline @tablet', async ({ muster, page }) => {
  const site = SITES[0]!;
  const ada = aPilot({ name: 'Ada Voss', skillqueue: queueOf([GUNNERY, 5, NOW, NOW + DAY]) });
  const bex = aPilot({ name: 'Bex Orlo', skillqueue: queueOf([GUNNERY, 5, NOW, NOW + 9 * DAY]) });
  ada.jobs = [aJob(ada, NOW + HOUR), aJob(ada, NOW + HOUR + 5 * MINUTE)];
  bex.jobs = [aJob(bex, NOW + 5 * DAY)];
  colonise(bex, site, [anExtractor(NOW + 2 * HOUR)]);
  await muster.launch({
    world: aWorld({ pilots: [ada, bex], planets: [site.planet] }),
    path: '/agenda',
  });
  const agenda = agendaScreen(page);

  await expect(agenda.screen).toContainText('Nobody needs you');
  await expect(agenda.event('2 jobs finish')).toContainText('Ada Voss · Rifter ×10');
  await expect(agenda.event('Ada Voss · Gunnery V')).toContainText('Skill queue ends');
  await expect(agenda.day('Tomorrow')).toBeVisible();

  await muster.setOnline(false);
  await muster.advance(DAY + HOUR);
  await expect(agenda.alert('Training has stopped')).toContainText('SP missed');
  await expect(agenda.alert('1 extractor stopped')).toContainText(/Ostingele I.*23h ago/);
  await expect(agenda.event('2 jobs finish')).toBeHidden();
  await expect(agenda.drawerBadge).toHaveText('3');

  await agenda.alert('2 jobs ready').click();
  await expect(industryScreen(page).jobs).toHaveText([/Ready/, /Ready/]);
});
