import { noop } from 'es-toolkit';
import PQueue from 'p-queue';
import type { Core } from '@/bootstrap/core';
import { listCharacterIds } from '@/db/roster';
import { SECOND, type Clock } from '@/features/time';
import { checkConnection } from './connection';
import { sections } from './sections';

// iOS allows about 30 seconds in all.
const TIME_TO_SYNC = 20 * SECOND;
const TIME_TO_WIND_DOWN = 5 * SECOND;

const URGENT_SECTION_IDS = sections
  .filter(({ tier }) => tier === 'roster' || tier === 'deadlines')
  .map(({ id }) => id);

/** Resolves to whether the work ended before the time ran out or the signal aborted. */
async function endsInTime(work: Promise<void>, clock: Clock, time: number, signal?: AbortSignal) {
  let stopTimer = noop;
  const cutOff = new Promise<boolean>((resolve) => {
    stopTimer = clock.after(time, () => resolve(false));
    signal?.addEventListener('abort', () => resolve(false));
  });
  return Promise.race([work.then(() => true), cutOff]).finally(stopTimer);
}

/** One run of the background task: what notifications rest on first, then whatever time allows. */
export async function refreshInBackground(
  core: Core,
  signal: AbortSignal,
  isInForeground: () => boolean
) {
  const { sync, reminders, services } = core;
  let isCutOff = false;

  async function refresh() {
    await checkConnection(core);
    for (const scope of [{ sectionIds: URGENT_SECTION_IDS }, {}]) {
      if (isCutOff) return;
      await sync.refresh(scope);
      if (!scope.sectionIds) await sync.settled();
      // A phone that refuses a notification should still get its data.
      await reminders.reschedule().catch(noop);
    }
  }

  if (signal.aborted || (await endsInTime(refresh(), services.clock, TIME_TO_SYNC, signal))) return;
  if (isInForeground()) return;

  isCutOff = true;
  // A cancelled section still waits for its token. Suspended mid-rotation, it would lose the login.
  await sync.interrupt(() =>
    Promise.all([
      endsInTime(sync.settled(), services.clock, TIME_TO_WIND_DOWN),
      reminders.reschedule().catch(noop),
    ])
  );
  if (isInForeground()) void sync.refresh();
}

/** Asks the system for runs at the chosen interval, for as long as there is anyone to refresh. */
export function keepBackgroundRefreshBooked({ db, settings, onWritten, services }: Core) {
  const inTurn = new PQueue({ concurrency: 1 });

  async function book() {
    const hasCharacters = (await listCharacterIds(db)).length > 0;
    const { refreshMinutes } = settings.getState();
    await services.backgroundRunner.runEvery(hasCharacters ? refreshMinutes : null);
  }

  // Where the system refuses, Muster still refreshes while it is open.
  const rebook = () => void inTurn.add(book).catch(noop);

  onWritten((tables) => tables.includes('owners') && rebook());
  settings.subscribe((next, last) => next.refreshMinutes !== last.refreshMinutes && rebook());
  rebook();
}
