import { chunk, keyBy } from 'es-toolkit';
import { z } from 'zod';
import { givenName } from '@/api/givenName';
import { id } from '@/api/replyBody';
import type { Route } from '@/api/route';
import {
  listNameable,
  markNamesChecked,
  readNamesCheckedAt,
  saveOwnNames,
} from '@/db/assets/ownNames';
import type { OwnerKind } from '@/features/owners';
import { isOver } from '@/features/sync/sectionStatus';
import { DAY } from '@/features/time';
import { askInHalves, MOST_IDS_IN_A_LOOKUP, type Lookup } from '../../askInHalves';
import type { Job } from '../../job';
import type { Section } from '../../section';

// Renaming a ship changes nothing in the list of assets, so only asking again can find it.
const ASK_AGAIN_AFTER = DAY;
const UNNAMED = ['', 'None'];

const routes: Record<OwnerKind, Route> = {
  character: {
    path: '/characters/{character_id}/assets/names',
    method: 'POST',
    scope: 'esi-assets.read_assets.v1',
  },
  corporation: {
    path: '/corporations/{corporation_id}/assets/names',
    method: 'POST',
    scope: 'esi-assets.read_corporation_assets.v1',
  },
};

const row = z.object({ item_id: id, name: givenName }).transform(({ item_id, name }) => ({
  itemId: item_id,
  name: UNNAMED.includes(name) ? null : name,
}));

async function askNames(job: Job, items: { itemId: number; typeId: number }[]) {
  const lookup: Lookup<z.output<typeof row>> = {
    route: job.owner.kind === 'corporation' ? routes.corporation : routes.character,
    row,
    store(tx, askedIds, rows) {
      const asked = new Set(askedIds);
      const found = keyBy(rows, ({ itemId }) => itemId);
      const isRefused = asked.size === 1 && rows.length === 0;
      const names = items
        .filter(({ itemId }) => asked.has(itemId))
        .map((item) => ({ ...item, name: found[item.itemId]?.name ?? null, isRefused }));
      return saveOwnNames(tx, job.owner.id, names);
    },
  };
  await askInHalves(
    job,
    lookup,
    items.map(({ itemId }) => itemId)
  );
}

/** What players call their ships and containers. Apart, so that it can never fail the assets. */
export const ownNames: Section = {
  id: 'assetNames',
  label: 'assets.sections.names',
  tier: 'lookups',
  after: ['assets'],
  ownerKinds: ['character', 'corporation'],
  calls: Object.values(routes),
  async run(job) {
    const { db, owner } = job;
    const checkedAt = await readNamesCheckedAt(db, owner.id);
    const asksAgain = isOver({ from: checkedAt, until: checkedAt + ASK_AGAIN_AFTER }, job.now());
    const wanted = (await listNameable(db, owner.id)).filter(
      ({ isRefused }) => isRefused === null || (asksAgain && !isRefused)
    );
    if (wanted.length === 0) return [];
    for (const items of chunk(wanted, MOST_IDS_IN_A_LOOKUP)) await askNames(job, items);
    if (asksAgain) await job.write((tx) => markNamesChecked(tx, owner.id, job.now()));
    return [];
  },
};
