/**
 * The last of these times that has come. It splits them just as `now` does, but changes only when
 * another passes, so a query can take it without running at every tick.
 */
export function latestPassed(deadlines: readonly number[], now: number): number {
  return deadlines.reduce((latest, time) => (time <= now ? Math.max(latest, time) : latest), 0);
}
