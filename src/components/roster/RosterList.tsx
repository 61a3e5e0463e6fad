import { router } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { membersOf, type Account } from '@/features/accounts/account';
import type { RosterCharacter } from '@/features/roster/character';
import { sortRoster } from '@/features/roster/sorts';
import { matchesSearch } from '@/features/search';
import { useAccounts } from '@/hooks/accounts';
import { useAlertCounts } from '@/hooks/alerts';
import { useSyncFailures } from '@/hooks/character';
import { useCore, useSetting } from '@/hooks/core';
import { useActiveCharacter, useRoster } from '@/hooks/roster';
import { useNow } from '@/hooks/useNow';
import { GroupedList, NoMatches, useLayout } from '../ui';
import { RemoveCharacterDialog } from './RemoveCharacterDialog';
import { RosterRow } from './RosterRow';
import { RosterTools } from './RosterTools';
import { RosterTotals } from './RosterTotals';

function useListedCharacters(search: string, account: Account | undefined) {
  const roster = useRoster();
  const [sort] = useSetting('rosterSort');
  const now = useNow();
  return useMemo(() => {
    const members = account ? membersOf(account, roster) : roster;
    const matches = members.filter(({ name }) => matchesSearch(name, search));
    return [{ key: 'roster', rows: sortRoster(matches, sort, now) }];
  }, [roster, account, search, sort, now]);
}

/** Beside the roster, the detail already shows whoever is active. */
function useOpenCharacter() {
  const { settings } = useCore();
  const { isSplit } = useLayout();
  return useCallback(
    (id: number) => {
      settings.setState({ activeCharacterId: id });
      if (!isSplit) router.navigate(`/character/${id}/overview`);
    },
    [isSplit, settings]
  );
}

export function RosterList({ onArrange }: { onArrange(): void }) {
  const [search, setSearch] = useState('');
  const [leaving, setLeaving] = useState<RosterCharacter | null>(null);
  const [accountId, setAccountId] = useState<string | null>(null);
  const account = useAccounts().find(({ id }) => id === accountId);
  const sections = useListedCharacters(search, account);
  const [active] = useActiveCharacter();
  const alertCounts = useAlertCounts();
  const failures = useSyncFailures();
  const open = useOpenCharacter();

  return (
    <>
      <GroupedList
        look="separate"
        sections={sections}
        keyOf={({ id }) => id}
        renderRow={(character) => (
          <RosterRow
            character={character}
            isActive={character.id === active?.id}
            alerts={alertCounts.get(character.id) ?? 0}
            failure={failures[character.id]}
            onOpen={open}
            onRemove={setLeaving}
          />
        )}
        header={
          <>
            <RosterTotals />
            <RosterTools
              search={search}
              onSearch={setSearch}
              account={account}
              onNarrow={setAccountId}
              onArrange={onArrange}
            />
          </>
        }
        empty={<NoMatches />}
        testID="roster-list"
      />
      {leaving && <RemoveCharacterDialog character={leaving} onClose={() => setLeaving(null)} />}
    </>
  );
}
