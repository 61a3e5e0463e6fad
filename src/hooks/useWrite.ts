import type { Core } from '@/bootstrap/core';
import type { Db } from '@/db/tables';
import { useCore } from './core';
import { liveReadsOf } from './liveReads';

/** Something that the player does. Screens show its result without waiting behind a sync. */
export function useAction<Args extends unknown[], Result>(
  act: (core: Core, ...args: Args) => Promise<Result>
) {
  const core = useCore();
  return (...args: Args) => act(core, ...args).finally(liveReadsOf(core).catchUp);
}

/** An action that is one transaction. It rejects when the save fails, so show that. */
export function useWrite<Args extends unknown[], Result>(
  write: (tx: Db, ...args: Args) => Promise<Result>
) {
  return useAction(({ db }, ...args: Args) => db.transaction().execute((tx) => write(tx, ...args)));
}
