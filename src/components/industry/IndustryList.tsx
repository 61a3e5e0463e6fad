import { useState } from 'react';
import { OwnerChip, OwnerChipRow, ReadState } from '@/components/shell';
import {
  ChipChoice,
  EmptyState,
  FilterBar,
  GroupedList,
  NoMatches,
  Segmented,
} from '@/components/ui';
import type { ListedJob } from '@/db/industry';
import { activityIdsOf, SLOT_KINDS, type SlotKind } from '@/features/industry/activities';
import { JOB_STATES, jobStateOf } from '@/features/industry/jobs';
import type { CharacterSlots } from '@/features/industry/slots';
import { useJobs, useJobSlots, useJobTotals } from '@/hooks/industry';
import { useOwnerScope } from '@/hooks/ownerScope';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { JobFigures, SlotFigures } from './IndustryFigures';
import { JOB_TONES, JobRow } from './JobRow';
import { JobSlotsRow } from './JobSlotsRow';

export const INDUSTRY_SECTION_IDS = ['jobs'];

const VIEWS = ['jobs', 'slots'] as const;

type Row = ListedJob | CharacterSlots;

const isJob = (row: Row) => 'jobId' in row;

const sectionsOf = (jobs: ListedJob[], now: number) =>
  JOB_STATES.map((state) => ({
    key: state,
    label: t(`industry.states.${state}`),
    tone: JOB_TONES[state],
    rows: jobs.filter((job) => jobStateOf(job, now) === state),
  }));

export function IndustryList() {
  const { ownerIds } = useOwnerScope();
  const [view, setView] = useState<(typeof VIEWS)[number]>('jobs');
  const [kind, setKind] = useState<SlotKind | null>(null);
  const [search, setSearch] = useState('');
  const now = useNow();
  const totals = useJobTotals(ownerIds, now);
  const jobs = useJobs({ ownerIds, search, activityIds: kind && activityIdsOf(kind) });
  const slots = useJobSlots(ownerIds, now);
  const characters = slots.data ?? [];
  const showsJobs = view === 'jobs';
  const lack = showsJobs && kind ? 'activity' : view;

  return (
    <GroupedList<Row>
      header={
        <>
          {showsJobs ? (
            <JobFigures totals={totals} slots={characters} />
          ) : (
            <SlotFigures slots={characters} />
          )}
          <Segmented
            label={t('industry.view')}
            options={VIEWS.map((value) => ({ value, label: t(`industry.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
          {showsJobs ? (
            <FilterBar value={search} onChangeText={setSearch} placeholder={t('industry.search')}>
              <OwnerChip />
              <ChipChoice
                options={SLOT_KINDS.map((value) => ({
                  value,
                  label: t(`industry.slotKinds.${value}`),
                }))}
                value={kind}
                onChange={setKind}
              />
            </FilterBar>
          ) : (
            <OwnerChipRow />
          )}
        </>
      }
      sections={
        showsJobs
          ? sectionsOf(jobs.data ?? [], now)
          : [{ key: view, label: t('industry.byCharacter'), rows: characters }]
      }
      keyOf={(row) => (isJob(row) ? row.jobId : row.characterId)}
      shapeOf={(row) => (isJob(row) ? 'job' : 'slots')}
      renderRow={(row) =>
        isJob(row) ? <JobRow job={row} now={now} /> : <JobSlotsRow character={row} />
      }
      onEndReached={showsJobs ? jobs.loadMore : undefined}
      empty={
        <ReadState read={showsJobs ? jobs : slots}>
          {showsJobs && search.trim() ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon="factory"
              title={t(`industry.empty.${lack}.title`)}
              message={t(`industry.empty.${lack}.message`)}
            />
          )}
        </ReadState>
      }
    />
  );
}
