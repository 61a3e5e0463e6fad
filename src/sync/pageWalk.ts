import { range } from 'es-toolkit';
import PQueue from 'p-queue';
import { Failure, isFailure, Postponed, unless } from '@/api/failures';
import { cacheTimeOf, SHORTEST_LIFETIME } from '@/api/lifetime';
import type { Route, RouteParams } from '@/api/route';
import { holdPages, keepPageBody, type HeldPage, type ReplyKey } from '@/db/sync/heldPages';
import { isOver } from '@/features/sync/sectionStatus';
import type { Job } from './job';
import type { ReplyShape } from './replyShapes';

// One great hangar must leave room for everyone else's requests.
const PAGES_AT_ONCE = 10;

export interface Walk<Data> {
  job: Job;
  key: ReplyKey;
  route: Route;
  params: RouteParams;
  shape: ReplyShape<Data>;
}

export interface Page<Data> {
  held: HeldPage;
  /** Absent when the page we held is still good. */
  data?: Data;
}

const isOfSameSnapshot = (a: HeldPage, b: HeldPage) =>
  a.lastModified === null || b.lastModified === null || a.lastModified === b.lastModified;

async function request<Data>(
  { job, route, params, shape }: Walk<Data>,
  page: number,
  etag?: string | null
) {
  try {
    const reply = await job.ask(route, { params, query: page > 1 ? { page } : {}, etag });
    return { reply, read: etag && reply.text === null ? null : shape.read(reply.text) };
  } catch (error) {
    if (!isFailure(error, 'notFound')) throw error;
    if (page > 1) throw new Failure('shifting');
    if (shape.whenNotFound === undefined) throw error;
    const timing = { receivedAt: job.now(), expiresAt: job.now() + cacheTimeOf(route) };
    return {
      reply: { text: null, etag: null, lastModified: null, pageCount: 1, ...timing },
      read: { data: shape.whenNotFound, skippedRows: 0 },
    };
  }
}

/** Fetches one page. One of several is saved at once, so that a walk cut off can resume. */
export async function fetchPage<Data>(
  walk: Walk<Data>,
  page: number,
  before?: HeldPage
): Promise<Page<Data>> {
  const { reply, read } = await request(walk, page, before?.etag);
  const { text, ...facts } = reply;
  const held: HeldPage = {
    ...facts,
    page,
    pageCount: facts.pageCount ?? (read ? null : before?.pageCount) ?? 1,
    etag: (read ? facts.etag : before?.etag) ?? null,
    skippedRows: (read ?? before)?.skippedRows ?? 0,
    isStored: !read && before ? before.isStored : 0,
  };
  if (held.pageCount > 1) {
    await walk.job.write(async (tx) => {
      await holdPages(tx, walk.key, [held]);
      if (text !== null) await keepPageBody(tx, walk.key, page, text);
    });
  }
  return { held, data: read?.data };
}

async function walkOnce<Data>(walk: Walk<Data>, heldPages: HeldPage[]): Promise<Page<Data>[]> {
  async function visit(page: number, first?: HeldPage): Promise<Page<Data>> {
    const held = heldPages.find((each) => each.page === page);
    const isFresh =
      held && !isOver({ from: held.receivedAt, until: held.expiresAt }, walk.job.now());
    if (isFresh && isOfSameSnapshot(held, first ?? held)) return { held };
    const fetched = await fetchPage(walk, page, held);
    if (first && !isOfSameSnapshot(fetched.held, first)) throw new Failure('shifting');
    return fetched;
  }

  const first = await visit(1);
  const { pageCount, expiresAt } = first.held;
  if (pageCount <= 1) return [first];
  if (expiresAt - walk.job.now() <= SHORTEST_LIFETIME) throw new Postponed(expiresAt);

  const pages = new PQueue({ concurrency: PAGES_AT_ONCE });
  const visits = range(2, pageCount + 1).map((page) => () => visit(page, first.held));
  try {
    return [first, ...(await pages.addAll(visits, { throwOnTimeout: true }))];
  } finally {
    pages.clear();
    await pages.onIdle();
  }
}

/** Every page of one snapshot. When the snapshot changes mid-walk, starts again, once. */
export async function walkPages<Data>(walk: Walk<Data>, heldPages: HeldPage[]) {
  return (await unless(['shifting'], walkOnce(walk, heldPages))) ?? walkOnce(walk, []);
}
