import PQueue from 'p-queue';
import { MOST_IN_FLIGHT } from '@/api/limits/errorBudget';
import type { SyncProgressStore } from '@/stores/syncProgress';
import type { JobControl, SyncOwner } from './job';
import { TIERS, type Section } from './section';

// More than the requests in flight, so that the network stays busy while replies are stored.
const TASKS_AT_ONCE = MOST_IN_FLIGHT * 2;

export interface Task extends JobControl {
  owner: SyncOwner;
  section: Section;
}

interface Entry {
  task: Task;
  done: Promise<void>;
  hasStarted: boolean;
  runsAgain: boolean;
}

const keyOf = (ownerId: number, sectionId: string) => `${ownerId} ${sectionId}`;

/** Runs sections most urgent first, and never one twice at once for the same owner. */
export function createTaskQueue(
  perform: (task: Task) => Promise<void>,
  progress: SyncProgressStore
) {
  const queue = new PQueue({ concurrency: TASKS_AT_ONCE });
  const entries = new Map<string, Entry>();

  function count({ owner, section }: Task, change: number) {
    if (section.watches) return;
    progress.setState(({ sectionsLeft }) => ({
      sectionsLeft: { ...sectionsLeft, [owner.id]: (sectionsLeft[owner.id] ?? 0) + change },
    }));
  }

  async function run(key: string, entry: Entry) {
    const { task } = entry;
    entry.hasStarted = true;
    for (const id of task.section.after ?? []) await entries.get(keyOf(task.owner.id, id))?.done;
    if (!task.isCancelled) await perform(task);
    count(task, -1);
    if (task.isCancelled) return;
    entries.delete(key);
    if (entry.runsAgain) void add(task.owner, task.section);
  }

  function add(owner: SyncOwner, section: Section): Promise<void> {
    const key = keyOf(owner.id, section.id);
    const pending = entries.get(key);
    if (pending) {
      // A task under way may have looked before the reason for this call arose.
      pending.runsAgain = pending.hasStarted;
      return pending.done;
    }
    const task = { owner, section, priority: -TIERS.indexOf(section.tier), isCancelled: false };
    const entry: Entry = { task, done: Promise.resolve(), hasStarted: false, runsAgain: false };
    entries.set(key, entry);
    count(task, 1);
    entry.done = queue.add(() => run(key, entry), { priority: task.priority });
    return entry.done;
  }

  return {
    add,
    isIdle: () => queue.size + queue.pending === 0,
    onIdle: () => queue.onIdle(),

    /** A cancelled task sends no more requests and writes no more rows. */
    cancel(ownerId?: number) {
      for (const [key, { task }] of entries) {
        if (ownerId !== undefined && task.owner.id !== ownerId) continue;
        task.isCancelled = true;
        entries.delete(key);
      }
    },
  };
}
