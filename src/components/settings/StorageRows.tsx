import { useClearCache, useRemoveAllData } from '@/hooks/settings';
import { useConnection } from '@/hooks/sync';
import { t } from '@/i18n';
import { goTo } from '../shell/destinations';
import { ConfirmDialog, ListRow, RowGroup, showToast, useDisclosure } from '../ui';

export function StorageRows() {
  const [clearing, askToClear] = useDisclosure();
  const [removal, askToRemove] = useDisclosure();
  const clearCache = useClearCache();
  const removeAllData = useRemoveAllData();
  const { isOnline } = useConnection();
  const message = t('settings.clearCache.message');

  async function clear() {
    await clearCache();
    showToast(t('settings.clearCache.done'), 'good');
  }

  async function remove() {
    await removeAllData();
    showToast(t('settings.removeAll.done'), 'good');
    goTo('/');
  }

  return (
    <>
      <RowGroup label={t('settings.storage')}>
        <ListRow
          icon="broom"
          title={t('settings.clearCache.label')}
          subtitle={t('settings.clearCache.hint')}
          onPress={askToClear}
        />
        <ListRow
          icon="delete-outline"
          iconTone="bad"
          title={t('settings.removeAll.label')}
          titleTone="bad"
          subtitle={t('settings.removeAll.hint')}
          onPress={askToRemove}
        />
      </RowGroup>
      <ConfirmDialog
        {...clearing}
        title={t('settings.clearCache.title')}
        message={isOnline ? message : t('settings.clearCache.offline', { message })}
        confirmLabel={t('common.clear')}
        onConfirm={clear}
      />
      <ConfirmDialog
        {...removal}
        isDestructive
        title={t('settings.removeAll.title')}
        message={t('settings.removeAll.message')}
        confirmLabel={t('settings.removeAll.confirm')}
        onConfirm={remove}
      />
    </>
  );
}
