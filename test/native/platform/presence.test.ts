import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { presence } from '@/platform/presence';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(),
}));

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: false }, false],
  [{}, true],
])('with the network at %j, online is %s', async (state, isOnline) => {
  const listener = jest.fn();
  presence.onOnlineChange(listener);
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);
  jest.mocked(addNetworkStateListener).mock.lastCall[0](state);

  expect(await presence.isOnline()).toBe(isOnline);
  expect(listener.mock.calls).toEqual([[isOnline]]);
});

test('only becoming active counts as a return to the foreground', () => {
  const listener = jest.fn();
  presence.onForeground(listener);
  const [, change] = jest.mocked(AppState.addEventListener).mock.lastCall;
  for (const state of ['inactive', 'background', 'active']) change(state);

  expect(listener).toHaveBeenCalledTimes(1);
});
