import { maxBy } from 'es-toolkit';
import { z } from 'zod';
import { time } from '@/api/replyBody';
import { pathOf, type Route } from '@/api/route';
import { hasPrices, readPrice, updatePrices } from '@/db/prices';
import { listHeldPages } from '@/db/sync/heldPages';
import type { Db } from '@/db/tables';
import { TYPE } from '@/features/gameData/ids';
import { NOBODY } from '@/features/owners';
import { pull, resourceOf } from '../../pull';
import { list } from '../../replyShapes';
import { choreOf } from '../../section';

const route: Route = { path: '/markets/{region_id}/history', query: { type_id: TYPE.plex } };
const PLEX_MARKET = { region_id: 19_000_001 };

export const PLEX_HISTORY = { ownerId: NOBODY, path: pathOf(route, PLEX_MARKET) };

export const isPricedByHistory = async (db: Db) =>
  (await listHeldPages(db, PLEX_HISTORY)).length > 0;

const history = resourceOf({
  routes: { nobody: route },
  reply: list(z.object({ date: time, average: z.number() }), ({ date }) => date),
  async store(tx, days) {
    const latest = maxBy(days, ({ date }) => date);
    if (latest && latest.average !== (await readPrice(tx, TYPE.plex))) {
      await updatePrices(tx, [{ typeId: TYPE.plex, price: latest.average }]);
    }
  },
});

/** PLEX has a market of its own, which prices it whenever the game's price list does not. */
export const plexPrice = choreOf({
  id: 'plexPrice',
  label: 'sync.sections.plexPrice',
  tier: 'details',
  calls: [route],
  watches: ['priceList'],
  async run(job) {
    const isMissing = (await hasPrices(job.db)) && !(await readPrice(job.db, TYPE.plex));
    if (isMissing || (await isPricedByHistory(job.db))) await pull(job, history, PLEX_MARKET);
  },
});
