import { range } from 'es-toolkit';
import { aPilot } from '~/dev/standIn/world/builders';
import { sheetsOn } from '../screens/overlays';
import { expect, test } from '../support/fixtures';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test('a sheet leaves with its screen, however soon that is left', async ({ page, muster }) => {
  await muster.launch({ pilots: [aPilot(), aPilot()] });
  const chip = page.getByTestId('orders-screen').getByTestId('owner-chip');

  for (const frames of range(6)) {
    await page.evaluate(() => window.muster.navigate('/stats/orders'));
    await chip.evaluate(async (element: HTMLElement, framesLeft) => {
      element.click();
      while (framesLeft-- > 0) await new Promise(requestAnimationFrame);
      history.back();
    }, frames);

    await expect(chip).toHaveCount(0);
    await expect(sheetsOn(page), `left after ${frames} frames`).toHaveCount(0);
  }
});
