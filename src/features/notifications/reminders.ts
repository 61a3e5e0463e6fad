import { KIND_OF, type Deadline, type Topic } from '../agenda/deadline';
import type { Settings } from '../settings/settings';
import { HOUR } from '../time';

const DELIVERY_WARNING = 3 * HOUR;

export type ReminderSettings = Pick<Settings, 'silencedKinds' | 'queueWarningHours'>;

/** One thing to tell the player once. */
export interface Reminder extends Deadline {
  key: string;
  /** It is not told before this. */
  dueAt: number;
  /** It is told ahead of its deadline. */
  isWarning: boolean;
}

function reminderOf(deadline: Deadline, ahead: number): Reminder {
  const { topic, id, at } = deadline;
  const isWarning = ahead > 0;
  const key = `${topic} ${id} ${isWarning ? 'before' : 'at'} ${at}`;
  return { ...deadline, key, isWarning, dueAt: at - ahead };
}

/** One for each deadline, and a warning where being late costs something. Soonest first. */
export function remindersOf(
  deadlines: readonly Deadline[],
  { silencedKinds, queueWarningHours }: ReminderSettings
): Reminder[] {
  const warnings: Partial<Record<Topic, number[]>> = {
    queue: [queueWarningHours * HOUR],
    delivery: [DELIVERY_WARNING],
  };
  return deadlines
    .filter(({ topic }) => !silencedKinds.includes(KIND_OF[topic]))
    .flatMap((each) => [0, ...(warnings[each.topic] ?? [])].map((ahead) => reminderOf(each, ahead)))
    .sort((a, b) => a.dueAt - b.dueAt || a.id - b.id);
}
