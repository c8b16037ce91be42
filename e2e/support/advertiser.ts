import { readdirSync } from 'node:fs';
import path from 'node:path';

import { test as baseTest } from '@playwright/test';

import type { Schemas } from '@/api/types';

import { CAR, createUser, type TestUser } from './api';
import { createSearch } from './searches';

const CAR_PHOTO_DIRECTORY = path.join(__dirname, '../../server/dev/demo/images/car');

export const CAR_PHOTO_PATHS = readdirSync(CAR_PHOTO_DIRECTORY).map((name) =>
  path.join(CAR_PHOTO_DIRECTORY, name),
);

interface Fixtures {
  /** Creates a user who is deleted after the test, so that a later run counts only its own data. */
  createTemporaryUser: () => Promise<TestUser>;
  advertiser: TestUser;
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
  createTemporaryUser: async ({}, use) => {
    const users: TestUser[] = [];
    await use(async () => {
      const user = await createUser();
      users.push(user);
      return user;
    });
    await Promise.all(users.map(({ api }) => api.delete('/me')));
  },
  advertiser: async ({ createTemporaryUser }, use) => use(await createTemporaryUser()),
});

/** No other test uses Kia. Tests that count searches or comparable ads take one model each. */
export function buildKia(model: string, fields: Partial<Schemas['Ad']> = {}) {
  return { ...CAR, areaId: 'qurain', makeId: 'kia', modelId: `kia-${model}`, ...fields };
}

export async function saveKiaSearch(user: TestUser, model: string, maxPrice: number) {
  await createSearch(user, { category: 'car', makeId: 'kia', modelId: `kia-${model}`, maxPrice });
}

export async function fetchOwnAds({ api }: TestUser): Promise<Schemas['OwnAd'][]> {
  return (await api.get('/me/ads')).data.items;
}
