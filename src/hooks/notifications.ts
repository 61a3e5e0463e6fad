import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import type { NotificationPermission } from '@/platform/ports';
import { useCore } from './core';

/** `permission` is undefined until the system has answered. */
export function useNotificationPermission() {
  const { reminders, services } = useCore();
  const { notifier, presence } = services;
  const [permission, setPermission] = useState<NotificationPermission>();

  useEffect(() => {
    const read = () => void notifier.permission().then(setPermission, noop);
    read();
    return presence.onForeground(read);
  }, [notifier, presence]);

  return {
    permission,
    ask: () => reminders.askPermission().then(setPermission),
    openSystemSettings: () => notifier.openSystemSettings(),
  };
}

/** Hears of each tapped notification, including the one that launched the app. */
export function useNotificationTaps(open: (link: string) => void) {
  const { notifier } = useCore().services;
  useEffect(() => notifier.onOpened(open), [notifier, open]);
}
