const NUMERALS = ['I', 'II', 'III', 'IV', 'V'];

/** A skill level as the game writes it: `IV`. An untrained skill is `0`. */
export function formatLevel(level: number): string {
  return NUMERALS[level - 1] ?? String(level);
}

/** `Large Hybrid Turret V` */
export function formatSkillLevel(skillName: string, level: number): string {
  return `${skillName} ${formatLevel(level)}`;
}
