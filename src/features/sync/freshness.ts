import { groupBy } from 'es-toolkit';
import { HOUR } from '../time';
import { hasFailed, type OwnedStatus } from './sectionStatus';

/** The sections behind a roster row. When they were last all confirmed is the character's last sync. */
export const ROSTER_SECTION_IDS = ['skills', 'queue', 'balances'] as const;

// The longest cache time plus the longest refresh interval: a healthy owner is never further behind.
const STALE_AFTER = 2 * HOUR;

export interface ShownOwner {
  id: number;
  isSignedOut: boolean;
  /** The sections of this owner that the screen shows. */
  sectionIds: readonly string[];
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
  statuses: readonly OwnedStatus[]
): Freshness {
  const byOwner = groupBy(statuses, ({ ownerId }) => ownerId);
  const standings = owners.map(({ id, isSignedOut, sectionIds }) => {
    const own = (byOwner[id] ?? []).filter(({ sectionId }) => sectionIds.includes(sectionId));
    return { isSignedOut, syncedAt: lastSyncAt(own, sectionIds), failures: own.filter(hasFailed) };
  });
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
    failures: standings.flatMap(({ failures }) => failures),
  };
}
