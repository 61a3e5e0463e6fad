import type { Core } from '@/bootstrap/core';
import { collectHistory, collectProfile } from '@/db/backup/collect';
import { mergeBackup } from '@/db/backup/merge';
import { BACKUP_FORMAT, BACKUP_VERSION, profileSchema } from '@/features/backup/format';
import { createPacker, LARGEST_BACKUP, type BackupFault } from '@/features/backup/packing';
import { inspectBackup, type Backup } from '@/features/backup/reading';
import { gameDay } from '@/features/time';
import { whilePaused } from './whilePaused';

export function shareBackup({ db, sync, settings, services }: Core) {
  const madeAt = services.clock.now();
  const stamp = { format: BACKUP_FORMAT, version: BACKUP_VERSION, madeAt };
  const file = { name: `${BACKUP_FORMAT}-${gameDay(madeAt)}.gz`, mimeType: 'application/gzip' };
  return services.files.share(file, (write) =>
    whilePaused(sync, async () => {
      const packer = createPacker(write);
      const profile = await collectProfile(db);
      packer.add(profileSchema.parse({ ...stamp, settings: settings.getState(), ...profile }));
      await collectHistory(db, packer.add);
      packer.end();
    })
  );
}

/** Reads the whole of a file that the player picks, and changes nothing. Null if none is picked. */
export async function pickBackup({ services }: Core): Promise<Backup | BackupFault | null> {
  const file = await services.files.pick();
  if (!file) return null;
  return file.size > LARGEST_BACKUP ? 'tooLarge' : inspectBackup(await file.read());
}

export function restoreBackup({ db, sync, settings }: Core, backup: Backup) {
  return whilePaused(sync, async () => {
    await db.transaction().execute((tx) => mergeBackup(tx, backup));
    settings.setState(backup.profile.settings);
  });
}
