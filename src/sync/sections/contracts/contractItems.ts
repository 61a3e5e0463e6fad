import { z } from 'zod';
import { Held, Postponed } from '@/api/failures';
import { id } from '@/api/replyBody';
import { pathOf } from '@/api/route';
import { replaceRows } from '@/db/bulk';
import { mention } from '@/db/names/mentions';
import { releasePages } from '@/db/sync/heldPages';
import type { Db } from '@/db/tables';
import { ownerParams, type SyncOwner } from '../../job';
import { resourceOf } from '../../pull';
import { list } from '../../replyShapes';

const BLUEPRINT_COPY = -2;

const item = z
  .object({
    record_id: id,
    type_id: id,
    quantity: z.number(),
    is_included: z.boolean(),
    raw_quantity: z.number().optional(),
  })
  .transform((row) => ({
    recordId: row.record_id,
    typeId: row.type_id,
    quantity: row.quantity,
    isIncluded: row.is_included,
    isCopy: row.raw_quantity === BLUEPRINT_COPY,
  }));

/** Pulled only when the player opens a contract. */
export const contractItems = resourceOf({
  routes: {
    character: {
      path: '/characters/{character_id}/contracts/{contract_id}/items',
      scope: 'esi-contracts.read_character_contracts.v1',
      cacheSeconds: 3600,
    },
    corporation: {
      path: '/corporations/{corporation_id}/contracts/{contract_id}/items',
      scope: 'esi-contracts.read_corporation_contracts.v1',
      cacheSeconds: 3600,
    },
  },
  reply: { ...list(item, ({ recordId }) => recordId), whenNotFound: [] },
  async store(tx, items, { owner }, params) {
    const contract = { ownerId: owner.id, contractId: Number(params.contract_id) };
    await replaceRows(tx, 'contractItems', contract, items);
    await mention(tx, { types: items.map(({ typeId }) => typeId) });
  },
});

export async function forgetItems(tx: Db, owner: SyncOwner, contractId: number) {
  const route = contractItems.routes[owner.kind];
  if (!route) return;
  const path = pathOf(route, { ...ownerParams(owner), contract_id: contractId });
  await replaceRows(tx, 'contractItems', { ownerId: owner.id, contractId }, []);
  await releasePages(tx, { ownerId: owner.id, path });
}

/** How long the game wants us to wait before asking for items again. Null for a real failure. */
export function waitAfter(error: unknown, now: number): number | null {
  if (error instanceof Postponed) return error.until - now;
  return error instanceof Held ? error.hold.until - now : null;
}
