import { partition } from 'es-toolkit';
import { useState } from 'react';
import { formatDayTime } from '@/features/format';
import type { RosterCharacter } from '@/features/roster/character';
import { syncStateOf } from '@/features/roster/syncState';
import { lastSyncAt, ROSTER_SECTION_IDS } from '@/features/sync/freshness';
import { hasFailed, isSound, type OwnedStatus } from '@/features/sync/sectionStatus';
import { useIsSyncing, useSectionStatuses } from '@/hooks/sync';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { SectionRow } from '../../shell/SectionRow';
import { ListRow, Pill, RowGroup } from '../../ui';

const STATE_LOOKS = {
  ok: { tone: 'good', icon: 'check' },
  syncing: { tone: 'accent', icon: 'sync' },
  authExpired: { tone: 'attention', icon: 'key-alert-outline' },
  error: { tone: 'bad', icon: 'sync-alert' },
} as const;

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
