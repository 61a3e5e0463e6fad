export const topUp = [
  `create table typeListing (serverVersion text not null, listedAt integer not null)`,
  `create table wantedTypes (id integer primary key, categoryId integer not null)`,
  `create table staticMisses (
    kind text not null,
    id integer not null,
    primary key (kind, id)
  ) without rowid`,
  `create table staticRoutes (kind text primary key, missesInARow integer not null) without rowid`,
  `create index placesWithoutSystem on places (id) where systemId is null`,
  `create index systemsWithoutSecurity on solarSystems (id) where security is null`,
];
