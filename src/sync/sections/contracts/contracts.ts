import { difference } from 'es-toolkit';
import { z } from 'zod';
import { id, maybe, time } from '@/api/replyBody';
import { replaceRows } from '@/db/bulk';
import { listContractIds } from '@/db/contracts';
import { mention } from '@/db/names/mentions';
import { deadlineOf, type Contract } from '@/features/contracts/contract';
import { listingOf } from '@/features/contracts/listing';
import { list } from '../../replyShapes';
import { sectionOf } from '../../section';
import { forgetItems } from './contractItems';

// The game writes "nobody" and "nowhere" as 0.
const idOrNone = maybe(id).transform((value) => value || null);
const figure = z.number().default(0);

const contract = z
  .object({
    contract_id: id,
    type: z.string(),
    status: z.string(),
    title: maybe(z.string().trim()),
    issuer_id: id,
    issuer_corporation_id: id,
    for_corporation: z.boolean(),
    assignee_id: idOrNone,
    acceptor_id: idOrNone,
    start_location_id: idOrNone,
    end_location_id: idOrNone,
    price: figure,
    reward: figure,
    collateral: figure,
    buyout: figure,
    volume: figure,
    days_to_complete: figure,
    date_issued: time,
    date_expired: time,
    date_accepted: maybe(time),
    date_completed: maybe(time),
  })
  .transform((row): Contract => ({
    contractId: row.contract_id,
    kind: row.type,
    status: row.status,
    title: row.title || null,
    issuerId: row.issuer_id,
    forCorporationId: row.for_corporation ? row.issuer_corporation_id : null,
    assigneeId: row.assignee_id,
    acceptorId: row.acceptor_id,
    startId: row.start_location_id,
    endId: row.end_location_id,
    price: row.price,
    reward: row.reward,
    collateral: row.collateral,
    buyout: row.buyout,
    volume: row.volume,
    daysToComplete: row.days_to_complete,
    issuedAt: row.date_issued,
    expiresAt: row.date_expired,
    acceptedAt: row.date_accepted,
    completedAt: row.date_completed,
  }));

export const contracts = sectionOf({
  id: 'contracts',
  label: 'contracts.title',
  tier: 'deadlines',
  routes: {
    character: {
      path: '/characters/{character_id}/contracts',
      scope: 'esi-contracts.read_character_contracts.v1',
      cacheSeconds: 300,
    },
    corporation: {
      path: '/corporations/{corporation_id}/contracts',
      scope: 'esi-contracts.read_corporation_contracts.v1',
      cacheSeconds: 300,
    },
  },
  reply: list(contract, ({ contractId }) => contractId),
  async store(tx, listed, { owner, characterId }) {
    const listedIds = listed.map(({ contractId }) => contractId);
    const goneIds = difference(await listContractIds(tx, owner.id), listedIds);
    for (const contractId of goneIds) await forgetItems(tx, owner, contractId);

    const rows = listed.map((each) => ({
      ...each,
      ...listingOf(each, owner),
      dueAt: deadlineOf(each),
    }));
    await replaceRows(tx, 'contracts', { ownerId: owner.id }, rows);

    const places = listed.flatMap(({ startId, endId }) => [startId, endId]);
    const parties = listed.flatMap((each) => [
      each.issuerId,
      each.forCorporationId,
      each.assigneeId,
      each.acceptorId,
    ]);
    await mention(tx, { places, parties }, characterId);
  },
});
