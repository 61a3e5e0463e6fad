import { sortBy } from 'es-toolkit';
import type { LocalNotification, NotificationPermission, Notifier } from '@/platform/ports';
import { stored } from './stored';

const permission = stored<NotificationPermission>('system.permission', 'unasked');
const answer = stored<'granted' | 'denied'>('system.permissionAnswer', 'granted');
const channels = stored<readonly { id: string; name: string }[]>('system.channels', []);
const scheduled = stored<LocalNotification[]>('system.notifications', []);
const settingsVisits = stored('system.settingsVisits', 0);
const launchLink = stored<string | null>('system.launchLink', null);

const tapListeners = new Set<(link: string) => void>();
const isPending = ({ at }: LocalNotification) => at > Date.now();
const withoutPending = (id: string) =>
  scheduled.get().filter((notification) => notification.id !== id || !isPending(notification));

export const notifier: Notifier = {
  nameChannels: async (named) => channels.set(named),
  permission: async () => permission.get(),
  async askPermission() {
    if (permission.get() === 'unasked') permission.set(answer.get());
    return permission.get();
  },
  openSystemSettings: async () => settingsVisits.set(settingsVisits.get() + 1),
  pendingIds: async () => notificationCentre.pending().map(({ id }) => id),
  schedule: async (notification) =>
    scheduled.set(sortBy([...withoutPending(notification.id), notification], ['at'])),
  cancel: async (id) => scheduled.set(withoutPending(id)),
  clearAll: async () => scheduled.set([]),
  onOpened(listener) {
    tapListeners.add(listener);
    const link = launchLink.get();
    if (link) {
      launchLink.set(null);
      listener(link);
    }
    return () => tapListeners.delete(listener);
  },
};

function takeShown(id: string) {
  const taken = scheduled.get().find((each) => each.id === id && !isPending(each));
  if (!taken) throw new Error(`No notification "${id}" is showing.`);
  scheduled.set(scheduled.get().filter((other) => other.id !== id || isPending(other)));
  return taken;
}

/** The system's side of the notifier: what a player would see and do outside the app. */
export const notificationCentre = {
  pending: () => scheduled.get().filter(isPending),
  /** Those whose time has come. */
  shown: () => scheduled.get().filter((notification) => !isPending(notification)),
  tap(id: string) {
    const { link } = takeShown(id);
    for (const listener of tapListeners) listener(link);
  },
  /** The app hears of it when it next starts. */
  tapWhileClosed: (id: string) => launchLink.set(takeShown(id).link),
  channels: channels.get,
  permission: permission.get,
  /** As from the system's settings. */
  setPermission: permission.set,
  /** What the player will say when asked. */
  willAnswer: answer.set,
  settingsVisits: settingsVisits.get,
};
