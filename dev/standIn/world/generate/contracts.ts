import { round, sumBy } from 'es-toolkit';
import { CATEGORY } from '@/features/gameData/ids';
import { DAY, HOUR } from '@/features/time';
import { esiTime } from '../esiTime';
import type { Contract, ContractItem, Corporation, Owner } from '../types';
import { typeNamed, typeWithId } from './catalogue';
import { roundFigure, type Context } from './context';
import { CORPORATION_DEALS, DEAL_BETWEEN_OWN_PILOTS, DEALS, type Deal } from './deals';
import { STRANGERS } from './parties';
import { HUBS, type Place } from './places';
import type { Member } from './profile';
import { nth } from './random';

interface Parties {
  issuer: { id: number; corporationId: number };
  otherId: number;
  isPrivate?: boolean;
  isForCorporation?: boolean;
}

const TERM = 14 * DAY;
const BLUEPRINT_COPY = -2;
const PRICE_OF_A_COPY = 6e6;
const NEVER_ACCEPTED = ['outstanding', 'cancelled', 'rejected', 'deleted'];

function itemsOf({ nextId }: Context, { offered = {}, wanted = {} }: Deal): ContractItem[] {
  return Object.entries({ ...offered, ...wanted }).map(([name, quantity]) => ({
    record_id: nextId('contractItem'),
    type_id: typeNamed(name).id,
    quantity,
    is_included: name in offered,
    is_singleton: false,
    ...(typeNamed(name).categoryId === CATEGORY.blueprint && { raw_quantity: BLUEPRINT_COPY }),
  }));
}

function datesOf({ now, random }: Context, { terms: { status }, expiresIn }: Deal) {
  const isOpen = status === 'outstanding' || status === 'in_progress';
  const usualAge = (isOpen ? random.between(0.5, 2) : random.between(4, 28)) * DAY;
  const issued = now - (expiresIn === undefined ? usualAge : TERM - expiresIn);
  const accepted = issued + random.between(1, 10) * HOUR;
  const isAccepted = !NEVER_ACCEPTED.includes(status);
  return {
    date_issued: esiTime(issued),
    date_expired: esiTime(issued + TERM),
    ...(isAccepted && { date_accepted: esiTime(accepted) }),
    ...(isAccepted && !isOpen && { date_completed: esiTime(accepted + HOUR) }),
  };
}

function haulage({ random }: Context, from: Place) {
  return {
    end_location_id: random.pick(HUBS.filter((hub) => hub !== from)).id,
    days_to_complete: 3,
    price: 0,
    volume: random.int(8, 320) * 1000,
  };
}

function sale({ priceOf }: Context, { terms }: Deal, items: ContractItem[]) {
  const worth = sumBy(items, (item) => {
    const each = item.raw_quantity === BLUEPRINT_COPY ? PRICE_OF_A_COPY : priceOf(item.type_id);
    return each * item.quantity * (item.is_included ? 1 : -1);
  });
  const volume = sumBy(items, (item) => (typeWithId(item.type_id).volume ?? 0) * item.quantity);
  return {
    end_location_id: 0,
    days_to_complete: 0,
    price: roundFigure(Math.max(worth, 0)),
    reward: roundFigure(Math.max(-worth, 0)),
    volume: round(volume, 2),
    ...(terms.type === 'auction' && { buyout: roundFigure(worth * 1.3) }),
  };
}

/** Draws a contract up and lists it, as ESI does, for every one of the player's parties. */
function file(context: Context, deal: Deal, place: Place, parties: Parties, owners: Owner[]) {
  const items = itemsOf(context, deal);
  const dates = datesOf(context, deal);
  const contract: Contract = {
    contract_id: context.nextId('contract'),
    availability: parties.isPrivate ? 'personal' : 'public',
    issuer_id: parties.issuer.id,
    issuer_corporation_id: parties.issuer.corporationId,
    assignee_id: parties.isPrivate ? parties.otherId : 0,
    acceptor_id: dates.date_accepted ? parties.otherId : 0,
    for_corporation: parties.isForCorporation ?? false,
    start_location_id: place.id,
    ...dates,
    ...(deal.terms.type === 'courier' ? haulage(context, place) : sale(context, deal, items)),
    ...deal.terms,
  };
  for (const owner of owners) {
    owner.contracts.push(contract);
    owner.contractItems[contract.contract_id] = items;
  }
}

export function addContracts(context: Context, members: Member[], corporation: Corporation) {
  const { random } = context;
  let dealsDone = 0;
  for (const { pilot, profile } of members) {
    for (let count = profile.amounts.contracts ?? 0; count > 0; count--) {
      const deal = nth(DEALS, dealsDone++);
      const stranger = random.pick(STRANGERS);
      const parties = deal.isIncoming
        ? { issuer: stranger, otherId: pilot.id, isPrivate: true }
        : { issuer: pilot, otherId: stranger.id };
      file(context, deal, profile.home, parties, [pilot]);
    }
  }

  const [main, shopper] = members;
  if (!main) return;
  for (const deal of CORPORATION_DEALS) {
    const otherId = random.pick(STRANGERS).id;
    const parties = { issuer: main.pilot, otherId, isForCorporation: true };
    file(context, deal, main.profile.home, parties, [main.pilot, corporation]);
  }
  if (!shopper) return;
  const parties = { issuer: shopper.pilot, otherId: main.pilot.id, isPrivate: true };
  file(context, DEAL_BETWEEN_OWN_PILOTS, shopper.profile.home, parties, [
    shopper.pilot,
    main.pilot,
  ]);
}
