import { varnHoldings } from '~/test/wealth/holdings';
import { corporationsScreen } from '../screens/CorporationsScreen';
import { expect, test } from '../support/fixtures';

test('a character without the role is not registered', async ({ page, muster }) => {
  const screen = corporationsScreen(page);
  await muster.launch({ world: varnHoldings().world, path: '/corporations' });
  muster.standIn.log.length = 0;

  await screen.openPicker();
  await screen.candidate('Cael Rook').click();
  await expect(screen.dialog).toContainText('Cael Rook does not have the Director role');
  await screen.answer('Close');

  await expect(screen.empty).toBeVisible();
  expect(
    muster.standIn.log.filter(({ path }) => /authorize|^\/corporations\/\d+\/./.test(path))
  ).toEqual([]);
});
