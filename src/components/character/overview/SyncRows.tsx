import { partition } from 'es-toolkit';
import { useState } from 'react';
import { formatAgo, formatDayTime, joinFacts } from '@/features/format';
import type { RosterCharacter } from '@/features/roster/character';
import { syncStateOf } from '@/features/roster/syncState';
import { lastSyncAt, ROSTER_SECTION_IDS } from '@/features/sync/freshness';
import { hasFailed, type OwnedStatus } from '@/features/sync/sectionStatus';
import { causeOf } from '@/features/sync/wording';
import { useSectionStatuses } from '@/hooks/character';
import { sectionLabel, useIsSyncing } from '@/hooks/sync';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { ListRow, Pill, RowGroup } from '../../ui';

const STATE_LOOKS = {
  ok: { tone: 'good', icon: 'check' },
  syncing: { tone: 'accent', icon: 'sync' },
  authExpired: { tone: 'attention', icon: 'key-alert-outline' },
  error: { tone: 'bad', icon: 'sync-alert' },
} as const;

const isSound = ({ problem, skippedRows }: OwnedStatus) => problem === null && skippedRows === 0;

function SectionRow({ status, now }: { status: OwnedStatus; now: number }) {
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

/** Sections in trouble always show. The sound ones are folded away. */
export function SyncRows({ character: { id, isSignedOut } }: { character: RosterCharacter }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const statuses = useSectionStatuses(id);
  const now = useNow();
  const state = syncStateOf({
    isSignedOut: isSignedOut === 1,
    hasFailure: statuses.some(hasFailed),
    isSyncing: useIsSyncing([id]),
  });
  const syncedAt = lastSyncAt(statuses, ROSTER_SECTION_IDS);
  const [sound, troubled] = partition(statuses, isSound);
  const renderSection = (status: OwnedStatus) => (
    <SectionRow key={status.sectionId} status={status} now={now} />
  );

  return (
    <RowGroup label={t('character.sync.title')} testID="character-sync">
      <ListRow
        title={t('character.sync.lastSync')}
        subtitle={syncedAt === null ? t('character.sync.never') : formatDayTime(syncedAt, now)}
        trailing={<Pill {...STATE_LOOKS[state]} label={t(`character.sync.states.${state}`)} />}
      />
      {troubled.map(renderSection)}
      {sound.length > 0 && (
        <ListRow
          title={t('character.sync.sound', { count: sound.length })}
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {isExpanded && sound.map(renderSection)}
    </RowGroup>
  );
}
