import type { AppStorage, KeyValueStore } from '@/services/KeyValueStore';
import type { SessionTokenStore } from '@/services/SessionTokenStore';

// sessionStorage is separate for each browser tab, so two tabs act as two phones.

function createFakeStore(name: keyof AppStorage): KeyValueStore {
  const prefix = `${name}:`;
  return {
    getItem: (key) => sessionStorage.getItem(prefix + key),
    setItem: (key, value) => sessionStorage.setItem(prefix + key, value),
    removeItem: (key) => sessionStorage.removeItem(prefix + key),
    clear: () =>
      Object.keys(sessionStorage)
        .filter((key) => key.startsWith(prefix))
        .forEach((key) => sessionStorage.removeItem(key)),
  };
}

export const fakeStorage: AppStorage = {
  cache: createFakeStore('cache'),
  drafts: createFakeStore('drafts'),
  preferences: createFakeStore('preferences'),
};

const TOKEN_KEY = 'session-token';

export const fakeSessionTokenStore: SessionTokenStore = {
  getToken: () => sessionStorage.getItem(TOKEN_KEY),
  saveToken: (token) => sessionStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => sessionStorage.removeItem(TOKEN_KEY),
};
