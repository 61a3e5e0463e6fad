import { router } from 'expo-router';
import { formatDateTime, formatSpan, formatSpRate, joinFacts } from '@/features/format';
import type { RosterCharacter } from '@/features/roster/character';
import { DAY } from '@/features/time';
import { spPerHour } from '@/features/training/queue';
import type { CharacterTraining } from '@/features/training/standing';
import { entryLabel, stoppageNote } from '@/features/training/wording';
import { useTraining } from '@/hooks/training';
import { t } from '@/i18n';
import { Portrait } from '../game';
import { AppText, HStack, ListRow, type ListRowProps } from '../ui';
import { TrainingPill } from './TrainingPill';

const ENDS_SOON = DAY;

function factsOf(training: CharacterTraining | null, now: number): Partial<ListRowProps> {
  if (!training) return { subtitle: t('roster.sync.notSynced') };
  if (training.state !== 'training') {
    return {
      trailing: <TrainingPill state={training.state} />,
      value: stoppageNote(training, now),
    };
  }

  const { current, queued, queueEndsAt } = training;
  return {
    subtitle: joinFacts(entryLabel(current), formatSpan(current.endsAt - now)),
    subtitleTone: 'soft',
    value: formatSpan(queueEndsAt - now),
    valueTone: queueEndsAt - now < ENDS_SOON ? 'attention' : 'plain',
    subValue: t('roster.training.skills', { count: queued.length }),
    subValueTone: 'soft',
    footer: (
      <HStack wraps justify="space-between">
        <AppText variant="caption" tone="muted">
          {formatSpRate(spPerHour(current))}
        </AppText>
        <AppText variant="caption" tone="muted">
          {t('character.queue.ends', { when: formatDateTime(queueEndsAt, now) })}
        </AppText>
      </HStack>
    ),
  };
}

export function TrainingRow({ character }: { character: RosterCharacter }) {
  const { training, now } = useTraining(character);
  return (
    <ListRow
      leading={<Portrait id={character.id} />}
      title={character.name}
      {...factsOf(training, now)}
      onPress={() => router.push(`/character/${character.id}/queue`)}
      testID="training-row"
    />
  );
}
