import * as SecureStore from 'expo-secure-store';

import type { SessionTokenStore } from '../SessionTokenStore';
import { nativeStorage } from './storage';

const TOKEN_KEY = 'session-token';
// The iOS keychain outlives an uninstall and the preferences do not. A token without this key
// was saved by an earlier installation, possibly for another person.
const HAS_TOKEN_KEY = 'has-session-token';

const { preferences } = nativeStorage;

// A session belongs to one device, and iOS may start the app while the screen is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeSessionTokenStore: SessionTokenStore = {
  getToken() {
    if (preferences.getItem(HAS_TOKEN_KEY) === null) return null;
    return SecureStore.getItem(TOKEN_KEY, options);
  },
  saveToken(token) {
    SecureStore.setItem(TOKEN_KEY, token, options);
    preferences.setItem(HAS_TOKEN_KEY, 'true');
  },
  deleteToken() {
    preferences.removeItem(HAS_TOKEN_KEY);
    return SecureStore.deleteItemAsync(TOKEN_KEY, options);
  },
};
