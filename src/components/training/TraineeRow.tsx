import { router } from 'expo-router';
import type { RosterCharacter } from '@/features/roster/character';
import { t } from '@/i18n';
import { Portrait } from '../game';
import { ListRow, type ListRowProps } from '../ui';

export type TraineeFacts = Partial<ListRowProps>;

interface TraineeRowProps {
  character: RosterCharacter;
  /** None until the character has synced. */
  facts: TraineeFacts | null | undefined;
  testID: string;
}

/** A character in a list about training. It opens their queue. */
export function TraineeRow({ character, facts, testID }: TraineeRowProps) {
  return (
    <ListRow
      leading={<Portrait id={character.id} />}
      title={character.name}
      {...(facts ?? { subtitle: t('roster.sync.notSynced') })}
      onPress={() => router.push(`/character/${character.id}/queue`)}
      testID={testID}
    />
  );
}
