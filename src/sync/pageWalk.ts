import { range } from 'es-toolkit';
import PQueue from 'p-queue';
import { Failure, isFailure, Postponed, unless } from '@/api/failures';
import { cacheTimeOf, SHORTEST_LIFETIME } from '@/api/lifetime';
import type { Route, RouteParams } from '@/api/route';
import { holdPages, keepPageBody, type HeldPage, type ReplyKey } from '@/db/sync/heldPages';
import { isOver } from '@/features/sync/sectionStatus';
import type { Job } from './job';
import type { PageRead, ReplyShape } from './replyShapes';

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

// A 304 need not say how many pages there are now, so a last page that may be full is asked for
// outright. The game documents no page size, but every one that has been seen is a round number.
const mayHideAnotherPage = ({ page, pageCount, rowCount }: HeldPage) =>
  page === pageCount && rowCount > 0 && rowCount % 50 === 0;

async function request<Data>(
  { job, route, params, shape }: Walk<Data>,
  page: number,
  before?: HeldPage
) {
  const etag = before && !mayHideAnotherPage(before) ? before.etag : null;
  try {
    const reply = await job.ask(route, { params, query: page > 1 ? { page } : {}, etag });
    const isUnchanged = before?.etag && (reply.text === null || reply.etag === before.etag);
    return { reply, read: isUnchanged ? null : shape.read(reply.text) };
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

function contentsOf({ data, skippedRows }: PageRead<unknown>, etag: string | null) {
  const rowCount = skippedRows + (Array.isArray(data) ? data.length : 0);
  return { etag, rowCount, skippedRows, pageCount: 1, isStored: 0 as const };
}

/** Fetches one page. One of several is saved at once, so that a walk cut off can resume. */
export async function fetchPage<Data>(
  walk: Walk<Data>,
  page: number,
  before?: HeldPage
): Promise<Page<Data>> {
  const { reply, read } = await request(walk, page, before);
  const { text, etag, pageCount, ...dates } = reply;
  const contents = read ? contentsOf(read, etag) : (before as HeldPage);
  const held = { ...contents, ...dates, page, pageCount: pageCount ?? contents.pageCount };
  if (held.pageCount > 1) {
    await walk.job.write(async (tx) => {
      await holdPages(tx, walk.key, [held]);
      if (read && text !== null) await keepPageBody(tx, walk.key, page, text);
    });
  }
  return { held, data: read?.data };
}

async function walkOnce<Data>(
  walk: Walk<Data>,
  heldPages: HeldPage[],
  mayWait: boolean
): Promise<Page<Data>[]> {
  async function visit(page: number, first?: HeldPage): Promise<Page<Data>> {
    const held = heldPages.find((each) => each.page === page);
    const isFresh =
      held && !isOver({ from: held.receivedAt, until: held.expiresAt }, walk.job.now());
    if (isFresh && isOfSameSnapshot(held, first ?? held)) return { held };
    const before = held && { ...held, pageCount: (first ?? held).pageCount };
    const fetched = await fetchPage(walk, page, before);
    if (first && !isOfSameSnapshot(fetched.held, first)) throw new Failure('shifting');
    return fetched;
  }

  const first = await visit(1);
  const { pageCount, expiresAt } = first.held;
  if (pageCount <= 1) return [first];
  if (mayWait && expiresAt - walk.job.now() <= SHORTEST_LIFETIME) throw new Postponed(expiresAt);

  const turns = new PQueue({ concurrency: PAGES_AT_ONCE });
  const pages = [first];
  // When the first page is unchanged, only a later one may tell that the list has grown.
  const statedCount = () => Math.max(...pages.map(({ held }) => held.pageCount));
  try {
    while (pages.length < statedCount()) {
      const visits = range(pages.length + 1, statedCount() + 1).map(
        (page) => () => visit(page, first.held)
      );
      pages.push(...(await turns.addAll(visits, { throwOnTimeout: true })));
    }
    return pages;
  } finally {
    turns.clear();
    await turns.onIdle();
  }
}

/** Every page of one snapshot. When the snapshot changes mid-walk, starts again, once. */
export async function walkPages<Data>(walk: Walk<Data>, heldPages: HeldPage[]) {
  // A snapshot about to expire is waited out, unless the last one came as short-lived.
  const mayWait = !heldPages.some((held) => held.expiresAt - held.receivedAt <= SHORTEST_LIFETIME);
  const pages = await unless(['shifting'], walkOnce(walk, heldPages, mayWait));
  return pages ?? walkOnce(walk, [], mayWait);
}
