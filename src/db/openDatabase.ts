import { Kysely, sql } from 'kysely';
import type { SqlConnection } from './connection';
import { shareConnection } from './driver';
import { migrate } from './migrations/migrate';
import type { Db, Tables } from './tables';

const PRAGMAS = [
  'page_size = 16384',
  'foreign_keys = on',
  'locking_mode = exclusive',
  'journal_mode = wal',
  'synchronous = normal',
  'temp_store = memory',
  'cache_size = -65536',
];

type WriteListener = (tables: string[]) => void;

export interface Database {
  /** For screens and the player's own changes. Goes ahead of any waiting sync work. */
  db: Db;
  syncDb: Db;
  onWritten(listener: WriteListener): () => void;
}

/** Takes over a SQLite connection and brings its schema up to date. */
export async function openDatabase(sqlite: SqlConnection): Promise<Database> {
  const listeners = new Set<WriteListener>();
  const dialectAt = shareConnection(sqlite, (tables) => {
    for (const listener of listeners) listener(tables);
  });
  const db = new Kysely<Tables>({ dialect: dialectAt(1) });

  for (const pragma of PRAGMAS) await sql.raw(`pragma ${pragma}`).execute(db);
  await migrate(db);

  return {
    db,
    syncDb: new Kysely<Tables>({ dialect: dialectAt(0) }),
    onWritten(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
