import type { JournalEntry } from '@/features/wallet/journal';
import type { Flag } from './columns';

export interface WalletTables {
  /** Only the divisions that a corporation has renamed. */
  walletDivisions: { ownerId: number; division: number; name: string };
  /** Written only by `storeJournal`. `change` is the amount, or 0 where the game gave none. */
  journalEntries: JournalEntry & { change: number; mayBeTransfer: Flag };
  /** The journal, summed by game day. The parties are 0 unless it may be a transfer. */
  journalDays: {
    dayStart: number;
    kind: string;
    ownerId: number;
    division: number;
    direction: -1 | 0 | 1;
    firstPartyId: number;
    secondPartyId: number;
    mayBeTransfer: Flag;
    change: number;
    entryCount: number;
  };
  marketTransactions: {
    ownerId: number;
    at: number;
    transactionId: number;
    division: number;
    typeId: number;
    quantity: number;
    unitPrice: number;
    isBuy: Flag;
    /** A character made it with the corporation's ISK, so the corporation lists it too. */
    isForCorporation: Flag;
    clientId: number;
    placeId: number;
  };
}
