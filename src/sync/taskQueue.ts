import PQueue from 'p-queue';
import { MOST_IN_FLIGHT } from '@/api/limits/errorBudget';
import type { SyncProgressStore } from '@/stores/syncProgress';
import type { JobControl, SyncOwner } from './job';
import { priorityOf, type Section } from './section';

// More than the requests in flight, so that the network stays busy while replies are stored.
const TASKS_AT_ONCE = MOST_IN_FLIGHT * 2;

export interface Task extends JobControl {
  owner: SyncOwner;
  section: Section;
}

interface Entry {
  task: Task;
  done: Promise<void>;
  running?: Promise<void>;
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
    const sectionsLeft = new Map(progress.getState().sectionsLeft);
    const left = (sectionsLeft.get(owner.id) ?? 0) + change;
    if (left > 0) sectionsLeft.set(owner.id, left);
    else sectionsLeft.delete(owner.id);
    progress.setState({ sectionsLeft });
  }

  const start = (entry: Entry) => (entry.running ??= run(entry));

  /** Lends its turn to a section that it follows, which may be waiting further back. */
  async function letFinish({ owner, priority }: Task, sectionId: string) {
    const earlier = entries.get(keyOf(owner.id, sectionId));
    if (!earlier) return;
    earlier.task.priority = Math.max(earlier.task.priority, priority);
    await start(earlier);
  }

  async function run(entry: Entry): Promise<void> {
    const { task } = entry;
    for (const id of task.section.after ?? []) await letFinish(task, id);
    if (!task.isCancelled) await perform(task);
    count(task, -1);
    if (task.isCancelled) return;
    entries.delete(keyOf(task.owner.id, task.section.id));
    if (entry.runsAgain) void add(task.owner, task.section);
  }

  function add(owner: SyncOwner, section: Section, priority = priorityOf(section.tier)) {
    const key = keyOf(owner.id, section.id);
    const pending = entries.get(key);
    if (pending) {
      // A task under way may have looked before the reason for this call arose.
      pending.runsAgain = pending.running !== undefined;
      return pending.done;
    }
    const task = { owner, section, priority, isCancelled: false };
    const entry: Entry = { task, done: Promise.resolve(), runsAgain: false };
    entries.set(key, entry);
    count(task, 1);
    entry.done = queue.add(() => start(entry), { priority });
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
