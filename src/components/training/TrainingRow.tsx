import { StyleSheet } from 'react-native';
import { formatAgo, formatDateTime, formatSpan, formatSpRate, joinFacts } from '@/features/format';
import type { RosterCharacter } from '@/features/roster/character';
import { DAY } from '@/features/time';
import { spPerHour } from '@/features/training/queue';
import type { RunningTraining, StoppedTraining } from '@/features/training/standing';
import { entryLabel, stoppageNote } from '@/features/training/wording';
import { useTraining } from '@/hooks/training';
import { t } from '@/i18n';
import { AppText, HStack, useLayout, VStack } from '../ui';
import { TraineeRow, type TraineeFacts } from './TraineeRow';
import { TrainingLine } from './TrainingLine';
import { TrainingPill } from './TrainingPill';

const ENDS_SOON = DAY;

function stoppedFacts(training: StoppedTraining, now: number): TraineeFacts {
  const stoppedAt = training.state === 'paused' ? null : training.stoppedAt;
  return {
    subtitle:
      stoppedAt === null
        ? stoppageNote(training, now)
        : t('roster.training.stoppedAgo', { ago: formatAgo(stoppedAt, now) }),
    trailing: <TrainingPill state={training.state} />,
  };
}

function queueWords({ current, queued, queueEndsAt }: RunningTraining, now: number) {
  return {
    rate: formatSpRate(spPerHour(current)),
    length: t('roster.training.skills', { count: queued.length }),
    timeLeft: formatSpan(queueEndsAt - now),
    tone: queueEndsAt - now < ENDS_SOON ? 'attention' : 'plain',
    end: t('roster.training.queueEnds', { when: formatDateTime(queueEndsAt, now) }),
  } as const;
}

function stackedFacts(training: RunningTraining, now: number): TraineeFacts {
  const { rate, length, timeLeft, tone, end } = queueWords(training, now);
  return {
    subtitle: entryLabel(training.current),
    subtitleTone: 'soft',
    value: timeLeft,
    valueTone: tone,
    subValue: length,
    subValueTone: 'soft',
    footer: (
      <HStack wraps justify="space-between">
        <AppText variant="caption" tone="muted">
          {rate}
        </AppText>
        <AppText variant="caption" tone="muted">
          {end}
        </AppText>
      </HStack>
    ),
  };
}

function factsInColumns(training: RunningTraining, now: number): TraineeFacts {
  const { rate, length, timeLeft, tone, end } = queueWords(training, now);
  return {
    subtitle: joinFacts(length, rate),
    trailing: (
      <>
        <VStack gap="none" style={styles.current}>
          <TrainingLine training={training} now={now} />
        </VStack>
        <VStack gap="none" align="flex-end" style={styles.queue}>
          <AppText variant="strong" tone={tone}>
            {timeLeft}
          </AppText>
          <AppText variant="caption" tone="muted" align="right">
            {end}
          </AppText>
        </VStack>
      </>
    ),
  };
}

export function TrainingRow({ character }: { character: RosterCharacter }) {
  const { training, now } = useTraining(character);
  const runningFacts = useLayout().isSplit ? factsInColumns : stackedFacts;
  const facts =
    training &&
    (training.state === 'training' ? runningFacts(training, now) : stoppedFacts(training, now));
  return <TraineeRow character={character} facts={facts} testID="training-row" />;
}

const styles = StyleSheet.create({
  current: { width: 300 },
  queue: { width: 210 },
});
