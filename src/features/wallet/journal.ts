export interface JournalEntry {
  ownerId: number;
  division: number;
  /** Both sides of a payment share it. */
  entryId: number;
  at: number;
  /** The game's `ref_type`. */
  kind: string;
  amount: number | null;
  balance: number | null;
  description: string;
  reason: string | null;
  firstPartyId: number | null;
  secondPartyId: number | null;
}

export type Flow = 'income' | 'spending' | 'transfers';

const FIRST_PLAYER_ID = 90_000_000;
const CORPORATION_TRANSFER = 'corporation_account_withdrawal';
const KINDS_WITH_TYPED_REASON = ['player_donation', CORPORATION_TRANSFER];

// This ISK goes by way of escrow, whoever the entry names. Its other half names no second wallet
// and counts as income or spending, so this half must count too.
const THROUGH_ESCROW = /^market_|escrow|^contract_(reward|collateral|auction|deposit)/;

/** Whether the entry is a transfer between the player's own wallets, if both parties are owners. */
export function mayBeTransfer({ kind, firstPartyId, secondPartyId }: JournalEntry): boolean {
  if (Math.min(firstPartyId ?? 0, secondPartyId ?? 0) < FIRST_PLAYER_ID) return false;
  // A market purchase names the buyer on both sides, as a move between divisions does.
  if (firstPartyId === secondPartyId) return kind === CORPORATION_TRANSFER;
  return !THROUGH_ESCROW.test(kind);
}

/** The game fills some reasons with ids, such as those of the pirates behind a bounty. */
export function readableReason(kind: string, reason: string | null): string | null {
  const text = reason?.trim();
  if (!text) return null;
  return /^[\d\s:,.]+$/.test(text) && !KINDS_WITH_TYPED_REASON.includes(kind) ? null : text;
}
