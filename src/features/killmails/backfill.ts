import { sortBy } from 'es-toolkit';
import { isOver } from '../sync/sectionStatus';
import { HOUR } from '../time';

export const KILLBOARD_SECTION_ID = 'killboard';

/** A page holds 200 killmails. */
const PAGES_UNASKED = 2;
const LAST_PAGE = 100;

/** How far one character's pages on the killboard have been read. */
export interface Cursor {
  characterId: number;
  /** When page 1 was last read, and the highest id that it has held. */
  checkedAt: number | null;
  newestId: number | null;
  /** After more than a page of news: the page to read next, and the known id that ends the gap. */
  gapPage: number | null;
  gapEndId: number | null;
  oldestId: number | null;
  pagesRead: number;
  pagesWanted: number;
  isAtEnd: 0 | 1;
  failedAt: number | null;
}

export const freshCursor = (characterId: number): Cursor => ({
  characterId,
  checkedAt: null,
  newestId: null,
  gapPage: null,
  gapEndId: null,
  oldestId: null,
  pagesRead: 0,
  pagesWanted: PAGES_UNASKED,
  isAtEnd: 0,
  failedAt: null,
});

export const hasOlder = ({ isAtEnd, pagesRead }: Cursor) => !isAtEnd && pagesRead < LAST_PAGE;

const wantsOlder = (cursor: Cursor) => hasOlder(cursor) && cursor.pagesRead < cursor.pagesWanted;

export const isBackfilling = (cursor: Cursor) => cursor.gapPage !== null || wantsOlder(cursor);

export const goingFurther = (cursor: Cursor): Cursor => ({
  ...cursor,
  pagesWanted: Math.max(cursor.pagesWanted, cursor.pagesRead + 1),
});

function pageDue(cursor: Cursor, now: number) {
  const { checkedAt, gapPage } = cursor;
  if (gapPage !== null) return gapPage;
  if (checkedAt === null || isOver({ from: checkedAt, until: checkedAt + HOUR }, now)) return 1;
  return wantsOlder(cursor) ? cursor.pagesRead + 1 : null;
}

/** Everyone's newest page comes first. A character whose page failed goes to the back. */
export function nextPage(cursors: readonly Cursor[], now: number) {
  const due = cursors.flatMap((cursor) => {
    const page = pageDue(cursor, now);
    return page === null ? [] : [{ ...cursor, page }];
  });
  return sortBy(due, [({ failedAt }) => failedAt ?? 0, 'page'])[0];
}

/**
 * New killmails push old ones on to later pages, so reading on by page number can repeat rows but
 * never skips one. A short page need not be the last; only an empty one is.
 */
function afterOlderPage(cursor: Cursor, page: number, ids: number[]): Cursor {
  if (ids.length === 0) return { ...cursor, pagesRead: page, isAtEnd: 1 };
  const oldestId = Math.min(cursor.oldestId ?? Infinity, ...ids);
  const isAllRepeats = oldestId === cursor.oldestId;
  const pagesWanted = cursor.pagesWanted + (isAllRepeats ? 1 : 0);
  return { ...cursor, oldestId, pagesRead: page, pagesWanted, isAtEnd: 0 };
}

export function afterPage(before: Cursor, page: number, ids: number[], now: number): Cursor {
  const cursor: Cursor = { ...before, gapPage: null, gapEndId: null, failedAt: null };
  if (page === 1) cursor.checkedAt = now;
  if (page === 1 && ids.length > 0) cursor.newestId = Math.max(...ids);

  const knownId = page === 1 ? before.newestId : before.gapEndId;
  if (knownId === null) return afterOlderPage(cursor, page, ids);

  const leavesGap = ids.length > 0 && Math.min(...ids) > knownId && page < LAST_PAGE;
  return leavesGap ? { ...cursor, gapPage: page + 1, gapEndId: knownId } : cursor;
}
