import type { Account } from '@/features/accounts/account';
import type { Mute } from '@/features/agenda/kinds';
import type { Booking } from '@/features/notifications/plan';

/** Accounts, their members and mutes are the player's own: the game tells none of them. */
export interface AccountTables {
  accounts: Omit<Account, 'memberIds'>;
  accountMembers: { characterId: number; accountId: string };
  /** A corporation can be muted as well as a character. */
  mutedAlerts: Mute;
  /** What this device's notifications have said or will say. Neither cache nor worth a backup. */
  bookedReminders: Booking;
}
