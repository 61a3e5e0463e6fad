import type { Core } from '@/bootstrap/core';

/** Returns whether this is news. */
export function noteConnection({ progress, api }: Core, isOnline: boolean): boolean {
  if (isOnline === progress.getState().isOnline) return false;
  progress.setState({ isOnline, hold: null });
  api.esi.noteReconnection();
  api.logins.noteReconnection();
  return true;
}

/** A sleeping app is not told when the network comes or goes, so it asks on waking. */
export async function checkConnection(core: Core) {
  noteConnection(core, await core.services.presence.isOnline());
}
