import { groupBy, sortBy } from 'es-toolkit';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { formatCount, formatLevel } from '@/features/format';
import type { BrowsedHull } from '@/features/ships/browse';
import { levelNeededBy } from '@/features/ships/hull';
import { nextLevelOf } from '@/features/skills/browse';
import type { SkillCatalogue } from '@/features/skills/catalogue';
import { skillIdsOf, stepsFor } from '@/features/skills/steps';
import { trainedLevelOf, type RosterTrainee } from '@/features/skills/trainee';
import { useActiveCharacter, useOwners } from '@/hooks/roster';
import { useBrowsedHulls } from '@/hooks/ships';
import { useTrainees } from '@/hooks/skills';
import { t } from '@/i18n';
import { Portrait } from '../game';
import { PendingRead } from '../shell/PendingRead';
import { HullRow } from '../ships/HullRow';
import { GroupedList, Segmented, type ListSection } from '../ui';
import { SkillProgressRow } from './SkillProgressRow';

interface SkillUsesProps {
  skillId: number;
  catalogue: SkillCatalogue;
  /** The rest of the page, above the lists. */
  header: ReactNode;
}

type Row = RosterTrainee | BrowsedHull;

function rosterSections(
  trainees: RosterTrainee[],
  skillId: number,
  catalogue: SkillCatalogue
): ListSection<Row>[] {
  const rows = sortBy(trainees, [
    (trainee) => -trainedLevelOf(trainee, skillId),
    (trainee) => nextLevelOf(skillId, trainee, catalogue)?.time,
  ]);
  return [{ key: 'roster', label: t('skills.detail.rosterLevels'), rows }];
}

function hullSections(hulls: BrowsedHull[], skillId: number): ListSection<Row>[] {
  const byLevel = groupBy(hulls, ({ hull }) => levelNeededBy(hull, skillId));
  return Object.entries(byLevel).map(([level, rows]) => ({
    key: level,
    label: t('skills.detail.neededAt', { level: formatLevel(Number(level)) }),
    trailing: formatCount(rows.length),
    rows,
  }));
}

/** A page that ends in who has a skill, or in the hulls that need it. */
export function SkillUses({ skillId, catalogue, header }: SkillUsesProps) {
  const [active, setActiveId] = useActiveCharacter();
  const [view, setView] = useState<'roster' | 'hulls'>('roster');
  const owners = useOwners();
  const traineesRead = useTrainees(null, skillIdsOf(stepsFor([{ skillId, level: 1 }], catalogue)));
  const hullsRead = useBrowsedHulls(active?.id);
  const isLoaded = !!traineesRead.data && !!hullsRead.data;
  const trainees = traineesRead.data ?? [];
  const hulls = hullsRead.data?.filter(({ hull }) => levelNeededBy(hull, skillId) > 0) ?? [];
  const showsHulls = view === 'hulls' || trainees.length === 0;
  const sections = showsHulls
    ? hullSections(hulls, skillId)
    : rosterSections(trainees, skillId, catalogue);

  function renderRow(row: Row) {
    if ('hull' in row) {
      return <HullRow {...row} showsClass onPress={() => router.push(`/ships/${row.hull.id}`)} />;
    }
    return (
      <SkillProgressRow
        testID="character-level"
        leading={<Portrait id={row.characterId} isActive={row.characterId === active?.id} />}
        title={owners.get(row.characterId)?.name ?? ''}
        skillId={skillId}
        trainee={row}
        catalogue={catalogue}
        onPress={() => setActiveId(row.characterId)}
      />
    );
  }

  return (
    <GroupedList
      header={
        <>
          {header}
          {trainees.length > 0 && hulls.length > 0 && (
            <Segmented
              label={t('skills.detail.view')}
              options={[
                { value: 'roster', label: t('skills.detail.roster') },
                { value: 'hulls', label: t('skills.detail.hulls', { count: hulls.length }) },
              ]}
              value={view}
              onChange={setView}
            />
          )}
        </>
      }
      sections={isLoaded ? sections : []}
      keyOf={(row) => ('hull' in row ? row.hull.id : row.characterId)}
      shapeOf={(row) => ('hull' in row ? 'hull' : 'character')}
      renderRow={renderRow}
      empty={!isLoaded && <PendingRead reads={[traineesRead, hullsRead]} />}
    />
  );
}
