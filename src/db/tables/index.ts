import type { Kysely } from 'kysely';
import type { CharacterTables } from './character';
import type { GameDataTables } from './gameData';
import type { RosterTables } from './roster';
import type { SyncTables } from './sync';

export interface Tables extends RosterTables, GameDataTables, SyncTables, CharacterTables {}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
