import { z } from 'zod';
import { id, maybe } from '@/api/replyBody';
import { replacePrices } from '@/db/prices';
import { list } from '../../replyShapes';
import { sectionOf } from '../../section';

const price = z
  .object({ type_id: id, average_price: maybe(z.number()), adjusted_price: maybe(z.number()) })
  .transform((row) => ({
    typeId: row.type_id,
    price: row.average_price ?? row.adjusted_price ?? 0,
  }));

export const prices = sectionOf({
  id: 'prices',
  label: 'sync.sections.prices',
  tier: 'details',
  routes: { nobody: { path: '/markets/prices', cacheSeconds: 3600 } },
  reply: list(price, ({ typeId }) => typeId),
  store: (tx, rows) => replacePrices(tx, rows),
});
