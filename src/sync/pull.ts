import { sumBy } from 'es-toolkit';
import { Postponed } from '@/api/failures';
import { pathOf, type Route, type RouteParams } from '@/api/route';
import {
  dropPageBodies,
  holdPages,
  listHeldPages,
  readPageBody,
  releasePages,
} from '@/db/sync/heldPages';
import type { Db } from '@/db/tables';
import { ownerParams, type Job, type SyncOwner } from './job';
import { fetchPage, walkPages, type Page, type Walk } from './pageWalk';
import type { ReplyShape } from './replyShapes';

interface StoredAtOnce<Data> {
  /** Runs in one transaction with the reply's ETags, and only when the reply has changed. */
  store(tx: Db, data: Data, job: Job, params: RouteParams): Promise<void>;
}

interface StoredInSteps<Data> {
  /** Writes a long reply out of sight, in short transactions. Returns the step that reveals it. */
  stage(data: Data, job: Job, params: RouteParams): Promise<(tx: Db) => Promise<void>>;
}

/** One thing that the game serves, and how Muster keeps it. */
export type Resource<Data> = {
  routes: Partial<Record<SyncOwner['kind'], Route>>;
  reply: ReplyShape<Data>;
} & (StoredAtOnce<Data> | StoredInSteps<Data>);

export interface Pulled {
  expiresAt: number;
  skippedRows: number;
}

/** Lets TypeScript infer a resource's data from its reply. */
export const resourceOf = <Data>(resource: Resource<Data>) => resource;

async function dataOf<Data>(walk: Walk<Data>, page: Page<Data>): Promise<Data[]> {
  if (page.data !== undefined) return [page.data];
  if (walk.shape.onlyAdds && page.held.isStored) return [];
  const body = await readPageBody(walk.job.db, walk.key, page.held.page);
  if (body !== null) return [walk.shape.read(body).data];
  // A lone page's body is not kept, and this one has since gained a second page.
  return dataOf(walk, Object.assign(page, await fetchPage(walk, page.held.page)));
}

async function assemble<Data>(walk: Walk<Data>, pages: Page<Data>[]) {
  const { job, route, params, shape } = walk;
  const parts: Data[] = [];
  for (const page of pages) parts.push(...(await dataOf(walk, page)));
  const whole = { data: shape.merge(parts), skippedRows: 0 };
  const fetch = async (query: RouteParams) => (await job.ask(route, { params, query })).text;
  return shape.readOn?.(whole, { job, params, fetch }) ?? whole;
}

/** Resolves to the number of rows skipped beyond these pages. */
async function storePages<Data>(
  walk: Walk<Data>,
  resource: Resource<Data>,
  pages: Page<Data>[],
  tidy?: (tx: Db) => Promise<void>
) {
  const { job, key, params, shape } = walk;
  const { data, skippedRows } = await assemble(walk, pages);
  const store =
    'stage' in resource
      ? await resource.stage(data, job, params)
      : (tx: Db) => resource.store(tx, data, job, params);
  const stored = pages.map(({ held }) => ({ ...held, isStored: 1 as const }));
  await job.write(async (tx) => {
    await store(tx);
    await holdPages(tx, key, stored);
    await tidy?.(tx);
    if (shape.onlyAdds || pages.length === 1) await dropPageBodies(tx, key);
  });
  return skippedRows;
}

/** A ledger too long for its rate bucket keeps what came, as the app may be shut before the rest. */
async function storeSoFar<Data>(walk: Walk<Data>, resource: Resource<Data>) {
  const waiting = (await listHeldPages(walk.job.db, walk.key))
    .filter(({ isStored }) => !isStored)
    .map((held) => ({ held }));
  if (waiting.length > 0) await storePages(walk, resource, waiting);
}

/** Brings one resource up to date, whole or not at all. Asks for nothing that has not expired. */
export async function pull<Data>(
  job: Job,
  resource: Resource<Data>,
  params: RouteParams = {}
): Promise<Pulled> {
  const route = resource.routes[job.owner.kind];
  if (!route) throw new Error(`This resource has no route for a ${job.owner.kind}.`);
  const path = pathOf(route, { ...ownerParams(job.owner), ...params });
  const key = { ownerId: job.owner.id, path };
  const walk = { job, key, route, params, shape: resource.reply };

  const heldBefore = await listHeldPages(job.db, key);
  const pages = await walkPages(walk, heldBefore).catch(async (error: unknown) => {
    if (error instanceof Postponed && resource.reply.onlyAdds) await storeSoFar(walk, resource);
    throw error;
  });
  const pulled = {
    expiresAt: Math.max(...pages.map(({ held }) => held.expiresAt)),
    skippedRows: sumBy(pages, ({ held }) => held.skippedRows),
  };

  if (pages.length === heldBefore.length && pages.every(({ held }) => held.isStored)) {
    const renewed = pages.map(({ held }) => held).filter((held) => !heldBefore.includes(held));
    if (renewed.length > 0) await job.write((tx) => holdPages(tx, key, renewed));
    return pulled;
  }

  const counted = pages.map((page) => ({
    ...page,
    held: { ...page.held, pageCount: pages.length },
  }));
  const skippedRows = await storePages(walk, resource, counted, async (tx) => {
    if (heldBefore.length > 0 || pages.length > 1) await releasePages(tx, key, pages.length);
  });
  return { ...pulled, skippedRows: pulled.skippedRows + skippedRows };
}

/** Pulls a resource once for each set of parameters. One failure lets the others finish first. */
export async function pullEach<Data>(job: Job, resource: Resource<Data>, each: RouteParams[]) {
  const pulls = each.map((params) => pull(job, resource, params));
  await Promise.allSettled(pulls);
  return Promise.all(pulls);
}
