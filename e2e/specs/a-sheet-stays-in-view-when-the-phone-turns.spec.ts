import { VIEWPORTS } from '~/dev/node/viewports';
import { aPilot } from '~/dev/standIn/world/builders';
import { sheetsOn } from '../screens/overlays';
import { rosterScreen } from '../screens/RosterScreen';
import { expect, test } from '../support/fixtures';

test('a sheet stays in view when the phone turns', async ({ page, muster }) => {
  const sheet = sheetsOn(page);
  await muster.launch({ pilots: [aPilot(), aPilot()] });

  // Several times, since the order in which a sheet learns its new sizes varies.
  for (let turn = 0; turn < 8; turn++) {
    await page.setViewportSize(VIEWPORTS.phone);
    await rosterScreen(page).button('Sort the roster').click();
    await expect(sheet.getByRole('radio').last()).toBeInViewport();

    await page.setViewportSize(VIEWPORTS.landscape);
    await expect(sheet.getByRole('heading')).toBeInViewport();

    await sheet.getByRole('button', { name: 'Close' }).click();
    await expect(sheet).toHaveCount(0);
  }
});
