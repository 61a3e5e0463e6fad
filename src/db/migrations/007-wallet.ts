const OWNER = 'ownerId integer not null references owners on delete cascade';

// Both ledgers are keyed by owner, then time. So a sync only appends, and the newest rows of any
// owners are found without an index.
export const wallet = [
  `create table walletDivisions (
    ${OWNER},
    division integer not null,
    name text not null,
    primary key (ownerId, division)
  ) without rowid`,
  `create table journalEntries (
    ${OWNER},
    at integer not null,
    entryId integer not null,
    division integer not null,
    kind text not null,
    change real not null,
    description text not null,
    reason text,
    mayBeTransfer integer not null,
    firstPartyId integer,
    secondPartyId integer,
    amount real,
    balance real,
    primary key (ownerId, at, entryId, division, kind, change)
  ) without rowid`,
  `create table journalDays (
    dayStart integer not null,
    kind text not null,
    ${OWNER},
    division integer not null,
    direction integer not null,
    firstPartyId integer not null,
    secondPartyId integer not null,
    mayBeTransfer integer not null,
    change real not null,
    entryCount integer not null,
    primary key (dayStart, kind, ownerId, division, direction, firstPartyId, secondPartyId)
  ) without rowid`,
  `create table marketTransactions (
    ${OWNER},
    at integer not null,
    transactionId integer not null,
    division integer not null,
    typeId integer not null,
    quantity integer not null,
    unitPrice real not null,
    isBuy integer not null,
    isForCorporation integer not null,
    clientId integer not null,
    placeId integer not null,
    primary key (ownerId, at, transactionId, division)
  ) without rowid`,
];
