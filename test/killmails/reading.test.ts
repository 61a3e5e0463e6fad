import { range } from 'es-toolkit';
import { mentionKillmail, readKillmail } from '@/db/killmails/detail';
import { listKillmails, totalKillmails } from '@/db/killmails/list';
import { updatePrices } from '@/db/prices';
import { describeCombatant } from '@/features/killmails/wording';
import { MINUTE } from '@/features/time';
import { removeCharacter } from '@/sync/signIn/removeCharacter';
import { aPilot, STARTER_CORPORATION } from '~/dev/standIn/world/builders';
import { aKillmail, anAttacker, RIFTER, STRANGER } from '~/dev/standIn/world/killmailBuilders';
import { launch } from '../support/launch';

const TRITANIUM = 34;
const RIFTER_BLUEPRINT = 691;
const CONTAINER = 3467;
const ASTRAHUS = 35832;
const SENTRY_GUN = 3740;

const list = (app, ownerIds = null, side = 'all') => listKillmails(app.db, { ownerIds, side }, 60);

test('a killmail with own characters on both sides counts once, and leaves with the last', async () => {
  const [hunter, prey] = [aPilot({ killboardIds: [1] }), aPilot({ recentKillmailIds: [1] })];
  const killmail = aKillmail(1, {
    value: 500,
    victim: { character_id: prey.id },
    attackers: [anAttacker({ character_id: hunter.id, final_blow: true })],
  });
  const app = await launch({ pilots: [hunter, prey], killmails: [killmail] });
  await app.advance(MINUTE);

  expect(await list(app)).toMatchObject([{ isLoss: 1, characterIds: [hunter.id, prey.id] }]);
  expect(await list(app, null, 'kills')).toEqual([]);
  expect(await list(app, [hunter.id], 'kills')).toMatchObject([{ isLoss: 0 }]);
  expect(await list(app, [prey.id], 'losses')).toHaveLength(1);
  expect(await totalKillmails(app.db, null)).toMatchObject({
    kills: { value: 0 },
    losses: { value: 500 },
  });
  expect(await totalKillmails(app.db, [hunter.id])).toMatchObject({
    kills: { value: 500 },
    losses: { value: 0 },
  });

  await removeCharacter(app.core, prey.id);
  expect(await list(app)).toMatchObject([{ isLoss: 0, victimName: prey.name }]);

  await removeCharacter(app.core, hunter.id);
  const tables = [
    'killmails',
    'killmailDetails',
    'killmailGoods',
    'killmailLinks',
    'killboardCursors',
  ];
  expect((await Promise.all(tables.map(app.rows))).flat()).toEqual([]);
});

test('a value is estimated from prices, copies at nothing, until the killboard gives one', async () => {
  const items = [
    { item_type_id: RIFTER_BLUEPRINT, flag: 5, singleton: 2, quantity_dropped: 1 },
    {
      item_type_id: CONTAINER,
      flag: 5,
      singleton: 0,
      quantity_destroyed: 1,
      items: [
        {
          item_type_id: TRITANIUM,
          flag: 0,
          singleton: 0,
          quantity_dropped: 3,
          quantity_destroyed: 7,
        },
      ],
    },
  ];
  const app = await launch({
    pilots: [aPilot({ recentKillmailIds: [1], killboardIds: [1] })],
    names: [STRANGER],
    killmails: [aKillmail(1, { victim: { items }, value: 777.5 })],
  });
  expect(await list(app)).toMatchObject([{ value: null, isEstimate: 1 }]);

  await updatePrices(app.db, [
    { typeId: RIFTER, price: 1000 },
    { typeId: TRITANIUM, price: 5 },
    { typeId: RIFTER_BLUEPRINT, price: 2_000_000 },
  ]);
  expect(await list(app)).toMatchObject([{ value: 1050, isEstimate: 1 }]);

  await app.advance(MINUTE);
  expect(await list(app)).toMatchObject([{ value: 777.5, isEstimate: 0 }]);
});

test('without a character, the final blow goes by its ship and a structure by its corporation', async () => {
  const killmail = aKillmail(1, {
    victim: { character_id: undefined, ship_type_id: ASTRAHUS },
    attackers: [anAttacker({ ship_type_id: SENTRY_GUN, final_blow: true })],
  });
  const app = await launch({ pilots: [aPilot({ recentKillmailIds: [1] })], killmails: [killmail] });

  const { attackers, victim, victimName } = await readKillmail(app.db, 1);
  expect(attackers).toMatchObject([{ isFinalBlow: 1 }]);
  expect(describeCombatant(attackers[0]).name).toBe('Caldari Sentry Gun I');
  expect(victimName).toBe(STARTER_CORPORATION.name);
  expect(describeCombatant(victim)).toEqual({
    name: 'Astrahus',
    allegiance: STARTER_CORPORATION.name,
    arms: '',
  });
  expect(describeCombatant({ ...victim, shipName: null }).name).toBe(STARTER_CORPORATION.name);
});

test('a big fight shows its leaders, the final blow and own pilots, named once it is opened', async () => {
  const pilot = aPilot({ recentKillmailIds: [1] });
  const fleet = range(30).map((n) => ({
    id: 96_000_000 + n,
    name: `Wing ${n}`,
    category: 'character',
  }));
  const attackers = [pilot, ...fleet].map(({ id }, n) =>
    anAttacker({ character_id: id, damage_done: n, final_blow: n === 5 })
  );
  const app = await launch({
    pilots: [pilot],
    names: [STRANGER, ...fleet],
    killmails: [aKillmail(1, { attackers })],
  });
  expect(app.requests(/names$/).flatMap(({ ids }) => ids)).not.toContain(fleet[29].id);

  await mentionKillmail(app.db, 1);
  await app.settled();
  expect((await readKillmail(app.db, 1)).attackers.map((one) => one.characterName)).toEqual([
    ...range(29, 21, -1).map((n) => `Wing ${n}`),
    'Wing 4',
    pilot.name,
  ]);
  expect((await readKillmail(app.db, 1, true)).attackers).toHaveLength(31);
  expect(await readKillmail(app.db, 2)).toBeNull();
});
