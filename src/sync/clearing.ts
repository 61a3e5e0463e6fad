import { ERROR_BUDGET_KEY } from '@/api/limits/errorBudget';
import type { Core } from '@/bootstrap/core';
import { compact, deleteAllRows, deleteCachedRows } from '@/db/clearing';
import { seedGameData } from '@/db/gameData/seed';
import { DEFAULT_SETTINGS } from '@/features/settings/settings';
import { SETTINGS_KEY } from '@/stores/settings';
import { pendingSignInIn } from './signIn/pendingSignIn';
import { whilePaused } from './whilePaused';

const PREFERENCE_KEYS = [SETTINGS_KEY, ERROR_BUDGET_KEY];

/** Deletes what the game can send again, and starts to fetch it. */
export function clearCache({ db, sync, services }: Core) {
  return whilePaused(sync, async () => {
    await services.files.clearCaches();
    await db.transaction().execute(deleteCachedRows);
  });
}

/** Leaves Muster as it was installed. */
export function removeAllData({ db, api, sync, settings, services }: Core) {
  const { secrets, preferences, notifier, files } = services;
  return sync.interrupt(async () => {
    // Rows go first: should the app be killed next, its launch sweeps up the tokens.
    await db.transaction().execute(deleteAllRows);
    settings.setState(DEFAULT_SETTINGS, true);
    const steps = [
      api.logins.forgetAllBut([]),
      pendingSignInIn(secrets).clear(),
      ...PREFERENCE_KEYS.map((key) => preferences.removeItem(key)),
      notifier.clearAll(),
      files.clearCaches(),
      compact(db).finally(() => seedGameData(db)),
    ];
    // One failure must not keep the others from finishing.
    await Promise.allSettled(steps);
    await Promise.all(steps);
  });
}
