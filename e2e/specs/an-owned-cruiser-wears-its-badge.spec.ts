import { aPilot, JITA_4_4 } from '~/dev/standIn/world/builders';
import { idOf } from '~/dev/standIn/world/generate/catalogue';
import { hullScreen, shipsScreen } from '../screens/ships';
import { expect, test } from '../support/fixtures';

test('an owned cruiser wears its badge', async ({ page, muster }) => {
  const cruiser = {
    item_id: 1_000_000_000_001,
    type_id: idOf('Caracal'),
    quantity: 1,
    is_singleton: true,
    location_id: JITA_4_4,
    location_flag: 'Hangar',
    location_type: 'station',
  } as const;
  await muster.launch({ pilots: [aPilot({ assets: [cruiser] })], path: '/ships' });
  const ships = shipsScreen(page);

  await ships.search('caracal');
  await expect(ships.hullClass('Cruiser')).toBeVisible();
  await expect(ships.hull('Caracal')).toContainText('Owned');
  await expect(ships.hull('Caracal Navy Issue')).not.toContainText('Owned');

  await ships.search('');
  await ships.showOwnedOnly();
  await expect(ships.rows).toHaveCount(1);
  await ships.hull('Caracal').click();
  await expect(hullScreen(page).places).toContainText('Jita IV - Moon 4');
});
