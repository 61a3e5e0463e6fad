import { lastSyncAt, ROSTER_SECTION_IDS } from '../sync/freshness';
import type { OwnedStatus } from '../sync/sectionStatus';

export type FirstSyncStage = 'waiting' | 'essentials' | 'rest' | 'partly' | 'done';

interface FirstSync {
  statuses: readonly OwnedStatus[];
  sectionsLeft: number;
  sectionCount: number;
  canSync: boolean;
}

/** How far the sync that follows a sign-in has come. */
export function firstSyncProgress({ statuses, sectionsLeft, sectionCount, canSync }: FirstSync): {
  stage: FirstSyncStage;
  fraction: number;
} {
  const confirmed = statuses.filter(({ confirmedAt, problem }) => confirmedAt !== null && !problem);
  const fraction =
    Math.max(0, Math.min(confirmed.length, sectionCount - sectionsLeft)) / sectionCount;
  if (!canSync) return { stage: 'waiting', fraction };
  if (sectionsLeft === 0 && statuses.some(({ problem }) => problem))
    return { stage: 'partly', fraction };
  if (lastSyncAt(statuses, ROSTER_SECTION_IDS) === null) return { stage: 'essentials', fraction };
  return sectionsLeft > 0 ? { stage: 'rest', fraction } : { stage: 'done', fraction: 1 };
}
