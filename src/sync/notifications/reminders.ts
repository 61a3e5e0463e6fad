import { noop } from 'es-toolkit';
import PQueue from 'p-queue';
import type { Tables } from '@/db/tables';
import { CHANNELS } from '@/features/notifications/wording';
import { MINUTE, SECOND } from '@/features/time';
import type { Presence } from '@/platform/ports';
import { isSyncing, type SyncProgressStore } from '@/stores/syncProgress';
import { createAlarm } from '../alarm';
import { reconcile, type ReminderTools } from './reconcile';

const DEADLINE_TABLES: (keyof Tables)[] = [
  'owners',
  'directors',
  'mutedAlerts',
  'queueEntries',
  'industryJobs',
  'colonies',
  'extractors',
  'marketOrders',
  'contracts',
];
const NAME_TABLES: (keyof Tables)[] = ['places', 'itemTypes'];

const PATIENCE = { atStart: 5 * SECOND, duringSync: 20 * SECOND, forNames: MINUTE };

interface Signals {
  presence: Presence;
  progress: SyncProgressStore;
  onWritten(listener: (tables: string[]) => void): unknown;
}

/** Keeps notifications scheduled ahead, for the life of the process. */
export function createReminders(tools: ReminderTools, { presence, progress, onWritten }: Signals) {
  const { clock, notifier, settings } = tools;
  const turns = new PQueue({ concurrency: 1 });
  // A failure leaves the schedule outdated, so the next sync tries again.
  const replan = () => void reschedule().catch(noop);
  const alarm = createAlarm(clock, replan);
  let waiting: Promise<void> | null = null;
  let isOutdated = false;
  let holdsEverything = false;
  let hasChannels = false;

  async function nameChannels() {
    if (!hasChannels) await notifier.nameChannels(CHANNELS);
    hasChannels = true;
  }

  function reschedule(): Promise<void> {
    if (waiting && turns.size > 0) return waiting;
    waiting = turns.add(async () => {
      alarm.clear();
      isOutdated = false;
      holdsEverything = false;
      await nameChannels();
      holdsEverything = (await reconcile(tools)).runsOutAt === null;
    });
    return waiting;
  }

  function replanWithin(span: number) {
    isOutdated = true;
    alarm.ringBy(clock.now() + span);
  }

  onWritten((tables) => {
    if (DEADLINE_TABLES.some((table) => tables.includes(table))) {
      replanWithin(isSyncing(progress.getState()) ? PATIENCE.duringSync : 0);
    }
    if (NAME_TABLES.some((table) => tables.includes(table))) replanWithin(PATIENCE.forNames);
  });
  progress.subscribe((next, previous) => {
    const hasEnded = isSyncing(previous) && !isSyncing(next);
    if (hasEnded && (isOutdated || !holdsEverything)) replanWithin(0);
  });
  settings.subscribe(({ silencedKinds, queueWarningHours }, previous) => {
    if (
      silencedKinds !== previous.silencedKinds ||
      queueWarningHours !== previous.queueWarningHours
    ) {
      replanWithin(0);
    }
  });
  // The player may have changed the permission in the system's settings.
  presence.onForeground(() => replanWithin(SECOND));
  // No timer runs once the player has left.
  presence.onBackground(() => isOutdated && replan());
  replanWithin(PATIENCE.atStart);

  return {
    /** Resolves once the schedule reflects the data as it stood at the call, or later. */
    reschedule,

    async askPermission() {
      // Android shows no prompt to an app that has no channel.
      await nameChannels();
      const answer = await notifier.askPermission();
      replan();
      return answer;
    },
  };
}
