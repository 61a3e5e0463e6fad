import { z } from 'zod';
import { id, time } from '@/api/replyBody';
import { replaceRows } from '@/db/bulk';
import { mention } from '@/db/names/mentions';
import { DAY } from '@/features/time';
import { resourceOf } from '../../pull';
import { list } from '../../replyShapes';
import { sectionOf } from '../../section';

const order = z
  .object({
    order_id: id,
    type_id: id,
    is_buy_order: z.boolean().default(false),
    is_corporation: z.boolean().default(false),
    price: z.number(),
    volume_remain: z.number(),
    volume_total: z.number(),
    escrow: z.number().default(0),
    location_id: id,
    issued: time,
    duration: z.number(),
    state: z.string().optional(),
  })
  .transform((row) => ({
    orderId: row.order_id,
    typeId: row.type_id,
    isBuy: row.is_buy_order,
    isForCorporation: row.is_corporation,
    price: row.price,
    volumeRemain: row.volume_remain,
    volumeTotal: row.volume_total,
    escrow: row.escrow,
    placeId: row.location_id,
    issuedAt: row.issued,
    endsAt: row.issued + row.duration * DAY,
    isCancelled: row.state === 'cancelled',
  }));

interface OrderList {
  path: string;
  cacheSeconds: number;
  isClosed: 0 | 1;
}

const orderList = ({ path, cacheSeconds, isClosed }: OrderList) =>
  resourceOf({
    routes: {
      character: {
        path: `/characters/{character_id}${path}`,
        scope: 'esi-markets.read_character_orders.v1',
        cacheSeconds,
      },
      corporation: {
        path: `/corporations/{corporation_id}${path}`,
        scope: 'esi-markets.read_corporation_orders.v1',
        cacheSeconds,
      },
    },
    reply: list(order, ({ orderId }) => orderId),
    async store(tx, orders, { owner, characterId }) {
      const listed = {
        ownerId: owner.id,
        isClosed,
        isCorporationList: owner.kind === 'corporation',
      };
      await replaceRows(tx, 'marketOrders', listed, orders);
      const types = orders.map(({ typeId }) => typeId);
      await mention(tx, { types, places: orders.map(({ placeId }) => placeId) }, characterId);
    },
  });

export const openOrders = sectionOf({
  id: 'orders',
  label: 'orders.sections.open',
  tier: 'deadlines',
  ...orderList({ path: '/orders', cacheSeconds: 1200, isClosed: 0 }),
});

export const orderHistory = sectionOf({
  id: 'orderHistory',
  label: 'orders.sections.history',
  tier: 'bulk',
  ...orderList({ path: '/orders/history', cacheSeconds: 3600, isClosed: 1 }),
});
