import type { Kysely } from 'kysely';
import type { AccountTables } from './accounts';
import type { AssetTables } from './assets';
import type { CharacterTables } from './character';
import type { ContractTables } from './contracts';
import type { GameDataTables } from './gameData';
import type { IndustryTables } from './industry';
import type { KillmailTables } from './killmails';
import type { MiningTables } from './mining';
import type { OrderTables } from './orders';
import type { PlanetTables } from './planets';
import type { PlanTables } from './plans';
import type { RosterTables } from './roster';
import type { SyncTables } from './sync';
import type { TopUpTables } from './topUp';
import type { WalletTables } from './wallet';
import type { WealthTables } from './wealth';

export interface Tables
  extends
    RosterTables,
    GameDataTables,
    SyncTables,
    CharacterTables,
    AssetTables,
    WealthTables,
    WalletTables,
    OrderTables,
    ContractTables,
    IndustryTables,
    MiningTables,
    PlanetTables,
    PlanTables,
    TopUpTables,
    KillmailTables,
    AccountTables {}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
