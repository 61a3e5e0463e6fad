import { z } from 'zod';
import { id, maybe } from '@/api/replyBody';
import { dropPricesBut, updatePrices } from '@/db/prices';
import { releasePages } from '@/db/sync/heldPages';
import { TYPE } from '@/features/gameData/ids';
import { list } from '../../replyShapes';
import { sectionOf } from '../../section';
import { isPricedByHistory, PLEX_HISTORY } from './plexPrice';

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
  async store(tx, listed) {
    // The market is never empty: such a reply would only zero everyone's wealth.
    if (listed.length === 0) return;
    const rows = listed.filter((row) => row.typeId !== TYPE.plex || row.price > 0);
    const typeIds = rows.map(({ typeId }) => typeId);
    if (typeIds.includes(TYPE.plex)) await releasePages(tx, PLEX_HISTORY);
    else if (await isPricedByHistory(tx)) typeIds.push(TYPE.plex);
    await dropPricesBut(tx, typeIds);
    await updatePrices(tx, rows);
  },
});
