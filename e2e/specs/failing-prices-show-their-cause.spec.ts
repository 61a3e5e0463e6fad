import { HOUR } from '@/features/time';
import { aPilot } from '~/dev/standIn/world/builders';
import { expect, test } from '../support/fixtures';

test('failing prices show their cause, though they are nobody’s', async ({ muster, page }) => {
  const notice = page.getByTestId('sync-failure');
  await muster.launch({ pilots: [aPilot()] });

  const mend = muster.standIn.faults.add({ match: { path: /prices$/ }, effect: { notJson: true } });
  await muster.advance(2 * HOUR);
  await expect(notice).toContainText(/Market prices did not sync.*could not read/);

  await muster.settled();
  mend();
  await muster.advance(HOUR);
  await expect(notice).toBeHidden();
});
