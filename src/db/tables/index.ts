import type { Kysely } from 'kysely';
import type { GameDataTables } from './gameData';
import type { RosterTables } from './roster';

export interface Tables extends RosterTables, GameDataTables {}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
