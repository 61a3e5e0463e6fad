import { Failure, Held } from '@/api/failures';
import type { RouteParams } from '@/api/route';
import { isDue } from '@/features/sync/sectionStatus';
import { MINUTE, SECOND } from '@/features/time';
import type { SyncProgressStore } from '@/stores/syncProgress';
import { createAlarm } from './alarm';
import { Cancelled, nobody, openJob, type SyncOwner, type SyncTools } from './job';
import { pull, type Resource } from './pull';
import { planRound, type RoundScope } from './roundPlan';
import { runSection } from './runSection';
import type { Section } from './section';
import { createTaskQueue, type Task } from './taskQueue';

const PAUSE_AFTER_STORAGE_FAULT = 30 * SECOND;
// No hold is this long, unless the clock was set back during it.
const LONGEST_HOLD = 2 * MINUTE;

export type Scheduler = ReturnType<typeof createScheduler>;

export function createScheduler(
  sections: readonly Section[],
  tools: SyncTools,
  progress: SyncProgressStore
) {
  const { db, clock } = tools;
  const tasks = createTaskQueue(perform, progress);
  const alarm = createAlarm(clock, () => void round({}, { onlyWaking: !hasDroppedWork }));
  const rounds = new Set<Promise<void>>();
  let hasDroppedWork = false;
  let interruptions = 0;

  function isHeld() {
    const timeLeft = (progress.getState().hold?.until ?? 0) - clock.now();
    return timeLeft > 0 && timeLeft < LONGEST_HOLD;
  }

  function liftSpentHold() {
    if (progress.getState().hold && !isHeld()) progress.setState({ hold: null });
  }

  function startOverAt(time: number) {
    hasDroppedWork = true;
    alarm.ringBy(time);
  }

  function mayRun() {
    const { isOnline, hold } = progress.getState();
    if (!isOnline || interruptions > 0) return false;
    if (hold && isHeld()) startOverAt(hold.until);
    return !isHeld();
  }

  async function perform(task: Task) {
    if (!mayRun()) return;
    try {
      const job = await openJob(tools, task.owner, task);
      const status = job && (await runSection(task.section, job));
      if (!task.section.watches) liftSpentHold();
      if (!status?.wakesWhenDue) return;
      if (isDue(status, clock.now())) void tasks.add(task.owner, task.section);
      else alarm.ringBy(status.dueAt);
    } catch (error) {
      if (error instanceof Cancelled || task.isCancelled) return;
      if (error instanceof Held) progress.setState({ hold: error.hold });
      startOverAt(
        error instanceof Held ? error.hold.until : clock.now() + PAUSE_AFTER_STORAGE_FAULT
      );
    }
  }

  async function runDue(scope: RoundScope, onlyWaking: boolean) {
    const plan = await planRound(db, sections, scope);
    if (!mayRun()) return;
    if (!onlyWaking && !scope.ownerIds && !scope.sectionIds) hasDroppedWork = false;
    const awaited = [];
    for (const { owner, section, status } of plan) {
      if (onlyWaking && !status.wakesWhenDue) continue;
      if (isDue(status, clock.now())) {
        const done = tasks.add(owner, section);
        if (section.tier !== 'idle') awaited.push(done);
      } else if (status.wakesWhenDue) alarm.ringBy(status.dueAt);
    }
    await Promise.all(awaited);
    liftSpentHold();
  }

  function round(scope: RoundScope, { onlyWaking = false } = {}) {
    const running: Promise<void> = runDue(scope, onlyWaking)
      .catch(() => startOverAt(clock.now() + PAUSE_AFTER_STORAGE_FAULT))
      .finally(() => rounds.delete(running));
    rounds.add(running);
    return running;
  }

  return {
    /** Syncs what is due in the scope, not waiting for idle work. Failures go to the statuses. */
    refresh: (scope: RoundScope = {}) => round(scope),

    /** Resolves once nothing is running, chores included. Retries may still be waiting. */
    async settled() {
      while (rounds.size > 0 || !tasks.isIdle()) await Promise.all([...rounds, tasks.onIdle()]);
    },

    wakeChoresWatching(tables: readonly string[]) {
      const chores = sections.filter(({ watches }) => watches?.some((one) => tables.includes(one)));
      for (const chore of chores) if (mayRun()) void tasks.add(nobody, chore);
    },

    /** Fetches something that the player is waiting for, ahead of all else. Throws its failure. */
    async pullNow<Data>(owner: SyncOwner, resource: Resource<Data>, params?: RouteParams) {
      const job = await openJob(tools, owner, { priority: 1, isCancelled: false });
      if (!job) throw new Failure('forbidden');
      await pull(job, resource, params);
    },

    cancel: tasks.cancel,

    /** Cancels all syncing and starts none until the work is done. Does not refresh afterwards. */
    async interrupt<T>(work: () => Promise<T>): Promise<T> {
      interruptions += 1;
      tasks.cancel();
      alarm.clear();
      try {
        return await work();
      } finally {
        interruptions -= 1;
      }
    },
  };
}
