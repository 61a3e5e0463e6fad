import { uniq } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { space } from '@/design/tokens';
import { formatList } from '@/features/format';
import type { OwnedStatus } from '@/features/sync/sectionStatus';
import { causeOf } from '@/features/sync/wording';
import { useOwners } from '@/hooks/roster';
import { sectionLabel, useConnection } from '@/hooks/sync';
import { t } from '@/i18n';
import { Notice } from '../ui';

function useNotice(failures: readonly OwnedStatus[]) {
  const { isOnline, holdReason } = useConnection();
  const owners = useOwners();
  const [failure] = failures;

  if (!isOnline || holdReason === 'unreachable') {
    const message = t(isOnline ? 'sync.holds.unreachable' : 'sync.offline');
    return <Notice tone="attention" icon="wifi-off" message={message} testID="offline-banner" />;
  }
  if (holdReason) return <Notice icon="timer-sand" message={t(`sync.holds.${holdReason}`)} />;
  if (!failure) return null;

  const alike = failures.filter(({ sectionId }) => sectionId === failure.sectionId);
  const names = uniq(alike.flatMap(({ ownerId }) => owners.get(ownerId)?.name ?? []));
  const title = t(names.length > 0 ? 'shell.syncFailedFor' : 'shell.syncFailed', {
    section: sectionLabel(failure.sectionId),
    owners: formatList(names),
  });
  return <Notice tone="bad" title={title} message={causeOf(failure)} testID="sync-failure" />;
}

/** Why the data below may be out of date, if there is a reason. */
export function SyncNotice({ failures }: { failures: readonly OwnedStatus[] }) {
  const notice = useNotice(failures);
  return notice && <View style={styles.frame}>{notice}</View>;
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
