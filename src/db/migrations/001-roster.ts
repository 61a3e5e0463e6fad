export const roster = [
  `create table owners (
    id integer primary key,
    kind text not null,
    name text not null
  )`,
  `create table characters (
    id integer primary key references owners on delete cascade,
    ownerHash text not null,
    scopes text not null,
    sortIndex integer not null,
    isSignedOut integer not null,
    isQueueKnown integer not null default 0,
    trainingEndsAt integer
  )`,
  `create table directors (
    characterId integer primary key references characters on delete cascade,
    corporationId integer not null references owners on delete cascade,
    refusedAt integer
  )`,
  `create trigger lastDirectorTakesCorporation after delete on directors
  when not exists (select 1 from directors where corporationId = old.corporationId)
  begin
    delete from owners where id = old.corporationId;
  end`,
];
