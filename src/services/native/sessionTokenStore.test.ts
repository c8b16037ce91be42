import * as SecureStore from 'expo-secure-store';

import { nativeSessionTokenStore } from './sessionTokenStore';
import { nativeStorage } from './storage';

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('expo-secure-store', () => {
  const values = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
    getItem: (key: string) => values.get(key) ?? null,
    setItem: jest.fn((key: string, value: string) => values.set(key, value)),
    deleteItemAsync: async (key: string) => values.delete(key),
  };
});

test('a saved token is read back', () => {
  nativeSessionTokenStore.saveToken('token-1');

  expect(nativeSessionTokenStore.getToken()).toBe('token-1');
});

test('a deleted token is gone', async () => {
  nativeSessionTokenStore.saveToken('token-1');

  await nativeSessionTokenStore.deleteToken();

  expect(nativeSessionTokenStore.getToken()).toBeNull();
});

test('a token that the keychain kept through a reinstall is ignored', () => {
  nativeSessionTokenStore.saveToken('token-1');

  nativeStorage.preferences.clear();

  expect(nativeSessionTokenStore.getToken()).toBeNull();
});

test('the token is excluded from transfers to another device', () => {
  nativeSessionTokenStore.saveToken('token-1');

  expect(jest.mocked(SecureStore.setItem).mock.lastCall?.[2]).toEqual({
    keychainAccessible: 'this-device-only',
  });
});
