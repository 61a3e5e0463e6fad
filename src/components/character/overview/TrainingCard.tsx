import { router } from 'expo-router';
import { formatCount, formatSp } from '@/features/format';
import { totalSpOf, type RosterCharacter } from '@/features/roster/character';
import { useTraining } from '@/hooks/training';
import { t } from '@/i18n';
import { TrainingLine } from '../../training/TrainingLine';
import { AppText, Card, HStack } from '../../ui';

export function TrainingCard({ character }: { character: RosterCharacter }) {
  const { training, now } = useTraining(character);
  const sp = totalSpOf(character, now);
  if (sp === null) return null;
  return (
    <Card onPress={() => router.setParams({ tab: 'queue' })}>
      <HStack wraps justify="space-between">
        <AppText variant="figure">{formatSp(sp)}</AppText>
        {character.unallocatedSp ? (
          <AppText variant="detail" tone="accent">
            {t('character.pilot.unallocated', { points: formatCount(character.unallocatedSp) })}
          </AppText>
        ) : null}
      </HStack>
      {training && <TrainingLine training={training} now={now} />}
    </Card>
  );
}
