import { aPilot, aWorld } from '~/dev/standIn/world/builders';
import { aKillmail, anAttacker, RIFTER, STRANGER } from '~/dev/standIn/world/killmailBuilders';
import { killmailScreen } from '../screens/KillmailScreen';
import { killmailsScreen } from '../screens/KillmailsScreen';
import { expect, test } from '../support/fixtures';

const HUNTER = { id: 95_000_002, name: 'Mara Quill', category: 'character' } as const;

test('recent killmails and the killboard’s make one list @tablet', async ({ page, muster }) => {
  const pilot = aPilot({ killboardIds: [1, 2, 3], recentKillmailIds: [3, 4] });
  const attackers = [
    anAttacker({ ship_type_id: RIFTER, damage_done: 10, final_blow: true }),
    anAttacker({ character_id: HUNTER.id, damage_done: 90 }),
  ];
  const items = [
    { item_type_id: 185, flag: 27, singleton: 0, quantity_destroyed: 80 },
    { item_type_id: 2889, flag: 27, singleton: 0, quantity_dropped: 1 },
  ];
  const victims = {
    Merlin: { ship_type_id: 603 },
    Tristan: { ship_type_id: 593 },
    Rifter: { character_id: pilot.id, items },
    Punisher: { ship_type_id: 597 },
  };
  const world = aWorld({
    pilots: [pilot],
    names: [STRANGER, HUNTER],
    prices: [{ type_id: 597, average_price: 500_000 }],
    killmails: Object.values(victims).map((victim, n) => aKillmail(n + 1, { victim, attackers })),
  });
  const [list, detail] = [killmailsScreen(page), killmailScreen(page)];

  await muster.launch({ world, path: '/killmails' });
  await muster.settled();
  await expect(list.rows).toHaveCount(4);
  await expect(list.destroyed).toHaveText('≈2.5M');
  await expect(list.lost).toHaveText('1.0M');

  for (const ship of Object.keys(victims)) {
    await list.open(ship);
    await expect(detail.ship).toHaveText(ship);
    await expect(detail.attackers).toHaveText([/Mara Quill.*Top damage/, /Rifter.*Final blow/]);
    await detail.leave();
  }

  await list.show('Losses');
  await expect(list.rows).toHaveText([/Rifter.*Jita.*1\.0M.*Loss · 1 Nov/]);
  await list.open('Rifter');
  await expect(detail.value).toHaveText('1,000,000 ISK');
  await expect(detail.items).toHaveText([/200mm AutoCannon II.*Dropped/, /EMP S×80.*Destroyed/]);
  expect(await detail.copyFit()).toBe(
    `[Rifter, Lost by ${pilot.name}]\n200mm AutoCannon II, EMP S`
  );
});
