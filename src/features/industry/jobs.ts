import { clamp } from 'es-toolkit';

/** In the order that a list shows them. */
export const JOB_STATES = ['ready', 'running', 'paused'] as const;
export type JobState = (typeof JOB_STATES)[number];

interface JobEnd {
  status: string;
  endsAt: number;
}

interface TimedJob extends JobEnd {
  startsAt: number;
  pausedAt: number | null;
}

export interface JobTally extends JobEnd {
  count: number;
}

export type JobTotals = Record<JobState, number>;

/** The game calls a job active until it is delivered, so the clock decides when it is ready. */
export function jobStateOf({ status, endsAt }: JobEnd, now: number): JobState {
  if (status === 'paused') return 'paused';
  return status === 'ready' || endsAt <= now ? 'ready' : 'running';
}

/** From 0 to 1. A paused job stays where it stopped. */
export function jobProgressOf(job: TimedJob, now: number): number {
  const state = jobStateOf(job, now);
  if (state === 'ready') return 1;
  const reached = state === 'paused' ? (job.pausedAt ?? job.startsAt) : now;
  return clamp((reached - job.startsAt) / Math.max(job.endsAt - job.startsAt, 1), 0, 1);
}

export function jobTotalsOf(tallies: readonly JobTally[], now: number): JobTotals {
  const totals = { ready: 0, running: 0, paused: 0 };
  for (const tally of tallies) totals[jobStateOf(tally, now)] += tally.count;
  return totals;
}
