import type { z } from 'zod';
import { isFailure } from '@/api/failures';
import { readRows } from '@/api/replyBody';
import type { Route } from '@/api/route';
import type { Db } from '@/db/tables';
import type { Job } from './job';

export const MOST_IDS_IN_A_LOOKUP = 1000;

export interface Lookup<Row> {
  route: Route;
  row: z.ZodType<Row>;
  /** An id that was refused comes alone, with no rows. */
  store(tx: Db, asked: readonly number[], rows: Row[]): Promise<void>;
}

// Halving after any other refusal would spend two errors an id, and give up on good ones.
function unlessAnIdIsBlamed(error: unknown) {
  const detail = isFailure(error, 'notFound', 'rejected') ? error.detail : null;
  if (detail && /\b(id|character)s?\b/i.test(detail)) return null;
  throw error;
}

/** The game refuses a whole batch for one bad id without saying which, so we halve to find it. */
export async function askInHalves<Row>(job: Job, lookup: Lookup<Row>, ids: readonly number[]) {
  if (ids.length === 0) return;
  const reply = await job.ask(lookup.route, { ids }).catch(unlessAnIdIsBlamed);
  if (reply || ids.length === 1) {
    const rows = reply ? readRows(lookup.row, reply.text).rows : [];
    await job.write((tx) => lookup.store(tx, ids, rows));
    return;
  }
  const middle = Math.ceil(ids.length / 2);
  await askInHalves(job, lookup, ids.slice(0, middle));
  await askInHalves(job, lookup, ids.slice(middle));
}
