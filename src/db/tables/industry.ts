import type { Flag } from './columns';

export interface IndustryTables {
  /** Each owner's undelivered jobs as the game listed them, so a job can be here twice. */
  industryJobs: {
    ownerId: number;
    jobId: number;
    isCorporationList: Flag;
    installerId: number;
    activityId: number;
    blueprintTypeId: number;
    /** The product, or the blueprint when the job has none. */
    typeId: number;
    runs: number;
    status: string;
    placeId: number;
    startsAt: number;
    endsAt: number;
    pausedAt: number | null;
  };
}
