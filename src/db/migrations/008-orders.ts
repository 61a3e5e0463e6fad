export const orders = [
  `create table marketOrders (
    ownerId integer not null references owners on delete cascade,
    isClosed integer not null,
    orderId integer not null,
    isCorporationList integer not null,
    isForCorporation integer not null,
    typeId integer not null,
    isBuy integer not null,
    price real not null,
    volumeRemain integer not null,
    volumeTotal integer not null,
    escrow real not null,
    placeId integer not null,
    issuedAt integer not null,
    endsAt integer not null,
    isCancelled integer not null,
    primary key (ownerId, isClosed, orderId)
  ) without rowid`,
  `create index marketOrdersById on marketOrders (orderId, isClosed, isCorporationList)`,
];
