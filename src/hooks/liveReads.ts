import { QueryClient, type DefaultOptions, type Query } from '@tanstack/react-query';
import { clamp, delay, memoize } from 'es-toolkit';
import type { Core } from '@/bootstrap/core';
import type { Db } from '@/db/tables';
import { isSyncing } from '@/stores/syncProgress';

// Deleting from these cascades to tables that the statement does not name.
const TOUCH_EVERYTHING = ['owners', 'directors'];
const LEAST_REST_WHILE_SYNCING = 300;
// However slow a screen's reads, a sync keeps most of the database's time.
const REST_PER_WORK = 4;
const LONGEST_REST = 2000;

// SQLite answers offline too, and a read is good until one of its tables is written.
const defaultOptions: DefaultOptions = {
  // On Android, Expo can fail to find a statement at the instant that it registers another.
  queries: { networkMode: 'always', staleTime: Infinity, retry: 1, retryDelay: 0 },
  mutations: { networkMode: 'always' },
};

export type Reader<Args extends unknown[], Data> = (db: Db, ...args: Args) => Promise<Data>;

/** Learns which tables each read uses, and runs it again when one of them is written. */
function createLiveReads({ readerDb, onWritten, progress, services: { clock } }: Core) {
  const queryClient = new QueryClient({ defaultOptions });
  const tablesByRead: Set<string>[] = [];
  const written = new Set<string>();
  let isFollowing = false;
  let rerunning = Promise.resolve();

  const track = memoize((_read: unknown) => {
    const tables = new Set<string>();
    const trackedDb = readerDb((read) => read.forEach((table) => tables.add(table)));
    return { readId: tablesByRead.push(tables) - 1, trackedDb };
  });

  async function rerunReadsOf(tables: string[]) {
    const predicate = ({ queryKey: [readId] }: Query) => {
      const used = tablesByRead[Number(readId)];
      return !!used && tables.some((table) => used.has(table) || TOUCH_EVERYTHING.includes(table));
    };
    // A read under way may have begun before the write.
    await queryClient.cancelQueries({ predicate });
    await queryClient.invalidateQueries({ predicate });
  }

  /** Resolves once the screens have read everything written so far. */
  function catchUp() {
    if (written.size > 0) rerunning = rerunReadsOf([...written]);
    written.clear();
    return rerunning;
  }

  async function followWrites() {
    isFollowing = true;
    while (written.size > 0) {
      const startedAt = clock.now();
      await catchUp();
      const work = clock.now() - startedAt;
      const rest = clamp(
        work * REST_PER_WORK,
        isSyncing(progress.getState()) ? LEAST_REST_WHILE_SYNCING : 0,
        LONGEST_REST
      );
      await delay(rest);
    }
    isFollowing = false;
  }

  onWritten((tables) => {
    for (const table of tables) written.add(table);
    if (!isFollowing) void followWrites();
  });

  return { queryClient, track, catchUp };
}

export const liveReadsOf = memoize(createLiveReads);
