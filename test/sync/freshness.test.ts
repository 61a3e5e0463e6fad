import { insertRows } from '@/db/bulk';
import { openDatabase } from '@/db/openDatabase';
import { listConfirmations, listTroubledStatuses, saveStatus } from '@/db/sync/sectionStatuses';
import { freshnessOf } from '@/features/sync/freshness';
import { NEVER_SYNCED } from '@/features/sync/sectionStatus';
import { freshnessLine } from '@/features/sync/wording';
import { DAY, MINUTE } from '@/features/time';
import { openNodeSqlite } from '~/dev/node/nodeSqlite';

const NOW = Date.parse('2027-01-08T15:00:00Z');

async function lineFor(...owners) {
  const { db } = await openDatabase(openNodeSqlite());
  const sectionIds = ['skills', 'queue'];
  const shown = owners.map((owner, index) => ({ ...owner, id: index + 1, sectionIds }));
  for (const { id, ages, problem = null } of shown) {
    await insertRows(db, 'owners', [{ id, kind: 'character', name: 'Pilot' }]);
    for (const [index, age] of ages.entries()) {
      await saveStatus(db, id, sectionIds[index], {
        ...NEVER_SYNCED,
        confirmedAt: NOW - age,
        problem,
      });
    }
  }
  const confirmations = await listConfirmations(db, sectionIds);
  return freshnessLine(
    freshnessOf(shown, confirmations, await listTroubledStatuses(db)),
    false,
    NOW
  );
}

const fresh = { ages: [MINUTE, 2 * MINUTE] };

test('a screen is as old as its oldest section', async () => {
  expect(await lineFor(fresh, fresh)).toBe('Last updated 2 min ago');
});

test.each([
  ['is far behind', { ages: [DAY, MINUTE] }],
  ['is signed out', { ...fresh, isSignedOut: true }],
  ['has a failed section', { ...fresh, problem: 'forbidden' }],
  ['has not finished a first sync', { ages: [MINUTE] }],
])('an owner who %s is not current', async (_case, stale) => {
  expect(await lineFor(fresh, fresh, stale)).toBe('Last updated 2 min ago · 2 of 3 current');
});

test('before any sync there is no time to show', async () => {
  expect(await lineFor({ ages: [] })).toBe('Not updated yet');
});
