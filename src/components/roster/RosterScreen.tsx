import { sortRoster } from '@/features/roster/sorts';
import { useAlertCounts } from '@/hooks/alerts';
import { useCore, useSetting } from '@/hooks/core';
import { useActiveCharacter, useRoster } from '@/hooks/roster';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { Screen } from '../shell';
import { Card, EmptyState, GroupedList } from '../ui';
import { CharacterSummary } from './CharacterSummary';

export function RosterScreen() {
  const { signIn } = useCore();
  const [sort] = useSetting('rosterSort');
  const [active, setActiveId] = useActiveCharacter();
  const alerts = useAlertCounts();
  const rows = sortRoster(useRoster(), sort, useNow());
  return (
    <Screen title={t('shell.destinations.roster')} testID="roster-screen">
      <GroupedList
        look="separate"
        sections={[{ key: 'roster', rows }]}
        keyOf={({ id }) => id}
        renderRow={(character) => (
          <Card onPress={() => setActiveId(character.id)} testID="roster-row">
            <CharacterSummary
              character={character}
              isActive={character === active}
              alerts={alerts.get(character.id) ?? 0}
            />
          </Card>
        )}
        empty={
          <EmptyState
            icon="account-plus-outline"
            title={t('roster.empty.title')}
            message={t('roster.empty.message')}
            action={{ label: t('roster.empty.action'), onPress: () => void signIn.start() }}
          />
        }
      />
    </Screen>
  );
}
