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
import { AppText, Button, EmptyState, GroupedList, SearchField, Segmented } from '../ui';
import { HullFilters } from './HullFilters';
import { HullRow } from './HullRow';

interface HullListProps {
  hulls: readonly BrowsedHull[];
  selectedId: number | undefined;
  onOpen(typeId: number): void;
}

function verdictOn(hulls: readonly BrowsedHull[], name: string | undefined) {
  if (!name) return t('ships.noCharacter');
  if (!hulls[0]?.readiness) return t('skills.ranking.unsynced', { names: name });
  const flyable = hulls.filter(({ readiness }) => readiness?.isReady).length;
  return t('ships.flies', { name, flyable, total: hulls.length });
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
          <SearchField
            value={view.search}
            onChangeText={(search) => change({ search })}
            placeholder={t('ships.search')}
          />
          {hasCharacter && (
            <Segmented
              label={t('ships.ability.label')}
              options={ABILITIES.map((value) => ({ value, label: t(`ships.ability.${value}`) }))}
              value={view.ability}
              onChange={(ability) => change({ ability })}
            />
          )}
          <HullFilters hulls={hulls} view={view} onChange={change} hasCharacter={hasCharacter} />
          <AppText variant="detail" tone="soft" testID="hull-verdict">
            {verdictOn(hulls, judged?.name)}
          </AppText>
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
