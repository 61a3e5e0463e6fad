export type SyncState = 'ok' | 'syncing' | 'authExpired' | 'error';

/** The worst that is true of any of a character's sections. */
export function syncStateOf(character: {
  isSignedOut: boolean;
  hasFailure: boolean;
  isSyncing: boolean;
}): SyncState {
  if (character.isSignedOut) return 'authExpired';
  if (character.hasFailure) return 'error';
  return character.isSyncing ? 'syncing' : 'ok';
}
