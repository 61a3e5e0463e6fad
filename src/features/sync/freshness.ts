import { groupBy, keyBy } from 'es-toolkit';
import { NOBODY } from '../owners';
import { HOUR } from '../time';
import { hasFailed, type OwnedStatus } from './sectionStatus';

/** The sections behind a roster row. When they were last all confirmed is the character's last sync. */
export const ROSTER_SECTION_IDS = ['skills', 'queue', 'balances'] as const;

// Every owner's figures lean on these, which belong to none of them.
const SHARED_SECTION_IDS = ['prices', 'names', 'affiliation'];

// The longest cache time plus the longest refresh interval: a healthy owner is never further behind.
const STALE_AFTER = 2 * HOUR;

export interface ShownOwner {
  id: number;
  isSignedOut: boolean;
  /** The sections of this owner that the screen shows. */
  sectionIds: readonly string[];
}

/** How many of an owner's shown sections the game has confirmed, and the oldest of those. */
export interface Confirmation {
  ownerId: number;
  sections: number;
  oldestAt: number | null;
}

export interface Freshness {
  /** The age of the oldest data among the owners that are current. */
  updatedAt: number | null;
  currentOwners: number;
  owners: number;
  failures: OwnedStatus[];
}

/** When these sections of one owner were last all confirmed. */
export function lastSyncAt(statuses: readonly OwnedStatus[], sectionIds: readonly string[]) {
  const times = sectionIds.map(
    (id) => statuses.find(({ sectionId }) => sectionId === id)?.confirmedAt ?? null
  );
  return times.every((time) => time !== null) ? Math.min(...times) : null;
}

export function freshnessOf(
  owners: readonly ShownOwner[],
  confirmations: readonly Confirmation[],
  troubled: readonly OwnedStatus[]
): Freshness {
  const confirmed = keyBy(confirmations, ({ ownerId }) => ownerId);
  const failed = groupBy(troubled.filter(hasFailed), ({ ownerId }) => ownerId);
  const standings = owners.map(({ id, isSignedOut, sectionIds }) => ({
    isSignedOut,
    syncedAt: confirmed[id]?.sections === sectionIds.length ? confirmed[id].oldestAt : null,
    failures: (failed[id] ?? []).filter(({ sectionId }) => sectionIds.includes(sectionId)),
  }));
  const shared = (failed[NOBODY] ?? []).filter(({ sectionId }) =>
    SHARED_SECTION_IDS.includes(sectionId)
  );
  const synced = standings.flatMap(({ syncedAt }) => syncedAt ?? []);
  const newest = Math.max(...synced);
  const current = standings
    .filter(({ isSignedOut, failures }) => !isSignedOut && failures.length === 0)
    .flatMap(({ syncedAt }) => syncedAt ?? [])
    .filter((syncedAt) => newest - syncedAt <= STALE_AFTER);

  return {
    updatedAt: synced.length > 0 ? Math.min(newest, ...current) : null,
    currentOwners: current.length,
    owners: owners.length,
    failures: [
      ...standings.flatMap(({ failures }) => failures),
      ...(owners.length > 0 ? shared : []),
    ],
  };
}
