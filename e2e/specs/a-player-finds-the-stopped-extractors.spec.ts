import { DAY, HOUR } from '@/features/time';
import { aPilot, aWorld } from '~/dev/standIn/world/builders';
import { SITES } from '~/dev/standIn/world/generate/planets';
import { aFactory, anExtractor, colonise } from '~/dev/standIn/world/industryBuilders';
import { planetsScreen } from '../screens/planets';
import { expect, NOW, test } from '../support/fixtures';

const siteOn = (name: string) => SITES.find(({ planet }) => planet.name === name)!;

test('a player finds the stopped extractors', async ({ muster, page }) => {
  const pilot = aPilot({ name: 'Juno Sarkis' });
  colonise(pilot, siteOn('Poitot VII'), [
    anExtractor(NOW + 2 * DAY),
    anExtractor(null),
    aFactory(),
  ]);
  colonise(pilot, siteOn('Tama I'), [anExtractor(NOW + HOUR / 2)]);
  const world = aWorld({ pilots: [pilot], planets: SITES.map(({ planet }) => planet) });
  await muster.launch({ world, path: '/stats/planets' });
  const planets = planetsScreen(page);

  await expect(planets.stopped).toHaveText('1 of 3');
  await expect(planets.colony('Poitot VII')).toHaveText(
    /Juno Sarkis.*1 of 2 stopped.*Extracts Base Metals.*Makes Reactive Metals/
  );
  await expect(planets.colony('Tama I')).toContainText(/2\dm/);

  await muster.advance(HOUR);
  await expect(planets.colony('Tama I')).toContainText('Stopped');
  await expect(planets.stopped).toHaveText('2 of 3');

  await planets.search.fill('reactive');
  await expect(planets.colonies).toHaveText([/Poitot VII/]);
  await planets.colonies.click();
  await expect(planets.detail).toContainText(/Never started.*1 factory/);
});
