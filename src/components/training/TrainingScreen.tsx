import { partition } from 'es-toolkit';
import { formatCount, formatSpan } from '@/features/format';
import { isStopped, sortByUrgency, trainingOf, trainingTotals } from '@/features/training/standing';
import { stoppageTally, trainingShare } from '@/features/training/wording';
import { useOwnerScope } from '@/hooks/ownerScope';
import { useRoster } from '@/hooks/roster';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { FarmList } from '../coaching/FarmList';
import { CombinedScreen, NoCharacters, OwnerChipRow } from '../shell';
import { useViewParam } from '../shell/useViewParam';
import { FigureStrip, GroupedList, NoMatches, Tabs } from '../ui';
import { TrainingRow } from './TrainingRow';

const TRAINING_SECTION_IDS = ['queue', 'skills'];

const VIEWS = [
  { value: 'queues', label: t('coaching.farms.queues') },
  { value: 'farms', label: t('coaching.farms.title') },
] as const;

function TrainingList() {
  const roster = useRoster();
  const { ownerIds } = useOwnerScope();
  const now = useNow();
  const characters = roster.filter(({ id }) => ownerIds?.includes(id) ?? true);
  const totals = trainingTotals(characters, now);
  const [stopped, others] = partition(
    sortByUrgency(characters, ({ queueEndsAt }) => queueEndsAt, now),
    (character) => isStopped(trainingOf(character, now))
  );

  const header = (
    <>
      <FigureStrip
        testID="training-totals"
        figures={[
          { label: t('roster.training.title'), value: trainingShare(totals) },
          {
            label: t('roster.training.combinedRate'),
            value: formatCount(totals.spPerHour),
            tone: 'accent',
          },
          {
            label: t('roster.training.nextEndLabel'),
            value:
              totals.nextQueueEnd === null
                ? t('common.noValue')
                : formatSpan(totals.nextQueueEnd - now),
          },
        ]}
      />
      <OwnerChipRow charactersOnly />
    </>
  );

  return (
    <GroupedList
      header={roster.length > 0 && header}
      sections={[
        {
          key: 'stopped',
          label: t('roster.training.stopped'),
          trailing: stoppageTally(totals),
          tone: 'attention',
          variant: 'attention',
          rows: stopped,
        },
        { key: 'running', label: t('roster.training.running'), rows: others },
      ]}
      keyOf={({ id }) => id}
      renderRow={(character) => <TrainingRow character={character} />}
      empty={roster.length > 0 ? <NoMatches /> : <NoCharacters />}
    />
  );
}

export function TrainingScreen() {
  const tabs = useViewParam(VIEWS, 'queues');
  return (
    <CombinedScreen
      title={t('roster.training.title')}
      parent="/stats"
      sectionIds={TRAINING_SECTION_IDS}
      testID="training-screen">
      <Tabs {...tabs} />
      {tabs.value === 'farms' ? <FarmList /> : <TrainingList />}
    </CombinedScreen>
  );
}
