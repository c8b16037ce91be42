import { expect, type Page, test } from '@playwright/test';

import { createUser, publishAd } from './support/api';
import { failRequests, getButton, openApp, setOffline, stallRequests } from './support/app';
import { captureScreen, captureWhenVisible } from './support/capture';
import { findDemoAd, isVideoFirst, NISSAN_PATROL } from './support/marketplace';

async function scrollToEnd(page: Page): Promise<void> {
  await page.getByTestId('ad-detail').evaluate((element) => {
    element.scrollTop = element.scrollHeight;
  });
}

test('property ad', async ({ page }) => {
  const ad = await findDemoAd(
    'property',
    ({ areaId, rooms, media }) => areaId === 'salmiya' && rooms === 2 && media.length > 2,
  );
  await openApp(page, `/ads/${ad.id}`);
  await captureWhenVisible(page, 'مقارنة بالسوق', 'ad-detail');

  await getButton(page, 'كبّر الصورة 1').click();
  await expect(getButton(page, 'اعرض الصورة 2')).toBeVisible();
  await captureScreen(page, 'gallery');

  await getButton(page, 'إغلاق').click();
  await scrollToEnd(page);
  await captureScreen(page, 'ad-detail-end');
});

test('car ad with a video', async ({ page }) => {
  const ad = await findDemoAd('car', isVideoFirst);
  await openApp(page, `/ads/${ad.id}`);
  await expect(getButton(page, 'شغّل الفيديو')).toBeVisible();
  await captureScreen(page, 'ad-detail-video');

  await setOffline(page, true);
  await captureWhenVisible(page, 'لا يوجد اتصال', 'ad-detail-offline');
});

test('longest text', async ({ page }) => {
  const displayName = 'معرض عبدالرحمن وإخوانه للسيارات الفاخرة';
  const ad = await publishAd(await createUser({ displayName, kind: 'dealership' }), {
    ...NISSAN_PATROL,
    modelId: 'nissan-patrol-safari',
    areaId: 'south-saad-al-abdullah',
    price: 9_999_999,
    mileageKm: 2_000_000,
    description: 'Super Safari بحالة الوكالة، صيانة منتظمة وشرط الفحص. '.repeat(9),
  });
  await openApp(page, `/ads/${ad.id}`);
  await expect(getButton(page, 'واتساب')).toBeVisible();
  await captureScreen(page, 'ad-detail-longest');

  await scrollToEnd(page);
  await captureScreen(page, 'ad-detail-longest-end');
});

test("the owner's paused ad", async ({ page }) => {
  const owner = await createUser();
  const ad = await publishAd(owner, NISSAN_PATROL);
  await owner.api.post(`/ads/${ad.id}/pause`);
  await openApp(page, `/ads/${ad.id}`, owner);
  await expect(getButton(page, 'الإحصاءات')).toBeVisible();
  await captureScreen(page, 'ad-detail-owner');
});

test('ad loading', async ({ page }) => {
  await stallRequests(page, '/ads/1');
  await openApp(page, '/ads/1');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'ad-detail-loading');
});

test('ad error', async ({ page }) => {
  await failRequests(page, '/ads/1');
  await openApp(page, '/ads/1');
  await expect(getButton(page, 'حاول مرة أخرى')).toBeVisible();
  await captureScreen(page, 'ad-detail-error');
});

test('unavailable ad', async ({ page }) => {
  await openApp(page, '/ads/1');
  await captureWhenVisible(page, 'هذا الإعلان لم يعد متاحاً', 'ad-detail-unavailable');
});
