import type { CorporationTransaction, JournalEntry } from '../types';
import type { Career } from './careers';
import { isk, type Context } from './context';
import { esiTime } from '../esiTime';
import type { Place } from './places';

/** A pilot's wallet, or one division of a corporation's. */
export interface Ledger {
  owner: { id: number; name: string };
  home: Place;
  habits: Pick<Career, 'journal' | 'goods' | 'turnover'>;
  /** Rows still to be drafted. */
  room: number;
  balance: number;
  journal: JournalEntry[];
  transactions: CorporationTransaction[];
}

export type Trade = Omit<CorporationTransaction, 'transaction_id' | 'date' | 'journal_ref_id'>;

/** ISK changing hands. It is written to the ledger of each side that has one. */
export interface Payment {
  time: number;
  refType: string;
  description: string;
  amount: number;
  from: Ledger | number;
  to: Ledger | number;
  reason?: string;
  trade?: Trade;
}

export const openLedger = (terms: Omit<Ledger, 'journal' | 'transactions'>): Ledger => ({
  ...terms,
  journal: [],
  transactions: [],
});

const partyId = (side: Ledger | number) => (typeof side === 'number' ? side : side.owner.id);

function write({ nextId }: Context, ledger: Ledger, id: number, payment: Payment, amount: number) {
  const entry: JournalEntry = {
    id,
    date: esiTime(payment.time),
    ref_type: payment.refType,
    description: payment.description,
    amount,
    balance: 0,
    first_party_id: partyId(payment.from),
    second_party_id: partyId(payment.to),
  };
  if (payment.reason) entry.reason = payment.reason;
  if (payment.trade) {
    entry.context_id = nextId('transaction');
    entry.context_id_type = 'market_transaction_id';
    ledger.transactions.push({
      transaction_id: entry.context_id,
      date: entry.date,
      journal_ref_id: id,
      ...payment.trade,
    });
  }
  ledger.journal.push(entry);
}

/** Ends on the ledger's balance, or as much higher as keeps the wallet from being overdrawn. */
function fillBalances(ledger: Ledger) {
  let change = 0;
  let lowest = 0;
  for (const { amount = 0 } of ledger.journal) lowest = Math.min(lowest, (change += amount));

  ledger.balance = isk(Math.max(ledger.balance - change, ledger.balance / 10 - lowest));
  for (const entry of ledger.journal) {
    ledger.balance = isk(ledger.balance + (entry.amount ?? 0));
    entry.balance = ledger.balance;
  }
}

/** Numbers the payments in order of time, and leaves each ledger newest first. */
export function settle(context: Context, ledgers: Ledger[], payments: Payment[]) {
  for (const payment of payments.sort((a, b) => a.time - b.time)) {
    const { from, to, amount } = payment;
    const id = context.nextId('journal');
    if (typeof from !== 'number') write(context, from, id, payment, -amount);
    if (typeof to !== 'number') write(context, to, id, payment, amount);
  }
  for (const ledger of ledgers) {
    fillBalances(ledger);
    ledger.journal.reverse();
    ledger.transactions.reverse();
  }
}
