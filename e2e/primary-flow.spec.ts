import { expect, type Page, test } from '@playwright/test';

import { publishPropertyAd } from './support/adEditor';
import { generatePhone } from './support/api';
import { openApp } from './support/app';
import { chooseSearchLocation, waitForPushToken } from './support/searches';
import { signUp } from './support/signIn';

// No other test publishes in this area, so the seeker's first push is for this test's ad.
const AREA_NAME = 'الفنطاس';

async function saveSearchAsGuest(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'طلباتي' }).click();
  await page.getByRole('button', { name: 'أنشئ طلبك الأول' }).click();
  await page.getByRole('radio', { name: 'دور', exact: true }).click();
  await chooseSearchLocation(page, AREA_NAME);
  await page.getByRole('textbox', { name: 'أعلى إيجار شهري' }).fill('600');
  await page.getByRole('button', { name: 'احفظ وبشّرني' }).click();
}

test("a seeker's saved search brings a push that opens another user's new ad", async ({
  page: seekerPage,
  context,
}) => {
  await openApp(seekerPage, '/');
  await saveSearchAsGuest(seekerPage);
  await waitForPushToken(seekerPage, () => signUp(seekerPage, generatePhone(), 'نورة'));

  const ownerPage = await context.newPage();
  await openApp(ownerPage, '/');
  await ownerPage.getByRole('tab', { name: 'حسابي' }).click();
  await ownerPage.getByRole('button', { name: 'تسجيل الدخول' }).click();
  await signUp(ownerPage, generatePhone(), 'بو خالد');
  await publishPropertyAd(ownerPage, {
    propertyType: 'دور',
    rooms: '4',
    areaName: AREA_NAME,
    price: '575',
  });

  await seekerPage.bringToFront();
  await seekerPage.getByTestId('push-banner').filter({ hasText: '575' }).click();
  await expect(seekerPage).toHaveURL(/\/ads\/\d+$/);
  await expect(seekerPage.getByText('بو خالد').filter({ visible: true })).toBeVisible();
  await expect(seekerPage.getByRole('button', { name: 'واتساب' })).toBeVisible();
});
