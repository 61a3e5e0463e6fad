import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import type { BackgroundRunner } from './ports';

const TASK = 'refresh';

export const backgroundRunner: BackgroundRunner = {
  define(task) {
    TaskManager.defineTask(TASK, async () => {
      const allowance = new AbortController();
      // Only iOS gives warning. Android just stops the worker.
      const expiry =
        Platform.OS === 'ios'
          ? BackgroundTask.addExpirationListener(() => allowance.abort())
          : null;
      try {
        await task(allowance.signal);
        return BackgroundTask.BackgroundTaskResult.Success;
      } catch {
        return BackgroundTask.BackgroundTaskResult.Failed;
      } finally {
        expiry?.remove();
      }
    });
  },

  async runEvery(minutes) {
    const tasks = await TaskManager.getRegisteredTasksAsync();
    const registered = tasks.find(({ taskName }) => taskName === TASK);
    if (registered?.options.minimumInterval === minutes) return;
    // Registering a task again does not change its interval.
    if (registered) await BackgroundTask.unregisterTaskAsync(TASK);
    if (minutes !== null)
      await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: minutes });
  },
};
