import { range } from 'es-toolkit';
import fc from 'fast-check';
import {
  afterPage,
  freshCursor,
  goingFurther,
  hasOlder,
  nextPage,
} from '@/features/killmails/backfill';
import { HOUR } from '@/features/time';

/** One character on a killboard whose ids run from 1 to `newest`. */
function walkOf(newest, pageSize) {
  const walk = { newest, now: 0, cursor: freshCursor(1), seen: new Set(), read, readAll };
  function read() {
    const due = nextPage([walk.cursor], walk.now);
    if (!due) return false;
    const ids = range(walk.newest, 0, -1).slice((due.page - 1) * pageSize, due.page * pageSize);
    for (const id of ids) walk.seen.add(id);
    walk.cursor = afterPage(walk.cursor, due.page, ids, walk.now);
    return true;
  }
  function readAll() {
    while (read());
  }
  return walk;
}

function goToTheEnd(walk) {
  while (hasOlder(walk.cursor)) {
    walk.cursor = goingFurther(walk.cursor);
    walk.readAll();
  }
}

test('no gap is left, whenever new killmails arrive and however many', () => {
  const step = fc.record({
    news: fc.nat(18),
    hours: fc.nat(1),
    reads: fc.nat(3),
    asks: fc.boolean(),
  });
  const property = fc.property(fc.nat(40), fc.array(step), (history, steps) => {
    const walk = walkOf(history, 5);
    for (const { news, hours, reads, asks } of steps) {
      walk.newest += news;
      walk.now += hours * HOUR;
      if (asks) walk.cursor = goingFurther(walk.cursor);
      range(reads).forEach(walk.read);
    }
    walk.now += HOUR;
    walk.readAll();
    expect(walk.seen).toEqual(new Set(range(walk.newest, walk.newest - walk.seen.size, -1)));

    goToTheEnd(walk);
    expect(walk.seen.size).toBe(walk.newest);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('the walk ends at page 100', () => {
  const walk = walkOf(150, 1);
  goToTheEnd(walk);
  expect(walk.seen.size).toBe(100);
});
