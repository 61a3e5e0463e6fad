export const wealth = [
  `create table wealthSnapshots (
    ownerId integer not null references owners on delete cascade,
    day text not null,
    wallet real not null,
    assets real not null,
    primary key (ownerId, day)
  ) without rowid`,
];
