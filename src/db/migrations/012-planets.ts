export const planets = [
  `create table colonies (
    characterId integer not null references characters on delete cascade,
    planetId integer not null,
    planetType text not null,
    systemId integer not null,
    upgradeLevel integer not null,
    pinCount integer not null,
    tendedAt integer not null,
    isLayoutKnown integer not null default 0,
    primary key (characterId, planetId)
  ) without rowid`,
  `create table extractors (
    characterId integer not null references characters on delete cascade,
    planetId integer not null,
    pinId integer not null,
    typeId integer,
    startsAt integer,
    endsAt integer,
    primary key (characterId, planetId, pinId),
    foreign key (characterId, planetId) references colonies on delete cascade
  ) without rowid`,
  `create table factories (
    characterId integer not null references characters on delete cascade,
    planetId integer not null,
    schematicId integer not null,
    count integer not null,
    primary key (characterId, planetId, schematicId),
    foreign key (characterId, planetId) references colonies on delete cascade
  ) without rowid`,
];
