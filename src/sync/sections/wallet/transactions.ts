import { z } from 'zod';
import { id, time } from '@/api/replyBody';
import { storeTransactions } from '@/db/wallet/store';
import { hasTransaction } from '@/db/wallet/transactions';
import { ledgerByFromId } from '../../replyShapes';
import { divisionIn, ledgerSection } from './ledgerSection';

const transaction = z
  .object({
    transaction_id: id,
    date: time,
    type_id: id,
    quantity: z.number(),
    unit_price: z.number(),
    is_buy: z.boolean(),
    is_personal: z.boolean().optional(),
    client_id: id,
    location_id: id,
  })
  .transform((row) => ({
    transactionId: row.transaction_id,
    at: row.date,
    typeId: row.type_id,
    quantity: row.quantity,
    unitPrice: row.unit_price,
    isBuy: row.is_buy,
    isForCorporation: row.is_personal === false,
    clientId: row.client_id,
    placeId: row.location_id,
  }));

export const transactions = ledgerSection({
  id: 'transactions',
  label: 'wallet.sections.transactions',
  reply: ledgerByFromId(
    transaction,
    ({ transactionId }) => transactionId,
    (transactionId, { db, owner }, params) =>
      hasTransaction(db, { ownerId: owner.id, division: divisionIn(params), transactionId })
  ),
  store: storeTransactions,
});
