import { formatAgo, joinFacts } from '@/features/format';
import { hasFailed, isSound, type OwnedStatus } from '@/features/sync/sectionStatus';
import { causeOf } from '@/features/sync/wording';
import { sectionLabel } from '@/hooks/sync';
import { t } from '@/i18n';
import { ListRow } from '../ui';

/** How one section's last sync went. */
export function SectionRow({ status, now }: { status: OwnedStatus; now: number }) {
  const { sectionId, confirmedAt, problem, skippedRows } = status;
  const cause = hasFailed(status)
    ? causeOf(status)
    : t('character.sync.retrying', { cause: causeOf(status) });
  const troubleTone = hasFailed(status) ? 'bad' : 'attention';
  return (
    <ListRow
      icon={isSound(status) ? 'check' : 'alert-circle-outline'}
      iconTone={isSound(status) ? 'good' : troubleTone}
      title={sectionLabel(sectionId)}
      subtitle={joinFacts(
        problem && cause,
        skippedRows > 0 && t('character.sync.skipped', { count: skippedRows })
      )}
      subtitleTone={troubleTone}
      value={confirmedAt === null ? t('character.sync.never') : formatAgo(confirmedAt, now)}
      testID="section-status"
    />
  );
}
