import type { ReactNode } from 'react';
import { formatList } from '@/features/format';
import { levelNamesOf, type SkillCatalogue } from '@/features/skills/catalogue';
import { formatWait } from '@/features/skills/effort';
import type { RankedCharacter } from '@/features/skills/readiness';
import { finalLevels, type Steps } from '@/features/skills/steps';
import { useOwners, useRoster } from '@/hooks/roster';
import { useRanking } from '@/hooks/skills';
import { t } from '@/i18n';
import { Portrait } from '../game';
import { PendingRead } from '../shell/PendingRead';
import { GroupedList, ListRow, Notice, useLayout } from '../ui';
import { ReadyPill } from './ReadyPill';

interface RosterRankingProps {
  steps: Steps;
  catalogue: SkillCatalogue;
  label: string;
  /** What to call a character with nothing left to train. */
  readyLabel: string;
  chosenId: number | undefined;
  onChoose(characterId: number): void;
  /** The rest of the page, above the ranking. */
  header?: ReactNode;
}

/** A page that ends in the whole roster, ranked by the time left to train some steps. */
export function RosterRanking(props: RosterRankingProps) {
  const { steps, catalogue, label, readyLabel, chosenId, onChoose, header } = props;
  const roster = useRoster();
  const owners = useOwners();
  const { isCompact } = useLayout();
  const ranking = useRanking(steps, catalogue);
  const rows = ranking.data ?? [];
  const ready = rows.filter(({ isReady }) => isReady).length;
  const trailing = t('skills.ranking.ready', { ready, total: roster.length });
  const unsynced = roster
    .filter(({ id }) => ranking.data?.every(({ characterId }) => characterId !== id))
    .map(({ name }) => name);

  function renderRow(ranked: RankedCharacter) {
    const { characterId, isReady, needsOmega, missing } = ranked;
    const row = {
      testID: 'ranked-character',
      leading: <Portrait id={characterId} isActive={characterId === chosenId} />,
      title: owners.get(characterId)?.name ?? '',
      onPress: () => onChoose(characterId),
    };
    if (isReady) {
      return (
        <ListRow {...row} trailing={<ReadyPill label={readyLabel} needsOmega={needsOmega} />} />
      );
    }
    const levels = levelNamesOf(finalLevels(missing).reverse(), catalogue, isCompact ? 1 : 2);
    return (
      <ListRow
        {...row}
        subtitle={t('skills.ranking.lacks', { levels })}
        value={formatWait(ranked)}
        subValue={needsOmega ? t('skills.clone.needsOmega') : null}
      />
    );
  }

  return (
    <GroupedList
      header={header}
      sections={[{ key: 'ranking', label, trailing, rows }]}
      keyOf={({ characterId }) => characterId}
      renderRow={renderRow}
      empty={roster.length > 0 && !ranking.data && <PendingRead reads={[ranking]} />}
      footer={
        unsynced.length > 0 && (
          <Notice
            tone="muted"
            message={t('skills.ranking.unsynced', { names: formatList(unsynced) })}
          />
        )
      }
    />
  );
}
