import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState, type AppStateStatus } from 'react-native';
import type { Presence } from './ports';

// Android's `isInternetReachable` depends on reaching Google, which says little about the game.
const isConnected = (state: NetworkState) => state.isConnected !== false;

const onAppState = (awaited: AppStateStatus) => (listener: () => void) => {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === awaited) listener();
  });
  return () => subscription.remove();
};

export const presence: Presence = {
  isOnline: async () => isConnected(await getNetworkStateAsync()),

  onOnlineChange(listener) {
    const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
    return () => subscription.remove();
  },

  onForeground: onAppState('active'),
  onBackground: onAppState('background'),
};
