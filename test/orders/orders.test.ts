import fc from 'fast-check';
import { countUsedSlots, listOrderDeadlines, listOrders, tallyOpenOrders } from '@/db/orders';
import { deleteOwner } from '@/db/owners';
import { latestPassed } from '@/features/deadlines';
import { SKILL } from '@/features/gameData/ids';
import { ORDER_SKILL_IDS, orderSlotsOf } from '@/features/orders/slots';
import { orderStateOf, orderTotalsOf } from '@/features/orders/state';
import { DAY, HOUR } from '@/features/time';
import { withFinishedLevels } from '@/features/training/heldSkills';
import { aCorporation, aPilot } from '~/dev/standIn/world/builders';
import { anOrder } from '~/dev/standIn/world/tradeBuilders';
import { launch, NOW } from '../support/launch';

const OPEN = { ownerIds: null, isHistory: false, side: null, search: '', asOf: NOW };

const listed = (app, filter) => listOrders(app.db, { ...OPEN, ...filter }, 50);
const totalsAt = async (app, now) =>
  orderTotalsOf(await tallyOpenOrders(app.db, null, NOW + DAY), now);

test('an order in two lists is the corporation’s, and never adds to its issuer’s value', async () => {
  const order = anOrder(NOW, { is_corporation: true });
  const corporation = aCorporation({ orders: [order] });
  const director = aPilot({ corporationId: corporation.id, roles: ['Director'], orders: [order] });
  const app = await launch({ pilots: [director], corporations: [corporation] });

  await app.linkDirector(director);
  expect(await listed(app)).toMatchObject([{ ownerId: corporation.id }]);
  expect(await listOrderDeadlines(app.db)).toMatchObject([
    { ownerId: corporation.id, endsAt: NOW + 30 * DAY },
  ]);
  expect(await totalsAt(app, NOW)).toMatchObject({ count: 1, onSale: 500 });
  expect(await countUsedSlots(app.db, NOW)).toEqual({ [director.id]: 1 });

  await deleteOwner(app.db, corporation.id);
  await app.syncAfter(HOUR);
  expect(app.requests(/characters.*orders$/).at(-1).status).toBe(304);
  expect(await listed(app)).toMatchObject([{ ownerId: director.id, isForCorporation: 1 }]);
  expect(await totalsAt(app, NOW)).toMatchObject({ count: 1, onSale: 0 });
});

test('an order expires by the clock, and leaves the totals and its slot', async () => {
  const ending = anOrder(NOW - 23 * HOUR, { duration: 1, volume_remain: 40 });
  const buying = anOrder(NOW, { is_buy_order: true, escrow: 120 });
  const pilot = aPilot({ orders: [ending, buying] });
  const app = await launch({ pilots: [pilot] });
  expect(await totalsAt(app, NOW)).toMatchObject({ count: 2, onSale: 200, inEscrow: 120 });

  const { asOf, ...later } = await totalsAt(app, NOW + HOUR);
  const history = await listed(app, { isHistory: true, asOf });

  expect(later).toEqual({ count: 1, onSale: 0, inEscrow: 120 });
  expect(history.map((order) => orderStateOf(order, NOW + HOUR))).toEqual(['expired']);
  expect(await countUsedSlots(app.db, asOf)).toEqual({ [pilot.id]: 1 });
});

test('history tells filled from expired and cancelled, and outranks a stale open list', async () => {
  const filled = anOrder(NOW - DAY);
  const orderHistory = [
    { ...filled, volume_remain: 0, state: 'expired' },
    { ...anOrder(NOW - 2 * DAY, { duration: 1 }), state: 'expired' },
    { ...anOrder(NOW - 3 * DAY), state: 'cancelled' },
    { ...anOrder(NOW), price: 'dear', state: 'cancelled' },
  ];
  const app = await launch({ pilots: [aPilot({ orders: [filled], orderHistory })] });
  const history = await listed(app, { isHistory: true, search: 'jita trit' });

  expect(history.map((order) => orderStateOf(order, NOW))).toEqual([
    'filled',
    'expired',
    'cancelled',
  ]);
  expect(await listed(app)).toEqual([]);
  expect(await countUsedSlots(app.db, NOW)).toEqual({});
});

test('slots follow active levels, with finished training applied', () => {
  const held = (skillId, activeLevel, trainedLevel = activeLevel) => ({
    skillId,
    activeLevel,
    trainedLevel,
    sp: 0,
  });
  const slotsWith = (skills, queue = []) => orderSlotsOf(withFinishedLevels(skills, queue, NOW));

  expect(slotsWith([])).toBe(5);
  expect(slotsWith(ORDER_SKILL_IDS.map((id) => held(id, 5)))).toBe(305);
  expect(slotsWith([held(SKILL.trade, 3, 5)])).toBe(17);
  expect(
    slotsWith([held(SKILL.retail, 1)], [{ skillId: SKILL.retail, level: 2, endsAt: NOW - HOUR }])
  ).toBe(21);
});

test('the latest deadline passed splits deadlines just as the time does', () => {
  const time = fc.integer({ min: 1, max: 50 });
  fc.assert(
    fc.property(fc.array(time), time, (deadlines, now) => {
      const asOf = latestPassed(deadlines, now);
      expect(deadlines.filter((each) => each > asOf)).toEqual(
        deadlines.filter((each) => each > now)
      );
    }),
    { seed: 1 }
  );
});
