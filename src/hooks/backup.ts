import { useMutation } from '@tanstack/react-query';
import { pickBackup, restoreBackup, shareBackup } from '@/sync/backup';
import { useCore } from './core';
import { useAction } from './useWrite';

export function useBackupSharing() {
  const core = useCore();
  return useMutation({ mutationFn: () => shareBackup(core) });
}

export function useBackupPicking() {
  const core = useCore();
  // The answer holds the file, which should not outstay its dialog.
  return useMutation({ mutationFn: () => pickBackup(core), gcTime: 0 });
}

export const useRestoreBackup = () => useAction(restoreBackup);
