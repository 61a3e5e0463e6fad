import { sumBy } from 'es-toolkit';
import { Failure, Held, isFailure, Postponed } from '@/api/failures';
import { markDirectorRefused } from '@/db/directors';
import { readStatus, saveStatus } from '@/db/sync/sectionStatuses';
import {
  afterFailure,
  isDue,
  NEVER_SYNCED,
  type SectionStatus,
} from '@/features/sync/sectionStatus';
import { Cancelled, type Job } from './job';
import type { Pulled } from './pull';
import type { Section } from './section';

function confirmed(pulls: Pulled[], now: number): SectionStatus {
  return {
    ...NEVER_SYNCED,
    checkedAt: now,
    confirmedAt: now,
    dueAt: pulls.length > 0 ? Math.min(...pulls.map(({ expiresAt }) => expiresAt)) : 0,
    skippedRows: sumBy(pulls, ({ skippedRows }) => skippedRows),
  };
}

async function statusAfter(
  error: unknown,
  before: SectionStatus,
  job: Job
): Promise<SectionStatus> {
  const now = job.now();
  const waitingUntil = (dueAt: number) => ({
    ...before,
    checkedAt: now,
    dueAt,
    wakesWhenDue: true,
  });
  const directorId = job.owner.kind === 'corporation' ? job.characterId : undefined;

  if (error instanceof Held || error instanceof Cancelled) throw error;
  if (error instanceof Postponed) return waitingUntil(error.until);
  if (directorId && isFailure(error, 'forbidden', 'missingScope', 'signedOut')) {
    // Due at once, for another director to try.
    await job.write((tx) => markDirectorRefused(tx, directorId, now));
    return waitingUntil(now);
  }
  // The character's own row says so, and nothing is wrong with this section.
  if (isFailure(error, 'signedOut')) return { ...before, wakesWhenDue: false };
  const { problem, status } = error instanceof Failure ? error : new Failure('unexpected');
  return afterFailure(before, { problem, httpStatus: status }, now);
}

/** Runs a section if it is due, and records how it went. Throws `Held` and `Cancelled` on. */
export async function runSection(section: Section, job: Job): Promise<SectionStatus> {
  const before = await readStatus(job.db, job.owner.id, section.id);
  if (!isDue(before, job.now())) return before;
  const status = await section.run(job).then(
    (pulls) => confirmed(pulls, job.now()),
    (error: unknown) => statusAfter(error, before, job)
  );
  await job.write((tx) => saveStatus(tx, job.owner.id, section.id, status));
  return status;
}
