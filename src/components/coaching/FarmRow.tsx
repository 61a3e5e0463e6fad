import { StyleSheet } from 'react-native';
import { SP_AN_EXTRACTION, type Farm, type Harvest } from '@/features/coaching/farming';
import { formatCompactSp, formatCount, formatDayTime } from '@/features/format';
import { isStopped, trainingOf } from '@/features/training/standing';
import { t } from '@/i18n';
import { TraineeRow, type TraineeFacts } from '../training/TraineeRow';
import { AppText, HStack, Meter, Pill, VStack } from '../ui';

function factsOf(harvest: Harvest, hasStopped: boolean, now: number): TraineeFacts {
  const { ready, nextAt, spToNext } = harvest;
  const holdUp = t(`coaching.farms.${hasStopped ? 'notTraining' : 'queueTooShort'}`);
  return {
    subtitle:
      nextAt === null ? holdUp : t('coaching.farms.next', { when: formatDayTime(nextAt, now) }),
    subtitleTone: nextAt === null ? 'attention' : 'soft',
    trailing: ready > 0 && (
      <Pill
        tone="good"
        icon="needle"
        label={t('coaching.farms.ready', { amount: formatCount(ready) })}
      />
    ),
    footer: (
      <HStack>
        <VStack fills>
          <Meter value={Math.max(0, 1 - spToNext / SP_AN_EXTRACTION)} />
        </VStack>
        <AppText variant="caption" tone="muted" align="right" style={styles.toGo}>
          {t('coaching.farms.toGo', { points: formatCompactSp(spToNext) })}
        </AppText>
      </HStack>
    ),
  };
}

export function FarmRow({ farm: { character, harvest }, now }: { farm: Farm; now: number }) {
  const training = trainingOf(character, now);
  const facts = harvest && training && factsOf(harvest, isStopped(training), now);
  return <TraineeRow character={character} facts={facts} testID="farm-row" />;
}

// Fits the longest figure, so that the meters are one length from row to row.
const styles = StyleSheet.create({ toGo: { minWidth: 96 } });
