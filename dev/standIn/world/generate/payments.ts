import { DAY, MINUTE } from '@/features/time';
import { pickGood } from './careers';
import { systemWithId } from './catalogue';
import { isk, quantityWorth, roundFigure, type Context } from './context';
import { ENTRY_KINDS, type EntryKind } from './journalKinds';
import type { Ledger, Payment } from './ledger';
import { NPC, OWN_CORPORATION, STRANGERS } from './parties';
import { STATION } from './places';

const SALES_TAX = 0.036;
const REASONS = ['Skill books', 'For the war chest', 'Hauling fees', 'Paying you back', 'Profits'];

const sometime = ({ now, random }: Context) => now - random.between(10 * MINUTE, 29.9 * DAY);

function trade(context: Context, ledger: Ledger, isBuy: boolean, worth: number): Payment[] {
  const { random, priceOf } = context;
  const time = sometime(context);
  const client = random.pick(STRANGERS);
  const typeId = pickGood(random, ledger.habits);
  const deal = {
    type_id: typeId,
    quantity: quantityWorth(context, typeId, worth),
    unit_price: roundFigure(random.around(priceOf(typeId) * (isBuy ? 0.96 : 1.06), 1.03), 4),
    is_buy: isBuy,
    client_id: client.id,
    location_id: random.pick([ledger.home, STATION.jita]).id,
  };
  const amount = isk(deal.quantity * deal.unit_price);
  const price: Payment = {
    time,
    refType: isBuy ? 'market_escrow' : 'market_transaction',
    description: isBuy
      ? 'Market escrow release'
      : `Market: ${client.name} bought stuff from ${ledger.owner.name}`,
    amount,
    from: isBuy ? ledger : client.id,
    to: isBuy ? client.id : ledger,
    trade: deal,
  };
  const tax: Payment = {
    time,
    refType: 'transaction_tax',
    description: 'Sales tax paid to the SCC',
    amount: isk(amount * SALES_TAX),
    from: ledger,
    to: NPC.commerce.id,
  };
  return isBuy ? [price] : [price, tax];
}

function routine(context: Context, ledger: Ledger, kind: EntryKind, worth: number): Payment {
  const { refType, size, describe, party = context.random.pick(STRANGERS) } = ENTRY_KINDS[kind];
  return {
    time: sometime(context),
    refType,
    description: describe(ledger.owner.name, party.name, systemWithId(ledger.home.systemId).name),
    amount: isk(Math.abs(size) * worth),
    from: size < 0 ? ledger : party.id,
    to: size < 0 ? party.id : ledger,
  };
}

/** Takes a row in both of the player's wallets, or does not happen. */
export function transfer(context: Context, from: Ledger, to: Ledger): Payment[] {
  if (from.room === 0 || to.room === 0) return [];
  from.room--;
  to.room--;
  const isWithdrawal = from.owner.id === OWN_CORPORATION.id;
  const means = Math.min(from.habits.turnover, to.habits.turnover);
  return [
    {
      time: sometime(context),
      refType: isWithdrawal ? 'corporation_account_withdrawal' : 'player_donation',
      description: `${from.owner.name} deposited cash into ${to.owner.name}'s account`,
      amount: roundFigure(context.random.around(means / 10, 2), 1),
      reason: context.random.pick(REASONS),
      from,
      to,
    },
  ];
}

/** Fills the rest of a ledger with what its owner does for a living. */
export function dailyBusiness(context: Context, ledger: Ledger): Payment[] {
  const { random } = context;
  const { habits, room } = ledger;
  const payments: Payment[] = [];
  while (payments.length < room) {
    const kind = random.pick(habits.journal);
    const worth = random.around(habits.turnover / Math.max(room, 30), 3);
    if (kind === 'sale' || kind === 'purchase') {
      payments.push(...trade(context, ledger, kind === 'purchase', worth));
    } else {
      payments.push(routine(context, ledger, kind, worth));
    }
  }
  return payments.slice(0, room);
}
