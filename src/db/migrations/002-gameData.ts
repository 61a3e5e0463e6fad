export const gameData = [
  `create table gameDataEdition (version text not null, releasedOn text not null)`,
  `create table itemTypes (
    id integer primary key,
    name text not null,
    groupId integer,
    categoryId integer,
    isPublished integer not null,
    volume real,
    raceId integer,
    factionId integer,
    metaGroupId integer
  )`,
  `create index itemTypesByCategory on itemTypes (categoryId)`,
  `create table itemGroups (
    id integer primary key,
    name text not null,
    categoryId integer not null
  )`,
  `create table skillTypes (
    id integer primary key,
    rank integer not null,
    primaryAttribute text not null,
    secondaryAttribute text not null
  )`,
  `create table requiredSkills (
    typeId integer not null,
    position integer not null,
    skillId integer not null,
    level integer not null,
    primary key (typeId, position)
  ) without rowid`,
  `create table implantBonuses (
    typeId integer not null,
    attribute text not null,
    bonus integer not null,
    primary key (typeId, attribute)
  ) without rowid`,
  `create table schematics (
    id integer primary key,
    name text not null,
    cycleSeconds integer not null,
    productTypeId integer
  )`,
  `create table regions (id integer primary key, name text not null)`,
  `create table solarSystems (
    id integer primary key,
    name text not null,
    regionId integer,
    security real
  )`,
  `create table places (id integer primary key, name text not null, systemId integer)`,
];
