import { TypeIcon } from '@/components/game';
import { Countdown } from '@/components/game/Countdown';
import { OwnerAndPlace } from '@/components/game/OwnerAndPlace';
import { ListRow, Meter } from '@/components/ui';
import type { ListedJob } from '@/db/industry';
import { formatAgo, formatCount, formatDayTime, formatPercent, joinFacts } from '@/features/format';
import { activityLabel, makesCopies } from '@/features/industry/activities';
import { jobProgressOf, jobStateOf } from '@/features/industry/jobs';
import { partyLabel, typeLabel } from '@/features/names';
import { useOwners } from '@/hooks/roster';
import { useOwnerLabel } from '@/hooks/useOwnerLabel';
import { t } from '@/i18n';

export const JOB_TONES = { ready: 'good', running: 'accent', paused: 'attention' } as const;

function timingOf(job: ListedJob, now: number) {
  const state = jobStateOf(job, now);
  if (state === 'running') {
    return {
      value: <Countdown endsAt={job.endsAt} now={now} />,
      subValue: formatDayTime(job.endsAt, now),
    };
  }
  return {
    value: t(`industry.states.${state}`),
    subValue:
      state === 'ready' ? formatAgo(job.endsAt, now) : formatPercent(jobProgressOf(job, now)),
  };
}

function useJobOwner({ ownerId, installerId, installerName }: ListedJob) {
  const shownOwner = useOwnerLabel(ownerId);
  const owner = partyLabel(useOwners().get(ownerId)?.name);
  if (ownerId === installerId) return shownOwner;
  if (!shownOwner) return t('industry.forOwner', { owner });
  return t('industry.installedBy', { owner, installer: partyLabel(installerName) });
}

export function JobRow({ job, now }: { job: ListedJob; now: number }) {
  const owner = useJobOwner(job);
  const state = jobStateOf(job, now);
  const runs = t('industry.runs', { count: job.runs, total: formatCount(job.runs) });
  return (
    <ListRow
      leading={
        <TypeIcon
          typeId={job.typeId}
          categoryId={job.categoryId}
          isCopy={makesCopies(job.activityId)}
        />
      }
      title={typeLabel(job.typeName)}
      subtitle={joinFacts(activityLabel(job.activityId), runs)}
      subtitleTone="soft"
      {...timingOf(job, now)}
      valueTone={state === 'running' ? 'plain' : JOB_TONES[state]}
      footer={
        <>
          {state !== 'ready' && <Meter value={jobProgressOf(job, now)} tone={JOB_TONES[state]} />}
          <OwnerAndPlace owner={owner} place={job} />
        </>
      }
      testID="job-row"
    />
  );
}
