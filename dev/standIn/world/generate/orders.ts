import { DAY, HOUR } from '@/features/time';
import { esiTime } from '../esiTime';
import type { Closed, Corporation, OrderBase, Pilot } from '../types';
import { pickGood } from './careers';
import { systemWithId } from './catalogue';
import { isk, quantityWorth, roundFigure, times, type Context } from './context';
import { STATION, STRUCTURE } from './places';
import type { Member, Profile } from './profile';
import { nth } from './random';

const MARKETS = [STATION.jita, STATION.jita, STATION.amarr, STATION.dodixie, STRUCTURE.market];
const OUTCOMES = ['filled', 'expired', 'cancelled', 'filled', 'filled'] as const;
const INDUSTRY_DIVISION = 2;

function anOrder(context: Context, profile: Profile, age: number, duration: number): OrderBase {
  const { now, random, nextId, priceOf } = context;
  const typeId = pickGood(random, profile.career);
  const market = random.pick([profile.home, ...MARKETS]);
  const isBuy = random.chance(0.35);
  const price = roundFigure(random.around(priceOf(typeId) * (isBuy ? 0.9 : 1.08), 1.04), 4);
  const worth = random.around(profile.career.turnover / 100, 3);
  const total = roundFigure(quantityWorth(context, typeId, worth));
  const remaining = random.chance(0.2) ? total : random.int(1, total);
  return {
    order_id: nextId('order'),
    type_id: typeId,
    price,
    volume_total: total,
    volume_remain: remaining,
    issued: esiTime(now - age),
    duration,
    location_id: market.id,
    region_id: systemWithId(market.systemId).regionId,
    range: isBuy ? random.pick(['station', 'solarsystem', '1', '5']) : 'region',
    ...(isBuy && { is_buy_order: true, escrow: isk(price * remaining), min_volume: 1 }),
  };
}

function openOrder(context: Context, profile: Profile, isEndingSoon = false) {
  const { random } = context;
  return isEndingSoon
    ? anOrder(context, profile, 30 * DAY - random.between(4, 60) * HOUR, 30)
    : anOrder(context, profile, random.around(2 * DAY, 10), random.pick([30, 90, 90]));
}

function closedOrder(context: Context, profile: Profile, index: number): Closed<OrderBase> {
  const outcome = nth(OUTCOMES, index);
  const age = context.random.between(outcome === 'expired' ? 31 : 1, 85) * DAY;
  const order = anOrder(context, profile, age, 30);
  return {
    ...order,
    state: outcome === 'cancelled' ? 'cancelled' : 'expired',
    ...(outcome === 'filled' && { volume_remain: 0 }),
    ...(order.is_buy_order && { escrow: 0 }),
  };
}

export function generateOrders(
  context: Context,
  profile: Profile
): Pick<Pilot, 'orders' | 'orderHistory'> {
  const count = profile.amounts.orders ?? 0;
  const personal = { is_corporation: false };
  return {
    orders: times(count, (index) => ({
      ...openOrder(context, profile, index % 12 === 6),
      ...personal,
    })),
    orderHistory: times(count * 2, (index) => ({
      ...closedOrder(context, profile, index),
      ...personal,
    })),
  };
}

/** ESI lists an order placed for the corporation twice: as the issuer's and as the corporation's. */
export function addCorporationOrders(context: Context, issuer: Member, corporation: Corporation) {
  const { pilot, profile } = issuer;
  const corporate = { issued_by: pilot.id, wallet_division: INDUSTRY_DIVISION };
  for (let index = 0; index < 3; index++) {
    const open = openOrder(context, profile);
    pilot.orders.push({ ...open, is_corporation: true });
    corporation.orders.push({ ...open, ...corporate });

    const closed = closedOrder(context, profile, index);
    pilot.orderHistory.push({ ...closed, is_corporation: true });
    corporation.orderHistory.push({ ...closed, ...corporate });
  }
}
