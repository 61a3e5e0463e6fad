import { chunk, range } from 'es-toolkit';
import type { RouteParams } from '@/api/route';
import type { Db } from '@/db/tables';
import { listBalances } from '@/db/wallet/balances';
import { PERSONAL_DIVISION } from '@/features/owners';
import type { Job } from '../../job';
import { pullEach, resourceOf } from '../../pull';
import type { ReplyShape } from '../../replyShapes';
import type { Section } from '../../section';

const ROWS_PER_WRITE = 1000;
const USUAL_DIVISIONS = range(1, 8);

interface Ledger<Row> extends Pick<Section, 'label'> {
  /** Also the last part of its path. */
  id: 'journal' | 'transactions';
  reply: ReplyShape<Row[]>;
  store(
    tx: Db,
    rows: (Row & { ownerId: number; division: number })[],
    characterId?: number
  ): Promise<void>;
}

export const divisionIn = (params: RouteParams) => Number(params.division);

async function divisionsOf({ db, owner }: Job) {
  if (owner.kind === 'character') return [PERSONAL_DIVISION];
  const balances = await listBalances(db, [owner.id]);
  return balances.length > 0 ? balances.map(({ division }) => division) : USUAL_DIVISIONS;
}

/** A list that only grows, kept for a character's wallet or for each of a corporation's. */
export function ledgerSection<Row extends { at: number }>({
  id,
  label,
  reply,
  store,
}: Ledger<Row>): Section {
  const resource = resourceOf({
    routes: {
      character: {
        path: `/characters/{character_id}/wallet/${id}`,
        scope: 'esi-wallet.read_character_wallet.v1',
        cacheSeconds: 3600,
      },
      corporation: {
        path: `/corporations/{corporation_id}/wallets/{division}/${id}`,
        scope: 'esi-wallet.read_corporation_wallets.v1',
        cacheSeconds: 3600,
      },
    },
    reply,
    async stage(rows, job, params) {
      const wallet = { ownerId: job.owner.id, division: divisionIn(params) };
      const owned = rows.map((row) => Object.assign(row, wallet));
      // Oldest first: a walk back stops at a stored row, so a cut must leave no gap behind one.
      owned.reverse().sort((a, b) => a.at - b.at);
      const batches = chunk(owned, ROWS_PER_WRITE);
      const newest = batches.pop() ?? [];
      for (const batch of batches) await job.write((tx) => store(tx, batch, job.characterId));
      return (tx) => store(tx, newest, job.characterId);
    },
  });

  return {
    id,
    label,
    tier: 'bulk',
    after: ['balances'],
    ownerKinds: ['character', 'corporation'],
    calls: Object.values(resource.routes),
    async run(job) {
      const wallets = (await divisionsOf(job)).map((division) => ({ division }));
      return pullEach(job, resource, wallets);
    },
  };
}
