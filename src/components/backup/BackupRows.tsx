import { BackupRefused, LARGEST_BACKUP_MEGABYTES } from '@/features/backup/packing';
import { useBackupPicking, useBackupSharing } from '@/hooks/backup';
import { t } from '@/i18n';
import { AppText, Button, Dialog, ListRow, RowGroup, showToast, Spinner } from '../ui';
import { RestoreDialog } from './RestoreDialog';

const LIMIT = { most: LARGEST_BACKUP_MEGABYTES };

function toastBackupFailure(error: unknown) {
  const phrase = error instanceof BackupRefused ? 'backup.tooMuch' : 'backup.makeFailed';
  showToast(t(phrase, LIMIT), 'bad');
}

export function BackupRows() {
  const sharing = useBackupSharing();
  const picking = useBackupPicking();
  const isBusy = sharing.isPending || picking.isPending;
  const picked = picking.isError ? 'unreadable' : picking.data;

  return (
    <>
      <RowGroup label={t('backup.title')} note={t('backup.note')}>
        <ListRow
          icon="export-variant"
          title={t('backup.make')}
          subtitle={t(sharing.isPending ? 'backup.making' : 'backup.makeHint')}
          trailing={sharing.isPending && <Spinner />}
          onPress={isBusy ? undefined : () => sharing.mutateAsync().catch(toastBackupFailure)}
        />
        <ListRow
          icon="backup-restore"
          title={t('backup.restore')}
          subtitle={t(picking.isPending ? 'backup.checking' : 'backup.restoreHint')}
          trailing={picking.isPending && <Spinner />}
          onPress={isBusy ? undefined : () => picking.mutate()}
        />
      </RowGroup>
      {typeof picked === 'string' ? (
        <Dialog
          isOpen
          onClose={picking.reset}
          title={t('backup.refused.title')}
          message={t(`backup.refused.${picked}`, LIMIT)}
          buttons={<Button fills label={t('common.close')} onPress={picking.reset} />}>
          <AppText tone="soft">{t('backup.refused.unchanged')}</AppText>
        </Dialog>
      ) : (
        picked && <RestoreDialog backup={picked} onClose={picking.reset} />
      )}
    </>
  );
}
