export const RACES = [
  'amarr',
  'caldari',
  'gallente',
  'minmatar',
  'pirate',
  'ore',
  'triglavian',
  'upwell',
  'other',
] as const;

export type Race = (typeof RACES)[number];

const RACE_BY_ID: Record<number, Race> = {
  1: 'caldari',
  2: 'minmatar',
  4: 'amarr',
  8: 'gallente',
  32: 'pirate',
  128: 'ore',
  135: 'triglavian',
  168: 'upwell',
};

// Guristas, Angel Cartel, Blood Raiders, Sisters of EVE, Mordu's Legion, Sansha and Serpentis.
const PIRATE_FACTIONS = [500010, 500011, 500012, 500016, 500018, 500019, 500020];

/** The game's data files most pirate hulls under an empire, and its API gives no race at all. */
export function raceOf(raceId: number | null, factionId: number | null): Race {
  if (factionId !== null && PIRATE_FACTIONS.includes(factionId)) return 'pirate';
  return RACE_BY_ID[raceId ?? 0] ?? 'other';
}
