import { formatAgo, formatDateTime, formatSpan } from '@/features/format';
import type { RosterCharacter } from '@/features/roster/character';
import type { QueuedSkill } from '@/features/training/heldSkills';
import { levelProgress, timeLeftIn } from '@/features/training/queue';
import type { CharacterTraining } from '@/features/training/standing';
import { entryLabel } from '@/features/training/wording';
import { useTraining } from '@/hooks/training';
import { t } from '@/i18n';
import { TrainingPill } from '../training/TrainingPill';
import { AppText, EmptyState, GroupedList, LevelPips, ListRow, Meter, useLayout } from '../ui';
import { QueueSummary } from './QueueSummary';
import { StyleSheet } from 'react-native';

interface QueueRowProps {
  entry: QueuedSkill;
  place: number;
  isTraining: boolean;
  now: number;
}

function QueueRow({ entry, place, isTraining, now }: QueueRowProps) {
  const { isCompact } = useLayout();
  const { endsAt, level } = entry;
  const timeLeft = timeLeftIn(entry, now);
  return (
    <ListRow
      leading={
        <AppText tone={isTraining ? 'accent' : 'muted'} align="center" style={styles.place}>
          {place}
        </AppText>
      }
      title={entryLabel(entry)}
      subtitle={
        endsAt === null ? null : t('character.queue.ends', { when: formatDateTime(endsAt, now) })
      }
      trailing={
        <>
          {isTraining && !isCompact && <TrainingPill state="training" />}
          <LevelPips held={level - 1} training={level} />
        </>
      }
      value={timeLeft === null ? null : formatSpan(timeLeft)}
      footer={
        isTraining && (
          <Meter value={levelProgress(entry, now)} label={t('roster.training.states.training')} />
        )
      }
      testID="queue-row"
    />
  );
}

function EmptyQueue({ training, now }: { training: CharacterTraining | null; now: number }) {
  if (!training) {
    return (
      <EmptyState
        icon="sync"
        title={t('roster.sync.notSynced')}
        message={t('character.notSynced')}
      />
    );
  }
  const stoppedAt = 'stoppedAt' in training ? training.stoppedAt : null;
  return (
    <EmptyState
      icon="sleep"
      tone={training.state === 'lapsed' ? 'bad' : 'attention'}
      title={t(`roster.training.states.${training.state}`)}
      message={
        stoppedAt === null
          ? t('character.queue.empty')
          : t('character.queue.stopped', { ago: formatAgo(stoppedAt, now) })
      }
    />
  );
}

export function QueueTab({ character }: { character: RosterCharacter }) {
  const { training, now } = useTraining(character);
  const queued = training && 'queued' in training ? training.queued : [];
  const running = training?.state === 'training' ? training : null;
  return (
    <GroupedList
      header={training && <QueueSummary queued={queued} running={running} now={now} />}
      sections={[{ key: 'queue', rows: queued }]}
      keyOf={({ position }) => position}
      renderRow={(entry, index) => (
        <QueueRow
          entry={entry}
          place={index + 1}
          isTraining={entry === running?.current}
          now={now}
        />
      )}
      empty={<EmptyQueue training={training} now={now} />}
    />
  );
}

const styles = StyleSheet.create({ place: { minWidth: 18 } });
