import type { BackgroundRunner } from '@/platform/ports';
import { stored } from './stored';

const interval = stored<number | null>('system.backgroundMinutes', null);
let definedTask: Parameters<BackgroundRunner['define']>[0] | undefined;

export const backgroundRunner: BackgroundRunner = {
  define(task) {
    definedTask = task;
  },
  runEvery: async (minutes) => interval.set(minutes),
};

/** The system's side of the runner. A page has no background, so the task runs only when told. */
export const backgroundScheduler = {
  minutes: interval.get,
  /** Runs the task, and wants its time back after the allowance. */
  async run(allowance = 30_000) {
    if (!definedTask) throw new Error('The app has defined no background task.');
    await definedTask(AbortSignal.timeout(allowance));
  },
};
