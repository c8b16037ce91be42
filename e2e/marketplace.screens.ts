import { expect, test } from '@playwright/test';

import { failRequests, getButton, openApp, setOffline, stallRequests } from './support/app';
import { captureScreen, captureWhenVisible } from './support/capture';
import {
  findDemoAd,
  getVisibleCards,
  showOnlyDemoAds,
  typePriceRange,
} from './support/marketplace';

test('marketplace', async ({ page }) => {
  await showOnlyDemoAds(page);
  await openApp(page, '/');
  await expect(getVisibleCards(page).first()).toBeVisible();
  await captureScreen(page, 'marketplace');

  await page.getByRole('tab', { name: 'سيارات' }).click();
  await captureScreen(page, 'marketplace-cars');

  await setOffline(page, true);
  await captureScreen(page, 'marketplace-offline');
});

test('marketplace filters', async ({ page }) => {
  await openApp(page, '/');
  await getButton(page, 'الغرف').click();
  await captureScreen(page, 'marketplace-rooms-filter');

  await page.getByRole('radio', { name: '9', exact: true }).click();
  await typePriceRange(page, '500', '300');
  await captureWhenVisible(page, 'أقل سعر أكبر من أعلى سعر', 'marketplace-price-filter');

  await getButton(page, 'حتى 250 د.ك').click();
  await expect(getButton(page, 'امسح الفلاتر')).toBeVisible();
  await captureScreen(page, 'marketplace-empty');
});

test('location picker', async ({ page }) => {
  await openApp(page, '/');
  await getButton(page, 'المنطقة').click();
  await captureWhenVisible(page, 'كل المناطق', 'location-picker');

  await page.getByRole('textbox', { name: 'ابحث عن منطقة' }).fill('دبي');
  await captureWhenVisible(page, 'ما لقينا هذا الاسم', 'location-picker-empty');
});

test('car picker', async ({ page }) => {
  await openApp(page, '/');
  await page.getByRole('tab', { name: 'سيارات' }).click();
  await getButton(page, 'الماركة').click();
  await captureWhenVisible(page, 'كل الماركات', 'car-picker');

  await getButton(page, 'مرسيدس').click();
  await captureWhenVisible(page, 'كل طرازات مرسيدس', 'car-picker-models');

  await page.getByRole('textbox', { name: 'ابحث عن ماركة أو طراز' }).fill('رنج');
  await captureWhenVisible(page, 'رنج روفر سبورت', 'car-picker-search');
});

test('marketplace loading', async ({ page }) => {
  await stallRequests(page, '/ads');
  await openApp(page, '/');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'marketplace-loading');
});

test('marketplace error', async ({ page }) => {
  await failRequests(page, '/ads');
  await openApp(page, '/');
  await expect(getButton(page, 'حاول مرة أخرى')).toBeVisible();
  await captureScreen(page, 'marketplace-error');
});

test('advertiser', async ({ page }) => {
  const ad = await findDemoAd('car', ({ advertiser }) => advertiser.kind === 'dealership');
  await openApp(page, `/advertisers/${ad.advertiser.id}`);
  await expect(getVisibleCards(page).first()).toBeVisible();
  await captureScreen(page, 'advertiser');
});

test('advertiser without ads', async ({ page }) => {
  await openApp(page, '/advertisers/999999999');
  await expect(getButton(page, 'تصفّح السوق')).toBeVisible();
  await captureScreen(page, 'advertiser-empty');
});
