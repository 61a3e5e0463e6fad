import { useState } from 'react';
import { OwnerChip, ReadState } from '@/components/shell';
import {
  EmptyState,
  FilterBar,
  GroupedList,
  NoMatches,
  Sheet,
  useDisclosure,
} from '@/components/ui';
import { COLONY_STATES, colonyStateOf, type Colony } from '@/features/planets/colony';
import { planetLabel } from '@/features/planets/wording';
import { useOwnerScope } from '@/hooks/ownerScope';
import { useColonies, useColonyTotals } from '@/hooks/planets';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { ColonyDetail } from './ColonyDetail';
import { ColonyFigures } from './ColonyFigures';
import { ColonyRow } from './ColonyRow';

const keyOf = ({ characterId, planetId }: Colony) => `${characterId} ${planetId}`;

export function ColonyList() {
  const { ownerIds } = useOwnerScope();
  const [search, setSearch] = useState('');
  const [tapped, setTapped] = useState<Colony>();
  const [sheet, openSheet] = useDisclosure();
  const now = useNow();
  const totals = useColonyTotals(ownerIds, now);
  const colonies = useColonies({ ownerIds, search });
  const rows = colonies.data ?? [];
  // A sync can move the open colony beyond the rows that are loaded.
  const opened = tapped && (rows.find((colony) => keyOf(colony) === keyOf(tapped)) ?? tapped);

  function open(colony: Colony) {
    setTapped(colony);
    openSheet();
  }

  return (
    <>
      <GroupedList
        header={
          <>
            <ColonyFigures totals={totals} now={now} />
            <FilterBar value={search} onChangeText={setSearch} placeholder={t('planets.search')}>
              <OwnerChip charactersOnly />
            </FilterBar>
          </>
        }
        sections={COLONY_STATES.map((state) => ({
          key: state,
          label: t(`planets.states.${state}`),
          tone: state === 'stopped' ? 'attention' : 'accent',
          rows: rows.filter((colony) => colonyStateOf(colony, now) === state),
        }))}
        keyOf={keyOf}
        renderRow={(colony) => <ColonyRow colony={colony} now={now} onPress={() => open(colony)} />}
        onEndReached={colonies.loadMore}
        empty={
          <ReadState read={colonies}>
            {search.trim() ? (
              <NoMatches />
            ) : (
              <EmptyState
                icon="earth"
                title={t('planets.empty.title')}
                message={t('planets.empty.message')}
              />
            )}
          </ReadState>
        }
      />
      {opened && (
        <Sheet {...sheet} title={planetLabel(opened)}>
          <ColonyDetail colony={opened} now={now} />
        </Sheet>
      )}
    </>
  );
}
