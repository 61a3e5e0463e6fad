import { newcomersIn, type Backup } from '@/features/backup/reading';
import { formatCount, formatDateTime, formatList } from '@/features/format';
import { MOST_CHARACTERS } from '@/features/roster/character';
import { useRestoreBackup } from '@/hooks/backup';
import { useRoster } from '@/hooks/roster';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { goTo } from '../shell/destinations';
import { AppText, Button, Card, Dialog, HStack, Notice, showToast } from '../ui';
import { useSubmission } from '../ui/useSubmission';

function holdingsOf({ profile, rowCounts }: Backup) {
  const holdings = [
    ['characters', profile.characters.length],
    ['accounts', profile.accounts.length],
    ['plans', profile.plans.length],
    ['wealth', rowCounts.wealth],
    ['journal', rowCounts.journal],
    ['transactions', rowCounts.transactions],
    ['mining', rowCounts.mining],
  ] as const;
  return holdings.filter(([name, count]) => count > 0 || name === 'characters');
}

export function RestoreDialog({ backup, onClose }: { backup: Backup; onClose(): void }) {
  const restoreBackup = useRestoreBackup();
  const { submit, isBusy, hasFailed } = useSubmission(onClose);
  const rosterIds = useRoster().map(({ id }) => id);
  const { admitted, leftOut } = newcomersIn(backup.profile, rosterIds);
  const date = formatDateTime(backup.profile.madeAt, useNow());

  async function restore() {
    await restoreBackup(backup);
    showToast(t('backup.restored'), 'good');
    if (admitted.length > 0) goTo('/');
  }

  return (
    <Dialog
      isOpen
      onClose={onClose}
      title={t('backup.preview.title')}
      message={t('backup.preview.message', { date })}
      buttons={
        <>
          <Button fills label={t('common.cancel')} isDisabled={isBusy} onPress={onClose} />
          <Button
            fills
            variant="primary"
            label={t('backup.preview.confirm')}
            isBusy={isBusy}
            onPress={() => submit(restore)}
          />
        </>
      }>
      <Card>
        {holdingsOf(backup).map(([name, count]) => (
          <HStack key={name} accessible wraps justify="space-between">
            <AppText tone="soft">{t(`backup.holds.${name}`)}</AppText>
            <AppText variant="strong">{formatCount(count)}</AppText>
          </HStack>
        ))}
      </Card>
      {admitted.length > 0 && (
        <Notice message={t('backup.preview.signIn', { count: admitted.length })} />
      )}
      {leftOut.length > 0 && (
        <Notice
          tone="attention"
          message={t('backup.preview.leftOut', {
            most: MOST_CHARACTERS,
            names: formatList(leftOut.map(({ name }) => name)),
          })}
        />
      )}
      {hasFailed && <Notice tone="bad" message={t('shell.saveFailed')} />}
    </Dialog>
  );
}
