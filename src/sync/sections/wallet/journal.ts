import { z } from 'zod';
import { id, maybe, time } from '@/api/replyBody';
import { storeJournal } from '@/db/wallet/store';
import { readableReason } from '@/features/wallet/journal';
import { ledger } from '../../replyShapes';
import { ledgerSection } from './ledgerSection';

const entry = z
  .object({
    id,
    date: time,
    ref_type: z.string(),
    description: z.string(),
    amount: maybe(z.number()),
    balance: maybe(z.number()),
    reason: maybe(z.string()),
    first_party_id: maybe(id),
    second_party_id: maybe(id),
  })
  .transform((row) => ({
    entryId: row.id,
    at: row.date,
    kind: row.ref_type,
    description: row.description,
    amount: row.amount,
    balance: row.balance,
    reason: readableReason(row.ref_type, row.reason),
    firstPartyId: row.first_party_id,
    secondPartyId: row.second_party_id,
  }));

export const journal = ledgerSection({
  id: 'journal',
  label: 'wallet.sections.journal',
  reply: ledger(entry, ({ entryId, kind, amount }) => `${entryId}/${kind}/${amount}`),
  store: storeJournal,
});
