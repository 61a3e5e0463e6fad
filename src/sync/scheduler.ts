import { Failure, Held } from '@/api/failures';
import type { RouteParams } from '@/api/route';
import { isDue } from '@/features/sync/sectionStatus';
import { MINUTE, SECOND } from '@/features/time';
import type { SyncProgressStore } from '@/stores/syncProgress';
import { createAlarm } from './alarm';
import { Cancelled, nobody, openJob, type JobControl, type SyncOwner, type SyncTools } from './job';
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
  const alarm = createAlarm(clock, () => void round({ onlyWaking: !hasDroppedWork }));
  const rounds = new Set<Promise<void>>();
  const interruptions = new Set<Promise<unknown>>();
  const demands = new Set<JobControl>();
  let hasDroppedWork = false;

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
    if (!isOnline || interruptions.size > 0) return false;
    if (hold && isHeld()) startOverAt(hold.until);
    return !isHeld();
  }

  function wakeChores(hasWork: (chore: Section) => boolean | undefined) {
    for (const chore of sections.filter(hasWork)) if (mayRun()) void tasks.add(nobody, chore);
  }

  async function perform(task: Task) {
    if (!mayRun()) return;
    try {
      const job = await openJob(tools, task.owner, task);
      const status = job && (await runSection(task.section, job));
      if (!task.section.watches) liftSpentHold();
      wakeChores(({ follows }) => follows?.includes(task.section.id));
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

  async function runDue(scope: RoundScope) {
    const plan = await planRound(db, sections, scope);
    if (!mayRun()) return;
    if (!scope.onlyWaking && !scope.ownerIds && !scope.sectionIds) hasDroppedWork = false;
    const awaited = [];
    for (const { owner, section, status, priority } of plan) {
      if (isDue(status, clock.now())) {
        const done = tasks.add(owner, section, priority);
        if (section.tier !== 'idle') awaited.push(done);
      } else if (status.wakesWhenDue) alarm.ringBy(status.dueAt);
    }
    await Promise.all(awaited);
    liftSpentHold();
  }

  function round(scope: RoundScope = {}) {
    const running: Promise<void> = runDue(scope)
      .catch(() => startOverAt(clock.now() + PAUSE_AFTER_STORAGE_FAULT))
      .finally(() => rounds.delete(running));
    rounds.add(running);
    return running;
  }

  async function pullNow<Data>(
    owner: SyncOwner,
    resource: Resource<Data>,
    params?: RouteParams
  ): Promise<void> {
    while (interruptions.size > 0) await Promise.allSettled([...interruptions]);
    const demand = { priority: 1, isCancelled: false };
    demands.add(demand);
    try {
      const job = await openJob(tools, owner, demand);
      if (!job) throw new Failure('forbidden');
      await pull(job, resource, params);
    } catch (error) {
      // The rows that its ETag vouched for may be gone, so it starts again.
      if (error instanceof Cancelled) return pullNow(owner, resource, params);
      throw error;
    } finally {
      demands.delete(demand);
    }
  }

  return {
    /** Syncs what is due in the scope, not waiting for idle work. Failures go to the statuses. */
    refresh: round,

    /** Resolves once nothing is running, chores included. Retries may still be waiting. */
    async settled() {
      while (rounds.size > 0 || !tasks.isIdle()) await Promise.all([...rounds, tasks.onIdle()]);
    },

    wakeChoresWatching(tables: readonly string[]) {
      wakeChores(({ watches }) => watches?.some((table) => tables.includes(table)));
    },

    /** Fetches something that the player is waiting for, ahead of all else. Throws its failure. */
    pullNow,

    cancel: tasks.cancel,

    /** Cancels all syncing and starts none until the work is done. Does not refresh afterwards. */
    interrupt<T>(work: () => Promise<T>): Promise<T> {
      tasks.cancel();
      for (const demand of demands) demand.isCancelled = true;
      alarm.clear();
      const working = Promise.resolve().then(work);
      interruptions.add(working);
      return working.finally(() => interruptions.delete(working));
    },
  };
}
