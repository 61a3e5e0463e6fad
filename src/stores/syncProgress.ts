import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Hold } from '@/features/sync/problems';

export interface SyncProgress {
  isOnline: boolean;
  hold: Hold | null;
  /** Sections waiting or running, for each owner that has any. Chores are not counted. */
  sectionsLeft: ReadonlyMap<number, number>;
}

export type SyncProgressStore = StoreApi<SyncProgress>;

export function createSyncProgressStore(isOnline: boolean): SyncProgressStore {
  return createStore<SyncProgress>(() => ({ isOnline, hold: null, sectionsLeft: new Map() }));
}

export const isSyncing = ({ sectionsLeft }: SyncProgress) => sectionsLeft.size > 0;
