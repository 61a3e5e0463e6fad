import { aPilot, aWorld } from '~/dev/standIn/world/builders';
import {
  AMARR_ACADEMY,
  AMARR_NAME,
  aStack,
  JITA_NAME,
  PYERITE,
  RIFTER,
  somePrices,
  TRITANIUM,
} from '~/test/assets/goods';
import { assetsScreen } from '../screens/assets';
import { expect, test } from '../support/fixtures';

test('a search finds an item in two stations', { tag: '@tablet' }, async ({ page, muster }) => {
  const inAmarr = { location_id: AMARR_ACADEMY };
  const pilots = [
    aPilot({ name: 'Ada Rook', assets: [aStack(TRITANIUM, 3000), aStack(RIFTER, 1)] }),
    aPilot({
      name: 'Bo Lanner',
      assets: [aStack(TRITANIUM, 1000, inAmarr), aStack(PYERITE, 5, inAmarr)],
    }),
  ];
  await muster.launch({ world: aWorld({ pilots, prices: somePrices() }), path: '/stats/assets' });
  const assets = assetsScreen(page);
  await expect(assets.total('items')).toHaveText('4');
  await expect(assets.rows).toHaveCount(0);

  await assets.search.pressSequentially('tritan');

  await expect
    .poll(assets.lines)
    .toEqual([
      expect.stringContaining(JITA_NAME),
      expect.stringMatching(/Tritanium ×3,000 .*Ada Rook/),
      expect.stringContaining(AMARR_NAME),
      expect.stringMatching(/Tritanium ×1,000 .*Bo Lanner/),
    ]);
  await expect(assets.total('quantity')).toHaveText('4,000');
  await expect(assets.total('value')).toHaveText('20.0K ISK');

  await page.keyboard.type('%');
  await expect(assets.screen.getByText('Nothing matches')).toBeVisible();
  await expect(assets.search).toBeFocused();
});
