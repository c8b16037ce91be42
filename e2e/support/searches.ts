import { expect, type Locator, type Page } from '@playwright/test';

import type { Schemas } from '@/api/types';

import { guestApi, type TestUser } from './api';

/** The search of acceptance checks 4 and 5. */
export const HAWALLI_SEARCH: Schemas['SearchInput'] = {
  category: 'property',
  propertyType: 'apartment',
  governorateIds: ['hawalli'],
  rooms: 2,
  maxPrice: 400,
};

export async function createSearch(
  { api }: TestUser,
  criteria: Schemas['SearchInput'],
): Promise<Schemas['SavedSearch']> {
  return (await api.post('/searches', criteria)).data;
}

/** Opens the location picker of the Search Editor, and chooses one area or governorate. */
export async function chooseSearchLocation(page: Page, query: string, name = query): Promise<void> {
  await page.getByRole('button', { name: /^المناطق/ }).click();
  await page.getByRole('textbox', { name: 'ابحث عن منطقة' }).fill(query);
  await page.getByRole('checkbox', { name, exact: true }).click();
  await page.getByRole('button', { name: 'تم (1 من 5)' }).click();
}

export function getSearchCard(page: Page): Locator {
  return page.getByTestId('search-card');
}

/** Makes the fake system prompt refuse the permission. Call it before `openApp`. */
export async function refusePushPrompt(page: Page): Promise<void> {
  await page.addInitScript(() =>
    sessionStorage.setItem('preferences:fake-push-prompt-answer', 'denied'),
  );
}

/** Grants the permission as the system settings do, and returns the app to the foreground. */
export async function grantPushPermissionInSettings(page: Page): Promise<void> {
  await page.evaluate(() => {
    sessionStorage.setItem('preferences:fake-push-permission', 'granted');
    for (const visibilityState of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', {
        value: visibilityState,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}

/** Runs `action`, and returns the push token that the app then registers. */
export async function waitForPushToken(page: Page, action: () => Promise<void>): Promise<string> {
  const [response] = await Promise.all([
    page.waitForResponse(
      (response) => response.request().method() === 'PUT' && response.url().endsWith('/push-token'),
    ),
    action(),
  ]);
  expect(response.ok()).toBe(true);
  return response.request().postDataJSON().token;
}

export async function getPushedAdIds(token: string): Promise<string[]> {
  const { data } = await guestApi.get('/dev/pushes', { params: { token } });
  return data.items.map((push: { adId: string }) => push.adId);
}
