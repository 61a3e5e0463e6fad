import { varnHoldings } from '~/test/wealth/holdings';
import { statsScreen } from '../screens/StatsScreen';
import { expect, test } from '../support/fixtures';

test('Global Stats keeps its figures offline', { tag: '@tablet' }, async ({ page, muster }) => {
  const stats = statsScreen(page);
  await muster.launch({ world: varnHoldings().world });

  await muster.setOnline(false);
  await muster.goto('/stats');
  await expect(stats.wealth).toContainText('1.5M ISK');
  await expect(stats.tile('Assets')).toContainText('50.0K');
  await expect(stats.subtitle).toContainText('Last updated');
  await expect(stats.offlineBanner).toBeVisible();
  await expect(stats.refresh).toBeDisabled();

  await muster.setOnline(true);
  await expect(stats.offlineBanner).toBeHidden();
  await expect(stats.refresh).toBeEnabled();
});
