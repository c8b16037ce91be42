import { expect, type Page } from '@playwright/test';

import type { Schemas } from '@/api/types';

import { API_URL } from './support/addresses';
import { buildKia, CAR_PHOTO_PATHS, saveKiaSearch, test } from './support/advertiser';
import { DEMO_DEALERSHIP_PHONE, publishAd, signIn } from './support/api';
import { failRequests, openApp, setOffline, stallRequests } from './support/app';
import { captureScreen, captureWhenVisible } from './support/capture';

/** Changes the first rows into states that only time or a moderator produces. */
async function overrideOwnAds(page: Page, overrides: Partial<Schemas['OwnAd']>[]) {
  await page.route(`${API_URL}/me/ads*`, async (route) => {
    const response = await route.fetch();
    const { items } = await response.json();
    const changedItems = overrides.map((changes, index) => ({ ...items[index], ...changes }));
    await route.fulfill({ response, json: { items: changedItems, nextCursor: null } });
  });
}

async function openDealershipAds(page: Page) {
  await openApp(page, '/my-ads', await signIn(DEMO_DEALERSHIP_PHONE));
  await expect(page.getByTestId('own-ad-card').first()).toBeVisible();
}

test('My Ads of a dealership', async ({ page }) => {
  await openDealershipAds(page);
  await captureScreen(page, 'my-ads');

  await page.getByRole('button', { name: 'خيارات أخرى' }).first().click();
  await captureScreen(page, 'my-ads-menu');
  await page.getByRole('button', { name: 'حذف' }).click();
  await captureScreen(page, 'my-ads-delete');
  await page.getByRole('button', { name: 'إلغاء' }).click();

  await page.getByRole('button', { name: 'ابحث برقم الإعلان' }).click();
  await page.getByRole('textbox', { name: 'ابحث برقم الإعلان' }).fill('99');
  await captureWhenVisible(page, 'ما لقينا إعلاناً بهذا الرقم', 'my-ads-no-results');

  await page.getByRole('button', { name: 'اعرض كل إعلاناتي' }).click();
  await setOffline(page, true);
  await captureScreen(page, 'my-ads-offline');
});

test('My Ads with the longest text', async ({ page }) => {
  await overrideOwnAds(page, [
    { state: 'active', needsAvailabilityConfirmation: true, price: 9_999_999, viewCount: 128_400 },
    { state: 'removed', media: [], removalReason: 'الصور لا تخص السيارة المعروضة في الإعلان.' },
  ]);
  await openDealershipAds(page);
  await captureScreen(page, 'my-ads-longest-text');
});

test('My Ads of a guest', async ({ page }) => {
  await openApp(page, '/my-ads');
  await expect(page.getByRole('button', { name: 'تسجيل الدخول' })).toBeVisible();
  await captureScreen(page, 'my-ads-guest');
});

test('My Ads without ads', async ({ page, advertiser }) => {
  await openApp(page, '/my-ads', advertiser);
  await expect(page.getByRole('button', { name: 'انشر إعلانك' })).toBeVisible();
  await captureScreen(page, 'my-ads-empty');
});

for (const { name, path, requestPath, title } of [
  { name: 'my-ads', path: '/my-ads', requestPath: '/me/ads', title: 'إعلاناتي' },
  { name: 'ad-stats', path: '/ads/1/stats', requestPath: '/ads/1/stats', title: 'إحصاءات الإعلان' },
]) {
  test(`${name} loading`, async ({ page, advertiser }) => {
    await stallRequests(page, requestPath);
    await openApp(page, path, advertiser);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await captureScreen(page, `${name}-loading`);
  });

  test(`${name} error`, async ({ page, advertiser }) => {
    await failRequests(page, requestPath);
    await openApp(page, path, advertiser);
    await expect(page.getByRole('button', { name: 'حاول مرة أخرى' })).toBeVisible();
    await captureScreen(page, `${name}-error`);
  });
}

test('Ad Stats of a dealership', async ({ page }) => {
  await openDealershipAds(page);
  await page.getByRole('radio', { name: 'منشور' }).click();
  await page.getByRole('button', { name: 'الإحصاءات' }).last().click();
  await captureWhenVisible(page, 'مشاهدات آخر 7 أيام', 'ad-stats');
});

test('Ad Stats of a new ad with demand', async ({ page, advertiser, createTemporaryUser }) => {
  const ad = await publishAd(advertiser, buildKia('carens'), CAR_PHOTO_PATHS.slice(0, 1));
  for (const maxPrice of [5000, 5000, 4800, 4800, 4800, 4500]) {
    await saveKiaSearch(await createTemporaryUser(), 'carens', maxPrice);
  }
  await openApp(page, `/ads/${ad.id}/stats`, advertiser);
  await page.setViewportSize({ width: 320, height: 568 });
  await page.getByText('أعداد فقط').scrollIntoViewIfNeeded();
  await captureScreen(page, 'ad-stats-demand');
});

test('Ad Stats of a missing ad', async ({ page, advertiser }) => {
  await openApp(page, '/ads/1/stats', advertiser);
  await captureWhenVisible(page, 'هذا الإعلان لم يعد متاحاً', 'ad-stats-missing');
});
