import { StyleSheet } from 'react-native';
import { formatDayTime, formatSpan } from '@/features/format';
import { levelProgress } from '@/features/training/queue';
import type { CharacterTraining } from '@/features/training/standing';
import { entryLabel, stoppageNote } from '@/features/training/wording';
import { TrainingPill } from './TrainingPill';
import { AppText, HStack, Meter, useLayout, VStack } from '../ui';

export function TrainingLine({ training, now }: { training: CharacterTraining; now: number }) {
  const { isStacked } = useLayout();
  if (training.state !== 'training') {
    return (
      <HStack wraps style={styles.stopped}>
        <TrainingPill state={training.state} />
        <AppText variant="detail" tone="soft">
          {stoppageNote(training, now)}
        </AppText>
      </HStack>
    );
  }

  const { current } = training;
  return (
    <>
      <HStack wraps style={styles.line}>
        <AppText
          variant="detail"
          tone="soft"
          numberOfLines={isStacked ? undefined : 1}
          style={isStacked ? styles.ownLine : styles.skill}>
          {entryLabel(current)}
        </AppText>
        <AppText variant="detail">{formatSpan(current.endsAt - now)}</AppText>
      </HStack>
      <HStack>
        <VStack fills>
          <Meter value={levelProgress(current, now)} />
        </VStack>
        <AppText variant="caption" tone="muted" align="right" style={styles.end}>
          {formatDayTime(current.endsAt, now)}
        </AppText>
      </HStack>
    </>
  );
}

const styles = StyleSheet.create({
  stopped: { minHeight: 32, alignContent: 'center' },
  line: { rowGap: 0 },
  ownLine: { width: '100%' },
  skill: { flex: 1 },
  // Fits the longest date, so that the meters are one length from row to row.
  end: { minWidth: 108 },
});
