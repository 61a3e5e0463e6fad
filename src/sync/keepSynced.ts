import type { Core } from '@/bootstrap/core';
import { MINUTE } from '@/features/time';
import type { Unsubscribe } from '@/platform/ports';
import { createAlarm } from './alarm';

/** Syncs now, on return to the foreground, on reconnecting and on the refresh interval. */
export function keepSynced({ services, api, sync, settings, progress }: Core): Unsubscribe {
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

  function setOnline(isOnline: boolean) {
    if (isOnline === progress.getState().isOnline) return;
    progress.setState({ isOnline, hold: null });
    api.esi.noteReconnection();
    refresh();
  }

  const stops = [
    interval.clear,
    presence.onOnlineChange(setOnline),
    // A sleeping app is not told when the network comes or goes.
    presence.onForeground(() => void presence.isOnline().then(setOnline).finally(refresh)),
    // The system suspends the app within seconds, and a rotation that it cuts off costs a sign-in.
    presence.onBackground(() => sync.cancel()),
    settings.subscribe((next, previous) => {
      if (next.refreshMinutes !== previous.refreshMinutes) restartInterval();
    }),
  ];
  refresh();
  return () => stops.forEach((stop) => stop());
}
