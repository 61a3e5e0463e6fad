import type {
  Attributes,
  Clones,
  Colony,
  ColonyLayout,
  KillmailDetail,
  Location,
  QueueEntry,
  Ship,
  Skills,
} from './bodies';
import type {
  Asset,
  Closed,
  Contract,
  ContractItem,
  CorporationJob,
  CorporationOrder,
  CorporationTransaction,
  Divisions,
  Job,
  JournalEntry,
  MiningEntry,
  Order,
  Price,
  Transaction,
} from './businessBodies';

export type * from './bodies';
export type * from './businessBodies';

/**
 * Everything that the stand-in serves. It is plain and mutable: change it at any time, and the
 * change shows once the cached reply expires.
 */
export interface World {
  pilots: Pilot[];
  corporations: Corporation[];
  prices: Price[];
  structures: Structure[];
  /** Everyone who is in neither `pilots` nor `corporations`. Their public routes answer too. */
  names: Name[];
  planets: Planet[];
  killmails: Killmail[];
  /** These four are laid over the bundled game data: what it lacks, or what has changed since. */
  extraTypes: ItemType[];
  extraGroups: ItemGroup[];
  extraStations: Station[];
  extraSystems: SolarSystem[];
  serverVersion: string;
}

export interface Owner {
  id: number;
  name: string;
  assets: Asset[];
  /** By item id. */
  assetNames: Record<number, string>;
  contracts: Contract[];
  /** By contract id. A contract with no entry answers 404. */
  contractItems: Record<number, ContractItem[]>;
}

export interface Pilot extends Owner {
  /** Groups pilots on the sign-in page. ESI never reveals it. */
  account: string;
  /** The token's `owner` claim, which changes when the character is sold. */
  ownerHash: string;
  /** One line for the sign-in page. */
  blurb: string;
  /** In `corporations` or `names`. The alliance is that corporation's. */
  corporationId: number;
  birthday: string;
  securityStatus: number;
  roles: string[];
  skills: Skills;
  skillqueue: QueueEntry[];
  attributes: Attributes;
  implants: number[];
  clones: Clones;
  location: Location;
  /** Null answers 404, as for a pilot who is controlling a structure. */
  ship: Ship | null;
  wallet: number;
  journal: JournalEntry[];
  transactions: Transaction[];
  orders: Order[];
  orderHistory: Closed<Order>[];
  /** Delivered, cancelled and reverted jobs are served only with `include_completed`. */
  jobs: Job[];
  mining: MiningEntry[];
  planets: Colony[];
  /** By planet id. */
  layouts: Record<number, ColonyLayout>;
  /** The killmails that ESI lists for this pilot. */
  recentKillmailIds: number[];
  /** The killmails that the killboard lists for this pilot. */
  killboardIds: number[];
}

export interface Corporation extends Owner {
  ticker: string;
  memberCount: number;
  ceoId?: number;
  /** Named in `names`. */
  allianceId?: number;
  wallets: { division: number; balance: number }[];
  /** By division. */
  journals: Record<number, JournalEntry[]>;
  /** By division. */
  transactions: Record<number, CorporationTransaction[]>;
  divisions: Divisions;
  orders: CorporationOrder[];
  orderHistory: Closed<CorporationOrder>[];
  jobs: CorporationJob[];
}

export interface Structure {
  id: number;
  name: string;
  solar_system_id: number;
  owner_id: number;
  type_id?: number;
  /** The pilots and corporations that may dock. Anyone else is refused with a 403. */
  access: number[] | 'everyone';
}

export interface Name {
  id: number;
  name: string;
  category:
    | 'character'
    | 'corporation'
    | 'alliance'
    | 'faction'
    | 'inventory_type'
    | 'station'
    | 'solar_system'
    | 'constellation'
    | 'region';
  /** For a corporation or alliance. Its initials when left out. */
  ticker?: string;
}

export interface Planet {
  planet_id: number;
  name: string;
  system_id: number;
  type_id: number;
}

export interface Killmail {
  detail: KillmailDetail;
  hash: string;
  /** The killboard's `totalValue`. */
  value: number;
}

export interface ItemType {
  type_id: number;
  name: string;
  group_id: number;
  published: boolean;
  volume?: number;
  dogma_attributes?: { attribute_id: number; value: number }[];
}

/** Its list of types is worked out from the types. */
export interface ItemGroup {
  group_id: number;
  name: string;
  category_id: number;
}

export interface Station {
  station_id: number;
  name: string;
  system_id: number;
}

/** The stand-in gives each region one constellation, through which ESI leads to the region. */
export interface SolarSystem {
  system_id: number;
  name: string;
  security_status: number;
  region_id: number;
}
