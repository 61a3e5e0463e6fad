export const MAX_LEVEL = 5;

/** The points a skill holds once the level is trained, lower levels included. */
export function skillPointsAt(rank: number, level: number): number {
  return level === 0 ? 0 : Math.ceil(250 * rank * 2 ** (2.5 * (level - 1)));
}
