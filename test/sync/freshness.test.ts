import { freshnessOf } from '@/features/sync/freshness';
import { NEVER_SYNCED } from '@/features/sync/sectionStatus';
import { freshnessLine } from '@/features/sync/wording';
import { DAY, MINUTE } from '@/features/time';

const NOW = Date.parse('2027-01-08T15:00:00Z');

function lineFor(...owners) {
  const sectionIds = ['skills', 'queue'];
  const shown = owners.map(({ isSignedOut = false }, id) => ({ id, isSignedOut, sectionIds }));
  const statuses = owners.flatMap(({ ages, problem = null }, ownerId) =>
    ages.map((age, index) => ({
      ...NEVER_SYNCED,
      ownerId,
      sectionId: sectionIds[index],
      confirmedAt: NOW - age,
      problem,
    }))
  );
  return freshnessLine(freshnessOf(shown, statuses), false, NOW);
}

const fresh = { ages: [MINUTE, 2 * MINUTE] };

test('a screen is as old as its oldest section', () => {
  expect(lineFor(fresh, fresh)).toBe('Last updated 2 min ago');
});

test.each([
  ['is far behind', { ages: [DAY, MINUTE] }],
  ['is signed out', { ...fresh, isSignedOut: true }],
  ['has a failed section', { ...fresh, problem: 'forbidden' }],
  ['has not finished a first sync', { ages: [MINUTE] }],
])('an owner who %s is not current', (_case, stale) => {
  expect(lineFor(fresh, fresh, stale)).toBe('Last updated 2 min ago · 2 of 3 current');
});

test('before any sync there is no time to show', () => {
  expect(lineFor({ ages: [] })).toBe('Not updated yet');
});
