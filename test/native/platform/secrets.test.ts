import * as SecureStore from 'expo-secure-store';
import { secrets } from '@/platform/secrets';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock, this device only',
  setItemAsync: jest.fn(),
}));

test('a token is readable on a locked phone and never leaves it', async () => {
  await secrets.setItem('refreshToken.1', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('refreshToken.1', 'token', {
    keychainAccessible: 'after first unlock, this device only',
  });
});
