import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { SECOND } from '@/features/time';
import type { Notifier } from './ports';
import { systemClock } from './systemClock';

// iOS drops the milliseconds of a time, then refuses it unless it is still ahead.
const SHORTEST_NOTICE = 3 * SECOND;

// Without a handler, a notification that falls due while the app is open is lost.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent one.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const notifier: Notifier = {
  async nameChannels(channels) {
    if (Platform.OS !== 'android') return;
    for (const { id, name } of channels) {
      await Notifications.setNotificationChannelAsync(id, {
        name,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    }
  },

  async permission() {
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') return 'granted';
    // Android's status is "denied" even before the player has been asked.
    return canAskAgain && !granted ? 'unasked' : 'denied';
  },

  async askPermission() {
    const { status } = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    return status === 'granted' ? 'granted' : 'denied';
  },

  openSystemSettings: () => Linking.openSettings(),

  async pendingIds() {
    const pending = await Notifications.getAllScheduledNotificationsAsync();
    return pending.map(({ identifier }) => identifier);
  },

  async schedule({ id, at, channelId, title, body, link }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { link } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: Math.max(at, systemClock.now() + SHORTEST_NOTICE),
        channelId,
      },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async clearAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  onOpened(listener) {
    let lastTap: string | undefined;

    function report({ notification: { date, request } }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      // The tap that launched the app can arrive both as the last response and as an event.
      const tap = `${request.identifier} ${date}`;
      const link = request.content.data?.link;
      if (tap === lastTap || typeof link !== 'string') return;
      lastTap = tap;
      listener(link);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    const launchTap = Notifications.getLastNotificationResponse();
    if (launchTap) report(launchTap);
    return () => subscription.remove();
  },
};
