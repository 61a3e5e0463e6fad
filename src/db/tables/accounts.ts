import type { AlertKind } from '@/features/agenda/kinds';

/** Accounts, their members and mutes are the player's own: the game tells none of them. */
export interface AccountTables {
  accounts: { id: string; name: string; trainingSlots: number };
  accountMembers: { characterId: number; accountId: string };
  /** A corporation can be muted as well as a character. */
  mutedAlerts: { ownerId: number; kind: AlertKind };
  /** What this device's notifications have said or will say. Neither cache nor worth a backup. */
  bookedReminders: { key: string; ownerId: number; firesAt: number };
}
