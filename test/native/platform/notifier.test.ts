import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { HOUR, SECOND } from '@/features/time';
import { notifier } from '@/platform/notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const system = jest.mocked(Notifications);
const NOW = Date.UTC(2027, 0, 8, 12, 0, 0, 900);
const jobs = { id: 'a', channelId: 'jobs', title: 'Jobs', body: '6 ready', link: '/agenda' };
const tapOn = (identifier, link) => ({
  notification: { date: NOW, request: { identifier, content: { data: { link } } } },
});

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test.each([
  ['iOS, never asked', 'undetermined', false, true, 'unasked'],
  ['Android, never asked', 'denied', false, true, 'unasked'],
  ['refused', 'denied', false, false, 'denied'],
  ['Android, allowed but switched off', 'denied', true, true, 'denied'],
  ['allowed', 'granted', true, true, 'granted'],
])('permission: %s', async (_, status, granted, canAskAgain, expected) => {
  system.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain });

  expect(await notifier.permission()).toBe(expected);
});

test('saying no is a denial, even where the system would ask again', async () => {
  system.requestPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

  expect(await notifier.askPermission()).toBe('denied');
});

test('channels are named on Android alone', async () => {
  await notifier.nameChannels([{ id: 'jobs', name: 'Industry jobs' }]);

  expect(system.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.OS === 'android' ? [['jobs', { name: 'Industry jobs', importance: 5 }]] : []
  );
});

test('a notification is scheduled under its id, with its time, channel and link', async () => {
  await notifier.schedule({ ...jobs, at: NOW + HOUR });

  expect(system.scheduleNotificationAsync).toHaveBeenLastCalledWith({
    identifier: 'a',
    content: { title: 'Jobs', body: '6 ready', sound: true, data: { link: '/agenda' } },
    trigger: { type: 'date', date: NOW + HOUR, channelId: 'jobs' },
  });
});

test('one that is all but due still gets a time that iOS accepts', async () => {
  await notifier.schedule({ ...jobs, at: NOW + 50 });
  const [{ trigger }] = system.scheduleNotificationAsync.mock.lastCall;

  expect(trigger.date - (trigger.date % SECOND)).toBeGreaterThan(NOW);
});

test('each tap is reported once, the one that launched the app included', () => {
  const listener = jest.fn();
  system.getLastNotificationResponse.mockReturnValueOnce(tapOn('a', '/agenda'));
  notifier.onOpened(listener);
  const [emit] = system.addNotificationResponseReceivedListener.mock.lastCall;
  emit(tapOn('a', '/agenda'));
  emit(tapOn('b', '/stats/planets'));

  expect(listener.mock.calls).toEqual([['/agenda'], ['/stats/planets']]);
  expect(system.clearLastNotificationResponse).toHaveBeenCalled();
});
