import { createMMKV } from 'react-native-mmkv';

import type { AppStorage, KeyValueStore } from '../KeyValueStore';

function createStore(id: keyof AppStorage): KeyValueStore {
  const mmkv = createMMKV({ id });
  return {
    getItem: (key) => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: (key) => mmkv.remove(key),
    clear: () => mmkv.clearAll(),
  };
}

export const nativeStorage: AppStorage = {
  cache: createStore('cache'),
  drafts: createStore('drafts'),
  preferences: createStore('preferences'),
};
