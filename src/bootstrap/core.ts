import { noop } from 'es-toolkit';
import { openGameApi } from '@/api/gameApi';
import { seedGameData } from '@/db/gameData/seed';
import { openDatabase } from '@/db/openDatabase';
import { listCharacterIds, markSignedOut } from '@/db/roster';
import { openSettingsStore } from '@/stores/settings';
import { createSyncProgressStore } from '@/stores/syncProgress';
import { createReminders } from '@/sync/notifications/reminders';
import { createScheduler } from '@/sync/scheduler';
import { sections } from '@/sync/sections';
import { createSignIn } from '@/sync/signIn/signIn';
import type { Services } from './services';

export type Core = Awaited<ReturnType<typeof openCore>>;

async function openSeededDatabase({ sqlite }: Services) {
  const connection = await sqlite.open();
  try {
    const database = await openDatabase(connection);
    await seedGameData(database.db);
    return database;
  } catch (error) {
    await connection.close().catch(noop);
    throw error;
  }
}

/** Muster without its screens. The screens and the background task share one. */
export async function openCore(services: Services) {
  const [settings, isOnline] = await Promise.all([
    openSettingsStore(services.preferences),
    services.presence.isOnline(),
  ]);
  const { db, syncDb, readerDb, onWritten } = await openSeededDatabase(services);
  const api = await openGameApi(services, (characterId) => markSignedOut(db, characterId));
  const progress = createSyncProgressStore(isOnline);
  const sync = createScheduler(
    sections,
    { api, db: syncDb, clock: services.clock, settings },
    progress
  );
  onWritten(sync.wakeChoresWatching);
  // A token outlives its character when a removal is cut off, or the app is reinstalled on iOS.
  api.logins.forgetAllBut(await listCharacterIds(db)).catch(noop);

  const signIn = createSignIn(services, api, db, sync);
  const { clock, notifier, presence } = services;
  const reminders = createReminders(
    { db: syncDb, clock, notifier, settings },
    { presence, progress, onWritten }
  );
  return { services, api, db, readerDb, onWritten, settings, progress, sync, signIn, reminders };
}
