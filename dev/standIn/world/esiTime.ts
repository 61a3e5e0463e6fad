/** A time as ESI writes it: UTC, in whole seconds. */
export function esiTime(time: number): string {
  return `${new Date(time).toISOString().slice(0, 19)}Z`;
}
