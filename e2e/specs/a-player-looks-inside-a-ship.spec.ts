import { aPilot, aWorld } from '~/dev/standIn/world/builders';
import {
  AMARR_ACADEMY,
  anAssembled,
  aStack,
  AUTOCANNON,
  CONTAINER,
  DAMAGE_CONTROL,
  JITA_NAME,
  PYERITE,
  RIFTER,
  somePrices,
  TRITANIUM,
  within,
} from '~/test/assets/goods';
import { assetsScreen } from '../screens/assets';
import { holderScreen } from '../screens/holder';
import { expect, test } from '../support/fixtures';

test('a player looks inside a ship', { tag: '@tablet' }, async ({ page, muster }) => {
  const rifter = anAssembled(RIFTER);
  const container = anAssembled(CONTAINER, within(rifter, 'Cargo'));
  const pilot = aPilot({
    assets: [
      rifter,
      container,
      anAssembled(AUTOCANNON, within(rifter, 'HiSlot0')),
      anAssembled(DAMAGE_CONTROL, within(rifter, 'LoSlot0')),
      aStack(TRITANIUM, 200, within(container)),
      aStack(PYERITE, 1, { location_id: AMARR_ACADEMY }),
    ],
    assetNames: { [rifter.item_id]: 'Old Faithful', [container.item_id]: 'Loot' },
  });
  await muster.launch({
    world: aWorld({ pilots: [pilot], prices: somePrices() }),
    path: '/stats/assets',
  });
  const assets = assetsScreen(page);
  const ship = holderScreen(page, 'Old Faithful');

  await assets.place(JITA_NAME).click();
  await assets.row('Old Faithful').click();
  await expect(ship.value).toHaveText('1,421,000 ISK');
  await expect(ship.parts).toHaveText(['High slot', 'Low slot', 'Cargo']);
  await ship.leave();
  await expect(ship.screen).toHaveCount(0);

  await assets.search.fill('damage');
  await assets.row('In Old Faithful (Rifter) · Low slot').click();
  await ship.row('Loot').click();
  await expect(holderScreen(page, 'Loot').row('Tritanium ×200')).toBeVisible();
});
