import type { Core } from '@/bootstrap/core';
import { MINUTE } from '@/features/time';
import type { Unsubscribe } from '@/platform/ports';
import { createAlarm } from './alarm';
import { checkConnection, noteConnection } from './connection';

/** Syncs now, on return to the foreground, on reconnecting and on the refresh interval. */
export function keepSynced(core: Core): Unsubscribe {
  const { services, sync, settings } = core;
  const { clock, presence } = services;
  const interval = createAlarm(clock, refresh);

  function restartInterval() {
    interval.clear();
    interval.ringBy(clock.now() + settings.getState().refreshMinutes * MINUTE);
  }

  function refresh() {
    restartInterval();
    void sync.refresh();
  }

  const stops = [
    interval.clear,
    presence.onOnlineChange((isOnline) => noteConnection(core, isOnline) && refresh()),
    presence.onForeground(() => void checkConnection(core).then(refresh, refresh)),
    // The system suspends the app within seconds, and a rotation that it cuts off costs a sign-in.
    presence.onBackground(() => sync.cancel()),
    settings.subscribe((next, previous) => {
      if (next.refreshMinutes !== previous.refreshMinutes) restartInterval();
    }),
  ];
  refresh();
  return () => stops.forEach((stop) => stop());
}
