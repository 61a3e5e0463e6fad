import { z } from 'zod';
import { ROSTER_SORTS } from '../roster/sorts';

export const REFRESH_MINUTES = [15, 30, 60] as const;

/** Each field falls back on its own, so one odd value never costs the player the others. */
export const settingsSchema = z.object({
  activeCharacterId: z.number().nullable().catch(null),
  rosterSort: z.enum(ROSTER_SORTS).catch('manual'),
  refreshMinutes: z.literal(REFRESH_MINUTES).catch(30),
  usesKillboard: z.boolean().catch(true),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
