// Owner 0 stands for data that belongs to nobody, such as prices.
const OWNER = `ownerId integer not null,
  ownerRef integer as (nullif(ownerId, 0)) references owners on delete cascade`;

export const sync = [
  `create table sectionStatuses (
    ${OWNER},
    sectionId text not null,
    checkedAt integer not null,
    confirmedAt integer,
    dueAt integer not null,
    wakesWhenDue integer not null,
    failures integer not null,
    problem text,
    httpStatus integer,
    skippedRows integer not null,
    primary key (ownerId, sectionId)
  ) without rowid`,
  `create table heldPages (
    ${OWNER},
    path text not null,
    page integer not null,
    pageCount integer not null,
    etag text,
    lastModified text,
    receivedAt integer not null,
    expiresAt integer not null,
    rowCount integer not null default 0,
    skippedRows integer not null,
    isStored integer not null,
    primary key (ownerId, path, page)
  ) without rowid`,
  `create table pageBodies (
    ownerId integer not null,
    path text not null,
    page integer not null,
    body text not null,
    primary key (ownerId, path, page),
    foreign key (ownerId, path, page) references heldPages on delete cascade
  )`,
  `create table prices (typeId integer primary key, price real not null)`,
  `create table priceList (edition integer not null)`,
  `insert into priceList values (0)`,
  `create table names (id integer primary key, name text not null, kind text not null)`,
  `create table wantedNames (id integer primary key, isRefused integer not null default 0)`,
  `create table wantedStructures (
    structureId integer not null,
    characterId integer not null references characters on delete cascade,
    askedAt integer,
    isRefused integer not null default 0,
    primary key (structureId, characterId)
  ) without rowid`,
];
