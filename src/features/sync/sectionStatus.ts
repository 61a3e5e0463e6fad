import { MINUTE, SECOND } from '../time';
import { isPassing, type Problem } from './problems';

export interface SectionStatus {
  checkedAt: number;
  /** When the game last confirmed what is stored. */
  confirmedAt: number | null;
  dueAt: number;
  /** Whether it runs as soon as it is due, without waiting for the next sync. */
  wakesWhenDue: boolean | 0 | 1;
  /** In a row. */
  failures: number;
  problem: Problem | null;
  httpStatus: number | null;
  skippedRows: number;
}

export type OwnedStatus = SectionStatus & { ownerId: number; sectionId: string };

export const NEVER_SYNCED: SectionStatus = {
  checkedAt: 0,
  confirmedAt: null,
  dueAt: 0,
  wakesWhenDue: false,
  failures: 0,
  problem: null,
  httpStatus: null,
  skippedRows: 0,
};

const RETRY_DELAYS = [30 * SECOND, 120 * SECOND];
const REST_AFTER_REFUSAL = 10 * MINUTE;
const CLOCK_DRIFT = 5 * MINUTE;

/** A wait is also over when the clock has been set back to well before it began. */
export function isOver(wait: { from: number; until: number }, now: number): boolean {
  return now >= wait.until || now < wait.from - CLOCK_DRIFT;
}

export function isDue({ checkedAt, dueAt }: SectionStatus, now: number): boolean {
  return isOver({ from: checkedAt, until: dueAt }, now);
}

export function afterFailure(
  status: SectionStatus,
  { problem, httpStatus }: { problem: Problem; httpStatus: number | null },
  now: number
): SectionStatus {
  // A malformed reply is shown at once, yet is often just a body that was cut off.
  const isWorthRetrying = isPassing(problem) || problem === 'malformed';
  const retryDelay = isWorthRetrying ? RETRY_DELAYS[status.failures] : undefined;
  return {
    ...status,
    checkedAt: now,
    dueAt: now + (retryDelay ?? (isWorthRetrying ? 30 * SECOND : REST_AFTER_REFUSAL)),
    wakesWhenDue: retryDelay !== undefined,
    failures: status.failures + 1,
    problem,
    httpStatus,
  };
}

/** A passing fault is not the player's concern until its retries are spent. */
export function hasFailed({ problem, failures }: Pick<SectionStatus, 'problem' | 'failures'>) {
  return problem !== null && (!isPassing(problem) || failures > RETRY_DELAYS.length);
}

export const isSound = ({ problem, skippedRows }: SectionStatus) =>
  problem === null && skippedRows === 0;
