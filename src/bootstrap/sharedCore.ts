import { noop } from 'es-toolkit';
import { keepBackgroundRefreshBooked, refreshInBackground } from '@/sync/backgroundRefresh';
import { openCore, type Core } from './core';
import type { Services } from './services';

export type SharedCore = ReturnType<typeof shareCore>;

async function close({ sync, db }: Core) {
  void sync.interrupt(() => new Promise(noop));
  await db.destroy();
}

/** One core for the screens and the background task, so that nothing ever races it for a token. */
export function shareCore(services: Services, isInForeground: () => boolean) {
  let opening: Promise<Core> | null = null;

  function open() {
    opening ??= openCore(services).then(
      (core) => {
        keepBackgroundRefreshBooked(core);
        return core;
      },
      (error: unknown) => {
        opening = null;
        throw error;
      }
    );
    return opening;
  }

  /** The last resort for a database that cannot be read. The next opening sweeps up its tokens. */
  async function erase() {
    await opening?.then(close).catch(noop);
    opening = null;
    await services.sqlite.erase();
    await Promise.allSettled([services.notifier.clearAll(), services.files.clearCaches()]);
  }

  services.backgroundRunner.define(async (signal) =>
    refreshInBackground(await open(), signal, isInForeground)
  );
  return { open, erase };
}
