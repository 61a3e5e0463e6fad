import { sql, type SqlBool } from 'kysely';
import type { JobTally } from '@/features/industry/jobs';
import type { SlotUse } from '@/features/industry/slots';
import type { OwnerIds } from '@/features/owners';
import { partyName, placeName, typeAndPlaceOf, typeName } from './names/lookups';
import { ownedBy } from './owners';
import { holdsWords } from './search';
import type { Db } from './tables';

export interface JobFilter {
  ownerIds: OwnerIds;
  search: string;
  /** Null is every activity. */
  activityIds: readonly number[] | null;
}

export type ListedJob = Awaited<ReturnType<typeof listJobs>>[number];

const isTheCopyThatCounts = sql<SqlBool>`not exists (select 1 from industryJobs as other
  where other.jobId = job.jobId and other.isCorporationList > job.isCorporationList)`;

// Ready jobs have the earliest ends, so this order holds whatever the time is.
const readyFirst = sql`status = 'paused', status != 'ready', endsAt, jobId`;

const count = sql<number>`count(*)`.as('count');

/** A character's jobs include those it installed for its corporation, since they hold its slots. */
function jobsOf(db: Db, ownerIds: OwnerIds) {
  return db
    .selectFrom('industryJobs as job')
    .where(({ or }) => or([ownedBy('job.ownerId', ownerIds), ownedBy('job.installerId', ownerIds)]))
    .where(isTheCopyThatCounts);
}

/** Ready jobs, then running ones by the soonest to end, then paused ones. */
export function listJobs(db: Db, { ownerIds, search, activityIds }: JobFilter, limit: number) {
  const words = sql`concat_ws(' ', ${typeName('job.typeId')}, ${placeName('job.placeId')})`;
  let jobs = jobsOf(db, ownerIds).where(holdsWords(words, search));
  if (activityIds) jobs = jobs.where('activityId', 'in', activityIds);
  return db
    .selectFrom(jobs.selectAll().orderBy(readyFirst).limit(limit).as('shown'))
    .selectAll()
    .select([...typeAndPlaceOf('shown'), partyName('shown.installerId').as('installerName')])
    .orderBy(readyFirst)
    .execute();
}

/** Jobs, counted by when they end. All that outlast `horizon` count with the first of them. */
export function tallyJobs(db: Db, ownerIds: OwnerIds, horizon: number): Promise<JobTally[]> {
  return jobsOf(db, ownerIds)
    .select(['status', sql<number>`min(job.endsAt)`.as('endsAt'), count])
    .groupBy(['status', sql`min(job.endsAt, ${horizon})`])
    .execute();
}

/** The jobs that each roster character installed, for itself or for its corporation. */
export function listSlotUse(db: Db): Promise<SlotUse[]> {
  return jobsOf(db, null)
    .where('installerId', 'in', db.selectFrom('characters').select('id'))
    .select(['installerId', 'activityId', count])
    .groupBy(['installerId', 'activityId'])
    .execute();
}

/** Each undelivered job once, soonest first. Paused jobs have no deadline, and are left out. */
export function listJobDeadlines(db: Db, until = Number.MAX_SAFE_INTEGER) {
  return jobsOf(db, null)
    .where('status', '!=', 'paused')
    .where('endsAt', '<=', until)
    .select(['jobId', 'ownerId', 'installerId', 'activityId', 'typeId', 'runs', 'endsAt'])
    .select(typeName('job.typeId').as('typeName'))
    .orderBy('endsAt')
    .execute();
}
