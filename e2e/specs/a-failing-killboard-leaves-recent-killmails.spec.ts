import { MINUTE } from '@/features/time';
import { aPilot, aWorld } from '~/dev/standIn/world/builders';
import { aKillmail, STRANGER } from '~/dev/standIn/world/killmailBuilders';
import { killmailScreen } from '../screens/KillmailScreen';
import { killmailsScreen } from '../screens/KillmailsScreen';
import { expect, test } from '../support/fixtures';

test('a failing killboard leaves recent killmails, with a quiet note', async ({ page, muster }) => {
  const pilot = aPilot({ killboardIds: [1, 2], recentKillmailIds: [2] });
  const killmails = [aKillmail(1, { victim: { ship_type_id: 603 } }), aKillmail(2)];
  const list = killmailsScreen(page);

  await muster.launch({
    world: aWorld({ pilots: [pilot], names: [STRANGER], killmails }),
    signedIn: false,
  });
  const mend = muster.standIn.faults.add({ effect: { killboard: 'errorBody' } });
  await muster.signIn([pilot]);
  await muster.settled();
  await muster.goto(`/character/${pilot.id}/killmails`);

  await expect(list.killboardNote).toContainText('zKillboard is not answering');
  await expect(list.rows).toHaveText([/Rifter.*Vex Halloran/]);
  await expect(page.getByTestId('sync-failure')).toHaveCount(0);

  await muster.settled();
  mend();
  await muster.advance(3 * MINUTE);
  await muster.foreground();
  await muster.settled();
  await expect(list.rows).toHaveCount(2);
  await expect(list.killboardNote).toHaveCount(0);
  await list.open('Merlin');
  await expect(killmailScreen(page).ship).toHaveText('Merlin');
});
