export const plans = [
  `create table plans (
    id text not null primary key,
    name text not null,
    characterId integer references characters on delete set null,
    createdAt integer not null
  )`,
  `create table planEntries (
    planId text not null references plans on delete cascade,
    position integer not null,
    skillId integer not null,
    level integer not null check (level between 1 and 5),
    primary key (planId, position),
    unique (planId, skillId, level)
  ) without rowid`,
  `create table chosenClones (
    characterId integer primary key references characters on delete cascade,
    clone text not null
  )`,
  `create table skillFarms (
    characterId integer primary key references characters on delete cascade
  )`,
  `create index cappedSkills on skillLevels (characterId) where activeLevel < trainedLevel`,
];
