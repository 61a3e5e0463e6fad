import { DAY } from '@/features/time';
import { JITA_4_4, STARTER_CORPORATION, THE_FORGE } from './builders';
import { esiTime } from './esiTime';
import type {
  Contract,
  ContractItem,
  CorporationOrder,
  JournalEntry,
  Order,
  Transaction,
} from './types';

const TRITANIUM = 34;

let lastId = 5_000_000;

export function aJournalEntry(at: number, overrides: Partial<JournalEntry> = {}): JournalEntry {
  return {
    id: ++lastId,
    date: esiTime(at),
    ref_type: 'bounty_prizes',
    description: 'Paid for killing pirates',
    amount: 1000,
    balance: 1000,
    ...overrides,
  };
}

export function aTransaction(at: number, overrides: Partial<Transaction> = {}): Transaction {
  return {
    transaction_id: ++lastId,
    date: esiTime(at),
    type_id: TRITANIUM,
    quantity: 10,
    unit_price: 5,
    is_buy: false,
    is_personal: true,
    client_id: STARTER_CORPORATION.id,
    location_id: JITA_4_4,
    journal_ref_id: ++lastId,
    ...overrides,
  };
}

/** Fits a character's list and a corporation's. */
export function anOrder(
  issuedAt: number,
  overrides: Partial<Order & CorporationOrder> = {}
): Order & CorporationOrder {
  return {
    order_id: ++lastId,
    type_id: TRITANIUM,
    price: 5,
    volume_total: 100,
    volume_remain: 100,
    issued: esiTime(issuedAt),
    duration: 30,
    location_id: JITA_4_4,
    region_id: THE_FORGE,
    range: 'region',
    is_corporation: false,
    issued_by: 0,
    wallet_division: 1,
    ...overrides,
  };
}

export function aContract(
  issuedAt: number,
  overrides: Partial<Contract> & Pick<Contract, 'issuer_id'>
): Contract {
  return {
    contract_id: ++lastId,
    type: 'item_exchange',
    status: 'outstanding',
    availability: 'public',
    issuer_corporation_id: STARTER_CORPORATION.id,
    assignee_id: 0,
    acceptor_id: 0,
    for_corporation: false,
    date_issued: esiTime(issuedAt),
    date_expired: esiTime(issuedAt + 14 * DAY),
    start_location_id: JITA_4_4,
    ...overrides,
  };
}

export function aContractItem(overrides: Partial<ContractItem> = {}): ContractItem {
  return {
    record_id: ++lastId,
    type_id: TRITANIUM,
    quantity: 1,
    is_included: true,
    is_singleton: false,
    ...overrides,
  };
}
