export const mining = [
  `create table miningEntries (
    characterId integer not null references characters on delete cascade,
    day text not null,
    systemId integer not null,
    typeId integer not null,
    quantity integer not null,
    primary key (characterId, day, systemId, typeId)
  ) without rowid`,
];
