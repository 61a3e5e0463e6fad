import { range, sum } from 'es-toolkit';
import { insertRows } from '@/db/bulk';
import { enrolCharacter } from '@/db/roster';
import { DAY, MINUTE } from '@/features/time';
import { aPilot } from '~/dev/standIn/world/builders';
import { SITES } from '~/dev/standIn/world/generate/planets';
import { aJob, anExtractor, colonise } from '~/dev/standIn/world/industryBuilders';
import { launch, NOW } from '../support/launch';

/** One synced pilot's rows, multiplied: signing in a hundred would only test the sync again. */
async function launchFleet(spread) {
  const pilot = colonise(aPilot(), SITES[0], [anExtractor(NOW - DAY)]);
  pilot.jobs = [aJob(pilot, NOW - DAY)];
  const app = await launch({ pilots: [pilot] });
  const endsOf = (count) =>
    range(count).map((n) => NOW + MINUTE + Math.round((n * spread) / count));
  const [stops, jobEnds] = [endsOf(1200), endsOf(1000)];
  const multiply = async (table, count, vary) => {
    const [row] = await app.rows(table);
    await insertRows(
      app.db,
      table,
      range(count).map((n) => ({ ...row, ...vary(n) }))
    );
  };

  for (const id of range(1, 100)) {
    await enrolCharacter(app.db, { characterId: id, name: 'Alt', ownerHash: '', scopes: [] });
  }
  const idOf = (n) => n % 100 || pilot.id;
  const colonyOf = (n) => ({ characterId: idOf(n), planetId: n % 600 });
  await multiply('colonies', 600, colonyOf);
  await multiply('extractors', 1200, (n) => ({ ...colonyOf(n), pinId: n, endsAt: stops[n] }));
  await multiply('industryJobs', 1000, (n) => ({
    jobId: n,
    ownerId: idOf(n),
    installerId: idOf(n),
    endsAt: jobEnds[n],
  }));
  return { app, ends: [...stops, ...jobEnds] };
}

function eventsToldBy({ title, body }) {
  const phrases = `${title} ${body}`.matchAll(/(\d+) (?:jobs? ready|extractors? stopped)/g);
  return sum(Array.from(phrases, ([, count]) => Number(count)));
}

test.each([1, 4, 60])(
  '100 characters with 600 colonies and 1,000 jobs over %i days hear of the whole next day',
  async (days) => {
    const { app, ends } = await launchFleet(days * DAY);
    await app.core.reminders.reschedule();

    const pending = app.services.notifier.pending();
    const runsOutAt = pending.find(({ body }) => body.startsWith('Open Muster'))?.at ?? Infinity;
    expect(pending.length).toBeLessThanOrEqual(64);
    expect(runsOutAt).toBeGreaterThan(NOW + DAY);
    expect(sum(pending.map(eventsToldBy))).toBe(ends.filter((end) => end < runsOutAt).length);
  }
);
