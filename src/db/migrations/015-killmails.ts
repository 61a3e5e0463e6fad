export const killmails = [
  `create table killmails (
    id integer primary key,
    hash text not null,
    state text not null default 'wanted',
    failures integer not null default 0,
    retryAt integer not null default 0,
    killboardValue real,
    time integer,
    placeId integer,
    shipTypeId integer,
    victimCharacterId integer,
    victimPartyId integer
  )`,
  // Holds all that the totals need, so they never read the table.
  `create index killmailsByState on killmails (state, time, id, killboardValue, victimCharacterId)`,
  `create table killmailDetails (
    killmailId integer primary key references killmails on delete cascade,
    victim text not null,
    items text not null,
    attackerCount integer not null,
    attackers text not null
  )`,
  `create table killmailGoods (
    killmailId integer not null references killmails on delete cascade,
    typeId integer not null,
    quantity integer not null,
    primary key (killmailId, typeId)
  ) without rowid`,
  `create table killmailLinks (
    characterId integer not null references characters on delete cascade,
    killmailId integer not null references killmails on delete cascade,
    primary key (characterId, killmailId)
  ) without rowid`,
  `create index killmailLinksByKillmail on killmailLinks (killmailId)`,
  `create trigger lastLinkTakesKillmail after delete on killmailLinks
  when not exists (select 1 from killmailLinks where killmailId = old.killmailId)
  begin
    delete from killmails where id = old.killmailId;
  end`,
  `create table killboardCursors (
    characterId integer primary key references characters on delete cascade,
    checkedAt integer,
    newestId integer,
    gapPage integer,
    gapEndId integer,
    oldestId integer,
    pagesRead integer not null,
    pagesWanted integer not null,
    isAtEnd integer not null,
    failedAt integer
  )`,
];
