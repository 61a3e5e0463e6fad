import { z } from 'zod';
import { ALERT_KINDS } from '../agenda/kinds';
import { ROSTER_SORTS } from '../roster/sorts';

export const REFRESH_MINUTES = [15, 30, 60] as const;
export const QUEUE_WARNING_HOURS = [1, 3, 12, 24, 72] as const;

/** Each field falls back on its own, so one odd value never costs the player the others. */
export const settingsSchema = z.object({
  activeCharacterId: z.number().nullable().catch(null),
  rosterSort: z.enum(ROSTER_SORTS).catch('manual'),
  refreshMinutes: z.literal(REFRESH_MINUTES).catch(30),
  usesKillboard: z.boolean().catch(true),
  /** The kinds of alert that stay in the app, and send no notification. */
  silencedKinds: z.array(z.enum(ALERT_KINDS)).catch([]),
  queueWarningHours: z.literal(QUEUE_WARNING_HOURS).catch(24),
  dismissedSuggestions: z.array(z.enum(['notifications', 'accounts'])).catch([]),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
