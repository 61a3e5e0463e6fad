import { range } from 'es-toolkit';
import { aPilot, aWorld } from '~/dev/standIn/world/builders';
import { aKillmail, STRANGER } from '~/dev/standIn/world/killmailBuilders';
import { killmailsScreen } from '../screens/KillmailsScreen';
import { expect, test } from '../support/fixtures';

test('scrolling killmails reaches further back', async ({ page, muster }) => {
  const killboardIds = range(1, 411);
  const killmails = killboardIds.map((id) => aKillmail(id));
  const world = aWorld({ pilots: [aPilot({ killboardIds })], names: [STRANGER], killmails });
  const list = killmailsScreen(page);

  await muster.launch({ world, path: '/killmails' });
  await expect(() => expect(list.destroyed).toHaveText('400.0M')).toPass();

  await expect(async () => {
    await list.scrollDown();
    expect(await list.destroyed.textContent()).toBe('410.0M');
  }).toPass();
});
