import PQueue from 'p-queue';
import type { z } from 'zod';
import type { EsiRequest } from '@/api/esi';
import { Failure } from '@/api/failures';
import { readBody } from '@/api/replyBody';
import type { Route } from '@/api/route';
import { countMissesInARow, MISSES_OF_A_GONE_ROUTE, noteMisses } from '@/db/gameData/staticRoutes';
import type { Db } from '@/db/tables';
import type { StaticKind } from '@/db/tables/topUp';
import type { Job } from '../../job';

/** How many ids a chore looks up before it gives way. */
export const SLICE = 60;

const REQUESTS_AT_ONCE = 6;
// A failing route must not spend the error budget that the player's own data needs.
const MOST_FAILURES = 3;

interface Wanted {
  id: number;
  etag?: string | null;
}

type Found<Data> = Data & { id: number };

/** One of ESI's static routes, and how Muster keeps what it tells. */
export interface Lookup<Data> {
  kind: StaticKind;
  route: Route;
  schema: z.ZodType<Data>;
  /** Fetches whatever else storing needs. */
  prepare?(found: Found<Data>[], job: Job): Promise<void>;
  store(tx: Db, found: Found<Data>[]): Promise<void>;
  /** Keeps the ETags of the ids that were answered, changed or not. */
  hold?(tx: Db, replies: Required<Wanted>[], now: number): Promise<void>;
}

/** Lets TypeScript infer a lookup's data from its schema. */
export const lookupOf = <Data>(lookup: Lookup<Data>) => lookup;

/** Resolves to null when the game does not know the id, or no longer has the route. */
export const askStatic = (job: Job, route: Route, request: EsiRequest) =>
  job.ask(route, request).catch((error: unknown) => {
    const isMiss =
      error instanceof Failure && (error.status === 404 || error.problem === 'rejected');
    if (isMiss) return null;
    throw error;
  });

/** Asks for each id and stores the answers in one transaction, even if some requests fail. */
export async function lookUp<Data>(job: Job, lookup: Lookup<Data>, wanted: readonly Wanted[]) {
  if (wanted.length === 0) return;
  const { kind, route, schema } = lookup;
  let missesInARow = await countMissesInARow(job.db, kind);
  const found: Found<Data>[] = [];
  const replies: Required<Wanted>[] = [];
  const missedIds: number[] = [];
  const failures: unknown[] = [];
  // One at a time, until the route shows that it is still there.
  const turns = new PQueue({ concurrency: 1 });

  async function ask({ id, etag }: Wanted) {
    if (missesInARow >= MISSES_OF_A_GONE_ROUTE || failures.length >= MOST_FAILURES) return;
    const reply = await askStatic(job, route, { params: { [`${kind}_id`]: id }, etag });
    missesInARow = reply ? 0 : missesInARow + 1;
    if (!reply) return void missedIds.push(id);
    if (reply.text !== null) found.push({ ...readBody(schema, reply.text), id });
    replies.push({ id, etag: reply.etag ?? etag ?? null });
    turns.concurrency = REQUESTS_AT_ONCE;
  }

  await turns.addAll(wanted.map((one) => () => ask(one).catch((error) => failures.push(error))));
  if (replies.length + missedIds.length > 0) {
    await lookup.prepare?.(found, job);
    await job.write(async (tx) => {
      if (found.length > 0) await lookup.store(tx, found);
      await lookup.hold?.(tx, replies, job.now());
      await noteMisses(tx, kind, missedIds, missesInARow);
    });
  }
  if (failures.length > 0) throw failures[0];
}
