import type { Hold, Problem } from '@/features/sync/problems';

/** A request that did not give what was asked for. */
export class Failure extends Error {
  constructor(
    readonly problem: Problem,
    readonly status: number | null = null,
    /** The game's own words. */
    readonly detail: string | null = null
  ) {
    super(status === null ? problem : `${problem} (${status})`);
  }
}

/** Nothing is wrong, but this request has to wait. */
export class Postponed extends Error {
  constructor(readonly until: number) {
    super('postponed');
  }
}

/** Every request has to wait. */
export class Held extends Error {
  constructor(readonly hold: Hold) {
    super(hold.reason);
  }
}

export function isFailure(error: unknown, ...problems: Problem[]): error is Failure {
  return error instanceof Failure && problems.includes(error.problem);
}

/** Resolves to null when the request fails for one of these reasons. */
export async function unless<T>(problems: Problem[], request: Promise<T>): Promise<T | null> {
  try {
    return await request;
  } catch (error) {
    if (isFailure(error, ...problems)) return null;
    throw error;
  }
}
