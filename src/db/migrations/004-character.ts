const CHARACTER = 'characterId integer not null references characters on delete cascade';

export const character = [
  `create table skillTotals (
    ${CHARACTER} primary key,
    totalSp integer not null,
    unallocatedSp integer not null
  )`,
  `create table skillLevels (
    ${CHARACTER},
    skillId integer not null,
    trainedLevel integer not null,
    activeLevel integer not null,
    sp integer not null,
    primary key (characterId, skillId)
  ) without rowid`,
  `create table queueEntries (
    ${CHARACTER},
    position integer not null,
    skillId integer not null,
    level integer not null,
    startsAt integer,
    endsAt integer,
    levelStartSp integer,
    levelEndSp integer,
    trainingStartSp integer,
    primary key (characterId, position)
  ) without rowid`,
  `create table attributes (
    ${CHARACTER} primary key,
    charisma integer not null,
    intelligence integer not null,
    memory integer not null,
    perception integer not null,
    willpower integer not null,
    bonusRemaps integer not null,
    nextRemapAt integer
  )`,
  `create table implants (
    ${CHARACTER},
    typeId integer not null,
    primary key (characterId, typeId)
  ) without rowid`,
  `create table cloneHomes (${CHARACTER} primary key, placeId integer, lastJumpAt integer)`,
  `create table jumpClones (
    ${CHARACTER},
    cloneId integer not null,
    name text,
    placeId integer not null,
    primary key (characterId, cloneId)
  ) without rowid`,
  `create table jumpCloneImplants (
    ${CHARACTER},
    cloneId integer not null,
    typeId integer not null,
    primary key (characterId, cloneId, typeId)
  ) without rowid`,
  `create table locations (
    ${CHARACTER} primary key,
    systemId integer not null,
    placeId integer not null
  )`,
  `create table flownShips (
    ${CHARACTER} primary key,
    itemId integer not null,
    typeId integer not null,
    name text not null
  )`,
  `create table affiliations (
    ${CHARACTER} primary key,
    corporationId integer not null,
    allianceId integer
  )`,
  `create table affiliationChecks (${CHARACTER} primary key, checkedAt integer not null)`,
  `create table corporationProfiles (
    id integer primary key,
    name text not null,
    ticker text not null,
    memberCount integer not null
  )`,
  `create table roles (${CHARACTER} primary key, isDirector integer not null)`,
  `create table walletBalances (
    ownerId integer not null references owners on delete cascade,
    division integer not null,
    balance real not null,
    primary key (ownerId, division)
  ) without rowid`,
];
