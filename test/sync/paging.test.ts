import { range } from 'es-toolkit';
import { HOUR } from '@/features/time';
import { aPilot, JITA_4_4 } from '~/dev/standIn/world/builders';
import { launch } from '../support/launch';

const stacks = (count) =>
  range(count).map((index) => ({
    item_id: 1e12 + index,
    type_id: 34,
    quantity: 1,
    is_singleton: false,
    location_id: JITA_4_4,
    location_flag: 'Hangar',
    location_type: 'station',
  }));

test('a list is followed as it gains and loses pages behind an unchanged first one', async () => {
  const pilot = aPilot();
  const app = await launch({ pilots: [pilot], pageSize: 50 });
  const sizes = [50, 51, 100, 101, 170, 100, 60, 50, 0];

  const stored = [];
  for (const size of sizes) {
    pilot.assets = stacks(size);
    await app.syncAfter(2 * HOUR);
    stored.push((await app.rows('assets')).length);
  }

  expect(stored).toEqual(sizes);
});
