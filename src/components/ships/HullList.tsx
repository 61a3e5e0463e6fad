import { useMemo, useState } from 'react';
import { formatCount } from '@/features/format';
import {
  ABILITIES,
  EVERY_HULL,
  hullSections,
  type BrowsedHull,
  type HullView,
} from '@/features/ships/browse';
import { useActiveCharacter, useRoster } from '@/hooks/roster';
import { useTrainee } from '@/hooks/skills';
import { t } from '@/i18n';
import { AppText, Button, Card, EmptyState, FilterBar, GroupedList, Meter, Segmented } from '../ui';
import { HullFilters } from './HullFilters';
import { HullRow } from './HullRow';

interface HullListProps {
  hulls: readonly BrowsedHull[];
  selectedId: number | undefined;
  onOpen(typeId: number): void;
}

function Verdict({ hulls, name }: { hulls: readonly BrowsedHull[]; name: string | undefined }) {
  const flyable = hulls.filter(({ readiness }) => readiness?.isReady).length;
  const isJudged = !!hulls[0]?.readiness;

  function words() {
    if (!name) return t('ships.noCharacter');
    if (!isJudged) return t('skills.ranking.unsynced', { names: name });
    return t('ships.flies', { name, flyable, total: hulls.length });
  }

  return (
    <Card>
      <AppText variant="label" tone={isJudged ? 'plain' : 'soft'} testID="hull-verdict">
        {words()}
      </AppText>
      {isJudged && <Meter value={flyable / hulls.length} />}
    </Card>
  );
}

export function HullList({ hulls, selectedId, onOpen }: HullListProps) {
  const [active] = useActiveCharacter();
  // Just after a switch, the rows are still those of the character before.
  const judgedId = useTrainee(active?.id).data?.characterId;
  const judged = useRoster().find(({ id }) => id === judgedId) ?? active;
  const [view, setView] = useState(EVERY_HULL);
  const change = (part: Partial<HullView>) => setView({ ...view, ...part });
  const hasCharacter = !!hulls[0]?.readiness;
  const sections = useMemo(
    () =>
      hullSections(hulls, view).map((section) => ({
        ...section,
        key: section.label,
        trailing: formatCount(section.rows.length),
      })),
    [hulls, view]
  );

  return (
    <GroupedList
      header={
        <>
          <Verdict hulls={hulls} name={judged?.name} />
          {hasCharacter && (
            <Segmented
              label={t('ships.ability.label')}
              options={ABILITIES.map((value) => ({ value, label: t(`ships.ability.${value}`) }))}
              value={view.ability}
              onChange={(ability) => change({ ability })}
            />
          )}
          <FilterBar
            value={view.search}
            onChangeText={(search) => change({ search })}
            placeholder={t('ships.search')}>
            <HullFilters hulls={hulls} view={view} onChange={change} hasCharacter={hasCharacter} />
          </FilterBar>
        </>
      }
      sections={sections}
      keyOf={({ hull }) => hull.id}
      renderRow={(row) => (
        <HullRow
          {...row}
          showsClass={view.isNearestFirst}
          isSelected={row.hull.id === selectedId}
          onPress={() => onOpen(row.hull.id)}
        />
      )}
      empty={
        <EmptyState
          icon="magnify"
          tone="muted"
          title={t('ships.noMatches.title')}
          message={t('ships.noMatches.message')}>
          <Button label={t('ships.filters.clear')} onPress={() => setView(EVERY_HULL)} />
        </EmptyState>
      }
    />
  );
}
