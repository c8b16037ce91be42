import type { KeyValueStore } from '@/services/KeyValueStore';
import type { PagerProps } from '@/services/Pager';
import type { Services } from '@/services/Services';
import type { SessionTokenStore } from '@/services/SessionTokenStore';

import { createFakeMediaServices } from './fakeMediaServices';
import { FakePushGateway } from './FakePushGateway';
import { TEST_API_URL } from './mockServer';

function createFakeStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: (key) => values.delete(key),
    clear: () => values.clear(),
  };
}

function createFakeSessionTokenStore(): SessionTokenStore {
  const store = createFakeStore();
  return {
    getToken: () => store.getItem('token'),
    saveToken: (token) => store.setItem('token', token),
    deleteToken: async () => store.clear(),
  };
}

function FakePager({ pageIndex, children }: PagerProps) {
  return children[pageIndex];
}

export function createFakeServices() {
  return {
    apiUrl: TEST_API_URL,
    storage: {
      cache: createFakeStore(),
      drafts: createFakeStore(),
      preferences: createFakeStore(),
    },
    sessionTokenStore: createFakeSessionTokenStore(),
    pushGateway: new FakePushGateway(),
    media: createFakeMediaServices(),
    linkOpener: {
      openExternalUrl: jest.fn(async (_url: string) => {}),
      openWebPage: jest.fn(async (_url: string) => {}),
      openWhatsAppChat: jest.fn(async (_url: string) => {}),
      openSystemSettings: jest.fn(async () => {}),
      shareText: jest.fn(async (_message: string) => {}),
    },
    Pager: FakePager,
    reportError: jest.fn(),
  } satisfies Services;
}
