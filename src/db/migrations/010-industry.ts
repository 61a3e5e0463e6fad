export const industry = [
  `create table industryJobs (
    ownerId integer not null references owners on delete cascade,
    jobId integer not null,
    isCorporationList integer not null,
    installerId integer not null,
    activityId integer not null,
    blueprintTypeId integer not null,
    typeId integer not null,
    runs integer not null,
    status text not null,
    placeId integer not null,
    startsAt integer not null,
    endsAt integer not null,
    pausedAt integer,
    primary key (ownerId, jobId)
  ) without rowid`,
  `create index industryJobsById on industryJobs (jobId, isCorporationList)`,
];
