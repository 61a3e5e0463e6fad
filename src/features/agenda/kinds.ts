/** What a player can mute for an owner, or turn off as a notification. */
export const ALERT_KINDS = ['training', 'jobs', 'extractors', 'orders', 'contracts'] as const;

export type AlertKind = (typeof ALERT_KINDS)[number];

export interface Mute {
  ownerId: number;
  kind: AlertKind;
}
