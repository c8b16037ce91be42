import { expect, type Page, test } from '@playwright/test';

import type { Schemas } from '@/api/types';

import { createUser, type TestUser } from './support/api';
import { failRequests, openApp, setOffline, stallRequests } from './support/app';
import { captureScreen, captureWhenVisible } from './support/capture';
import { findDemoAd, getVisibleCards } from './support/marketplace';
import { createSearch, getSearchCard, HAWALLI_SEARCH } from './support/searches';

const LONGEST_SEARCH: Schemas['SearchInput'] = {
  category: 'car',
  modelId: 'toyota-land-cruiser',
  areaIds: ['salmiya', 'jabriya', 'mahboula'],
  governorateIds: ['mubarak-al-kabeer', 'farwaniya'],
  yearMin: 1980,
  yearMax: 1981,
  maxPrice: 9_999_999,
  maxMileageKm: 2_000_000,
};

async function createUserAtLimit(): Promise<TestUser> {
  const user = await createUser();
  for (let maxPrice = 1; maxPrice <= 20; maxPrice += 1) {
    await createSearch(user, { category: 'car', maxPrice });
  }
  return user;
}

test('My Searches of a guest', async ({ page }) => {
  await openApp(page, '/my-searches');
  await captureWhenVisible(page, 'أنشئ طلبك الأول', 'my-searches-guest');
});

test('My Searches with the longest text, its menu, and offline', async ({ page }) => {
  const user = await createUser();
  await createSearch(user, { ...HAWALLI_SEARCH, alertsOn: false });
  await createSearch(user, LONGEST_SEARCH);
  await openApp(page, '/my-searches', user);
  await captureWhenVisible(page, 'لاندكروزر', 'my-searches-longest');

  await page
    .getByRole('button', { name: /^خيارات/ })
    .first()
    .click();
  await captureScreen(page, 'my-searches-menu');
  await page.getByRole('button', { name: 'حذف الطلب' }).click();
  await captureScreen(page, 'my-searches-delete');
  await page.getByRole('button', { name: 'إلغاء' }).click();

  await setOffline(page, true);
  await captureScreen(page, 'my-searches-offline');
  await getSearchCard(page).first().click();
  await captureScreen(page, 'results-offline');
});

test('My Searches without searches', async ({ page }) => {
  await openApp(page, '/my-searches', await createUser());
  await captureWhenVisible(page, 'أنشئ طلبك الأول', 'my-searches-empty');
});

test('My Searches while loading', async ({ page }) => {
  await stallRequests(page, '/searches');
  await openApp(page, '/my-searches', await createUser());
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'my-searches-loading');
});

test('My Searches after an error', async ({ page }) => {
  await failRequests(page, '/searches');
  await openApp(page, '/my-searches', await createUser());
  await captureWhenVisible(page, 'تعذّر التحميل', 'my-searches-error');
});

test('Search Editor', async ({ page }) => {
  await openApp(page, '/searches/new');
  await captureWhenVisible(page, 'قلها مرة واحدة', 'search-editor-empty');

  await page.getByRole('button', { name: 'احفظ وبشّرني' }).click();
  await captureWhenVisible(page, 'اختر نوع العقار', 'search-editor-invalid');

  const sentenceField = page.getByRole('textbox', { name: 'طلبك في جملة' });
  await sentenceField.fill('أبي شقة غرفتين بالسالمية أو الجابرية ما تتعدى ٤٠٠');
  await page.getByRole('button', { name: 'عبّئ الطلب' }).click();
  await captureWhenVisible(page, /مطابق\S* الآن/, 'search-editor-property');
  await page.getByRole('radio', { name: '10' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'search-editor-rooms');

  await sentenceField.fill('لاندكروزر ٢٠١٨ وفوق بـ ١٥ ألف بفتحة سقف');
  await page.getByRole('button', { name: 'عبّئ الطلب' }).click();
  await captureWhenVisible(page, 'ما فهمنا:', 'search-editor-car');
});

test('Search Editor with a saved search and unsaved changes', async ({ page }) => {
  const user = await createUser();
  const search = await createSearch(user, LONGEST_SEARCH);
  await openApp(page, `/searches/${search.id}/edit`, user);
  await page.getByRole('textbox', { name: 'إلى سنة' }).fill('1979');
  await page.getByRole('textbox', { name: 'إلى سنة' }).blur();
  await page.getByRole('button', { name: 'أضف أو غيّر' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'search-editor-longest');

  await page.getByRole('button', { name: 'رجوع' }).click();
  await captureWhenVisible(page, 'تخرج بدون حفظ؟', 'search-editor-discard');
});

test('Search Editor at the limit', async ({ page }) => {
  await openApp(page, '/searches/new', await createUserAtLimit());
  await captureWhenVisible(page, 'الحد الأقصى', 'search-editor-limit');
});

test('Results', async ({ page }) => {
  const user = await createUser();
  const search = await createSearch(user, { ...HAWALLI_SEARCH, maxPrice: 330 });
  await openApp(page, `/searches/${search.id}`, user);
  await expect(getVisibleCards(page).first()).toBeVisible();
  await captureScreen(page, 'results-matches');

  await page.getByRole('tab', { name: /^قريب من طلبك/ }).click();
  await captureScreen(page, 'results-near');
});

test('Results without ads', async ({ page }) => {
  const user = await createUser();
  const search = await createSearch(user, LONGEST_SEARCH);
  await openApp(page, `/searches/${search.id}`, user);
  await captureWhenVisible(page, 'لا إعلان مطابق حتى الآن', 'results-empty');
});

test('Results while loading', async ({ page }) => {
  const user = await createUser();
  const search = await createSearch(user, HAWALLI_SEARCH);
  await stallRequests(page, `/searches/${search.id}/results`);
  await openApp(page, `/searches/${search.id}`, user);
  await captureWhenVisible(page, 'قريب من طلبك', 'results-loading');
});

test('Results after an error', async ({ page }) => {
  const user = await createUser();
  const search = await createSearch(user, HAWALLI_SEARCH);
  await failRequests(page, `/searches/${search.id}/results`);
  await openApp(page, `/searches/${search.id}`, user);
  await captureWhenVisible(page, 'تعذّر التحميل', 'results-error');
});

test('Results of a deleted search', async ({ page }) => {
  await openApp(page, '/searches/0', await createUser());
  await captureWhenVisible(page, 'هذا الطلب غير موجود', 'results-missing');
});

async function openSimilarSearch(page: Page, user: TestUser): Promise<void> {
  const ad = await findDemoAd('car', () => true);
  await openApp(page, `/ads/${ad.id}`, user);
  await page.getByRole('button', { name: /مشابه/ }).first().click();
  await expect(page.getByText(/مطابق\S* الآن/)).toBeVisible();
}

test('Search for similar', async ({ page }) => {
  await openSimilarSearch(page, await createUser());
  await captureScreen(page, 'similar-search');

  await page.getByRole('button', { name: 'أضف إلى طلباتي' }).click();
  await captureWhenVisible(page, 'أضفناه إلى طلباتك', 'similar-search-added');
});

test('Search for similar at the limit', async ({ page }) => {
  await openSimilarSearch(page, await createUserAtLimit());
  await captureScreen(page, 'similar-search-limit');
});
