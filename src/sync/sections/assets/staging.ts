import { chunk } from 'es-toolkit';
import { addFlownShip } from '@/db/assets/flownShip';
import {
  discardSomeOf,
  dropShortInventory,
  findHiddenInventory,
  openInventory,
  showInventory,
} from '@/db/assets/inventories';
import { appraise, takeStock } from '@/db/assets/totals';
import { insertRows } from '@/db/bulk';
import { mention } from '@/db/names/mentions';
import type { Db } from '@/db/tables';
import { isAboard } from '@/features/assets/compartments';
import { stowByRoot, type ListedItem, type StowedItem } from '@/features/assets/tree';
import type { Job } from '../../job';

const ROWS_A_TRANSACTION = 5000;

type StoringJob = Pick<Job, 'owner' | 'characterId' | 'db' | 'write'>;

// A root with nothing but fittings and cargo is a ship, and asking its name would only be an error.
const isAtAPlace = (items: StowedItem[]) =>
  items.some(({ holderPosition, flag }) => holderPosition === null && !isAboard(flag));

/** Returns the step that shows the goods. */
async function writeOutOfSight(listed: ListedItem[], job: StoringJob) {
  const byRoot = stowByRoot(listed);
  const itemsAt = (rootId: number) => byRoot.get(rootId) ?? [];
  const rootIds = [...byRoot.keys()];
  const inventory = await job.write((tx) => openInventory(tx, job.owner.id, rootIds));

  const rows = inventory.hangars.flatMap(({ id, rootId }) =>
    itemsAt(rootId).map((item) => Object.assign(item, { hangarId: id }))
  );
  for (const batch of chunk(rows, ROWS_A_TRANSACTION)) {
    await job.write((tx) => insertRows(tx, 'assets', batch));
  }
  for (const step of [addFlownShip, takeStock, appraise]) {
    await job.write((tx) => step(tx, inventory.id));
  }

  const types = rows.map(({ typeId }) => typeId);
  const places = rootIds.filter((rootId) => isAtAPlace(itemsAt(rootId)));
  return async (tx: Db) => {
    await showInventory(tx, job.owner.id, inventory.id);
    await mention(tx, { types, places }, job.characterId);
  };
}

/** Returns the step that replaces an owner's goods. A long list is written ahead of that. */
export async function stageInventory(listed: ListedItem[], job: StoringJob) {
  if (listed.length > ROWS_A_TRANSACTION) return writeOutOfSight(listed, job);
  return async (tx: Db) => {
    await dropShortInventory(tx, job.owner.id);
    const show = await writeOutOfSight(listed, { ...job, write: (step) => step(tx) });
    await show(tx);
  };
}

export async function discardHiddenInventories(job: StoringJob): Promise<void> {
  const id = await findHiddenInventory(job.db, job.owner.id);
  if (id === undefined) return;
  await job.write((tx) => discardSomeOf(tx, id));
  return discardHiddenInventories(job);
}
