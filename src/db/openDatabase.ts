import { Kysely, sql } from 'kysely';
import type { SqlConnection } from './connection';
import { dialectOf, type WriteListener } from './driver';
import { migrate } from './migrations/migrate';
import type { Db, Tables } from './tables';
import { tablesReadBy } from './tableUse';
import { createTurns } from './turns';

const PRAGMAS = [
  'page_size = 16384',
  'foreign_keys = on',
  'locking_mode = exclusive',
  'journal_mode = wal',
  'synchronous = normal',
  'temp_store = memory',
  'cache_size = -65536',
];

export interface Database {
  /** For what the player does. Goes ahead of any waiting sync work. */
  db: Db;
  syncDb: Db;
  /** For screens, and only to read. Their queries go out together, ahead of any sync work. */
  readerDb(onRead: (tables: string[]) => void): Db;
  onWritten(listener: WriteListener): () => void;
}

/** Takes over a SQLite connection and brings its schema up to date. */
export async function openDatabase(sqlite: SqlConnection): Promise<Database> {
  const listeners = new Set<WriteListener>();
  const announce: WriteListener = (tables) => listeners.forEach((listener) => listener(tables));
  const turns = createTurns();
  const db = new Kysely<Tables>({ dialect: dialectOf(sqlite, turns.player, announce) });
  const reading = dialectOf(sqlite, turns.reading, announce);

  for (const pragma of PRAGMAS) await sql.raw(`pragma ${pragma}`).execute(db);
  await migrate(db);

  return {
    db,
    syncDb: new Kysely<Tables>({ dialect: dialectOf(sqlite, turns.sync, announce) }),
    readerDb: (onRead) =>
      new Kysely<Tables>({ dialect: reading, log: ({ query }) => onRead(tablesReadBy(query.sql)) }),
    onWritten(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
