export const ROSTER_SORTS = ['name', 'skillPoints', 'wallet', 'trainingEnd', 'manual'] as const;

export type RosterSort = (typeof ROSTER_SORTS)[number];
