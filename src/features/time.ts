/** Every time in Muster is epoch milliseconds, and every span is milliseconds. */
export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export interface Clock {
  now(): number;
  /** Calls back once after the delay. Returns a function that cancels the call. */
  after(delay: number, callback: () => void): () => void;
}

/** The game's calendar runs on UTC: `2027-01-08`. */
export function gameDay(time: number): string {
  return new Date(time).toISOString().slice(0, 10);
}
