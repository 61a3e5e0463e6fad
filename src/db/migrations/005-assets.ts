const OWNER = 'ownerId integer not null references owners on delete cascade';

const changeStock = (inventory: 'old' | 'new', sign: '+' | '-') => `
  insert into assetStock
    select sums ->> '$[0]', ${[1, 2, 3].map((index) => `${sign}(sums ->> '$[${index}]')`).join()}
    from (
      select jsonb(value) as sums from json_each(${inventory}.stock)
      where ${inventory}.isShown limit -1 offset 0
    ) where true
  on conflict do update set
    itemCount = itemCount + excluded.itemCount,
    quantity = quantity + excluded.quantity,
    pricedQuantity = pricedQuantity + excluded.pricedQuantity;`;

const DROP_EMPTY_STOCK = 'delete from assetStock where itemCount <= 0;';

export const assets = [
  `create table inventories (
    id integer primary key autoincrement,
    ${OWNER},
    isShown integer not null default 0,
    itemCount integer not null default 0,
    value real not null default 0,
    priceEdition integer not null default 0,
    flownShipId integer,
    flownPlaceId integer,
    stock text not null default '[]'
  )`,
  `create table hangars (
    id integer primary key autoincrement,
    inventoryId integer not null references inventories on delete cascade,
    rootId integer not null,
    placeId integer not null,
    itemCount integer not null default 0,
    value real not null default 0,
    unique (inventoryId, rootId)
  )`,
  `create table assets (
    hangarId integer not null references hangars on delete cascade,
    position integer not null,
    typeId integer not null,
    quantity integer not null,
    isCopy integer not null,
    isAssembled integer not null,
    itemId integer not null,
    holderPosition integer,
    insideCount integer not null,
    flag text not null,
    primary key (hangarId, position)
  ) without rowid`,
  `create table assetNames (
    ${OWNER},
    itemId integer not null,
    typeId integer not null,
    name text,
    searchableName text,
    isRefused integer not null,
    primary key (ownerId, itemId)
  ) without rowid`,
  `create table assetNameChecks (${OWNER} primary key, checkedAt integer not null)`,
  `create table assetStock (
    typeId integer primary key,
    itemCount integer not null,
    quantity integer not null,
    pricedQuantity integer not null
  )`,
  `create trigger stockFollowsInventory after update of isShown, stock on inventories
  when old.isShown or new.isShown
  begin ${changeStock('old', '-')} ${changeStock('new', '+')} ${DROP_EMPTY_STOCK} end`,
  `create trigger stockLeavesWithInventory after delete on inventories when old.isShown
  begin ${changeStock('old', '-')} ${DROP_EMPTY_STOCK} end`,
];
