const OWNER = 'ownerId integer not null references owners on delete cascade';

export const contracts = [
  `create table contracts (
    ${OWNER},
    contractId integer not null,
    isOwn integer not null,
    precedence integer not null,
    dueAt integer,
    kind text not null,
    status text not null,
    title text,
    issuerId integer not null,
    forCorporationId integer,
    assigneeId integer,
    acceptorId integer,
    startId integer,
    endId integer,
    price real not null,
    reward real not null,
    collateral real not null,
    buyout real not null,
    volume real not null,
    daysToComplete integer not null,
    issuedAt integer not null,
    expiresAt integer not null,
    acceptedAt integer,
    completedAt integer,
    primary key (ownerId, contractId)
  ) without rowid`,
  `create index contractsById on contracts (contractId, precedence)`,
  `create table contractItems (
    ${OWNER},
    contractId integer not null,
    recordId integer not null,
    typeId integer not null,
    quantity integer not null,
    isIncluded integer not null,
    isCopy integer not null,
    primary key (ownerId, contractId, recordId)
  ) without rowid`,
];
