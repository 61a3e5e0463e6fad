export const accounts = [
  `create table accounts (
    id text not null primary key,
    name text not null,
    trainingSlots integer not null
  )`,
  `create table accountMembers (
    characterId integer primary key references characters on delete cascade,
    accountId text not null references accounts on delete cascade
  )`,
  `create table mutedAlerts (
    ownerId integer not null references owners on delete cascade,
    kind text not null,
    primary key (ownerId, kind)
  ) without rowid`,
  `create table bookedReminders (
    key text not null primary key,
    ownerId integer not null references owners on delete cascade,
    firesAt integer not null
  ) without rowid`,
];
