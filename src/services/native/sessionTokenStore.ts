import * as SecureStore from 'expo-secure-store';

import type { SessionTokenStore } from '../SessionTokenStore';

const TOKEN_KEY = 'session-token';

// A session belongs to one device, and iOS may start the app while the screen is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeSessionTokenStore: SessionTokenStore = {
  getToken: () => SecureStore.getItem(TOKEN_KEY, options),
  saveToken: (token) => SecureStore.setItem(TOKEN_KEY, token, options),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, options),
};
