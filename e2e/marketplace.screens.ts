import { expect, test } from '@playwright/test';

import { failRequests, openApp, setOffline, stallRequests } from './support/app';
import { captureScreen } from './support/capture';
import { findDemoAd, getButton, getVisibleCards, showOnlyDemoAds } from './support/marketplace';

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
  await getButton(page, 'السعر').click();
  await page.getByLabel('أقل سعر').fill('500');
  await page.getByLabel('أعلى سعر').fill('300');
  await expect(page.getByText('أقل سعر أكبر من أعلى سعر')).toBeVisible();
  await captureScreen(page, 'marketplace-price-filter');

  await getButton(page, 'حتى 250 د.ك').click();
  await expect(getButton(page, 'امسح الفلاتر')).toBeVisible();
  await captureScreen(page, 'marketplace-empty');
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
