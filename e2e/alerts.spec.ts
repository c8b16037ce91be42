import { expect, type Page, test } from '@playwright/test';

import { APARTMENT, createUser, publishAd } from './support/api';
import { openApp } from './support/app';
import { getVisibleCards } from './support/marketplace';
import {
  createSearch,
  getPushedAdIds,
  getSearchCard,
  grantPushPermissionInSettings,
  HAWALLI_SEARCH,
  refusePushPrompt,
  waitForPushToken,
} from './support/searches';

const PUSH_TIMEOUT_MS = 60_000;
const HAWALLI_APARTMENT = { ...APARTMENT, areaId: 'salmiya', rooms: 2, price: 380 };

/** Saves HAWALLI_SEARCH through the editor, and returns the push token that saving registers. */
async function saveHawalliSearch(page: Page): Promise<string> {
  await openApp(page, '/my-searches', await createUser());
  await page.getByRole('button', { name: 'أنشئ طلبك الأول' }).click();
  await page.getByRole('radio', { name: 'شقة' }).click();
  await page.getByRole('button', { name: /^المناطق/ }).click();
  await page.getByRole('textbox', { name: 'ابحث عن منطقة' }).fill('حولي');
  await page.getByRole('checkbox', { name: 'كل محافظة حولي' }).click();
  await page.getByRole('button', { name: 'تم (1 من 5)' }).click();
  await page.getByRole('textbox', { name: 'أعلى إيجار شهري' }).fill('400');
  await page.getByRole('radio', { name: '2', exact: true }).click();
  const pushToken = await waitForPushToken(page, () =>
    page.getByRole('button', { name: 'احفظ وبشّرني' }).click(),
  );
  await expect(page.getByRole('heading', { name: 'شقة من غرفتين' })).toBeVisible();
  return pushToken;
}

/** Opens My Searches for a user who has HAWALLI_SEARCH and was never asked for the permission. */
async function openMySearchesOnNewPhone(page: Page): Promise<void> {
  const user = await createUser();
  await createSearch(user, HAWALLI_SEARCH);
  await openApp(page, '/my-searches', user);
  await expect(getSearchCard(page)).toBeVisible();
}

test('acceptance check 4: a matching ad sends a push, and the card shows 1 new', async ({
  page,
}) => {
  await saveHawalliSearch(page);
  await page.getByRole('button', { name: 'رجوع' }).click();
  await expect(getSearchCard(page)).toContainText('لا جديد');

  const ad = await publishAd(await createUser(), HAWALLI_APARTMENT);

  const pushBanner = page.getByTestId('push-banner');
  await expect(pushBanner).toContainText('380', { timeout: PUSH_TIMEOUT_MS });
  await expect(getSearchCard(page)).toContainText('1 جديد');
  await expect(page.getByRole('tab', { name: 'طلباتي، 1 جديد' })).toBeVisible();
  await pushBanner.click();
  await expect(page).toHaveURL(`/ads/${ad.id}`);
});

test('acceptance check 5: an ad at 430 is near by 30, and sends no push', async ({ page }) => {
  const pushToken = await saveHawalliSearch(page);
  const advertiser = await createUser();

  const nearAd = await publishAd(advertiser, { ...HAWALLI_APARTMENT, price: 430 });
  // Ads are matched in order, so the push of a later ad proves that the first one sent none.
  const matchingAd = await publishAd(advertiser, HAWALLI_APARTMENT);

  await page.getByTestId('push-banner-close').click({ timeout: PUSH_TIMEOUT_MS });
  expect(await getPushedAdIds(pushToken)).toEqual([matchingAd.id]);
  await page.getByRole('tab', { name: /^قريب من طلبك/ }).click();
  const newestNearMatch = page.getByTestId('ad-row').first();
  await expect(newestNearMatch).toContainText('الإيجار أعلى من حدّك بـ 30 د.ك');
  await newestNearMatch.click();
  await expect(page).toHaveURL(`/ads/${nearAd.id}`);
});

test('opening the results marks the new ad and resets the badge', async ({ page }) => {
  await openMySearchesOnNewPhone(page);
  await publishAd(await createUser(), HAWALLI_APARTMENT);
  await expect(getSearchCard(page)).toContainText('1 جديد');

  await getSearchCard(page).click();
  await expect(getVisibleCards(page).filter({ hasText: 'جديد' })).toHaveText([/380/]);
  await page.getByRole('button', { name: 'رجوع' }).click();

  await expect(getSearchCard(page)).toContainText('لا جديد');
});

test('the inbox lists an alert as unread, and opening it clears the bell', async ({ page }) => {
  await openMySearchesOnNewPhone(page);
  await publishAd(await createUser(), HAWALLI_APARTMENT);

  await page.getByRole('button', { name: 'التنبيهات، غير المقروء: 1' }).click();
  await expect(page.getByTestId('ad-row')).toHaveText([/380.*جديد/]);
  await page.getByRole('button', { name: 'رجوع' }).click();

  await expect(page.getByRole('button', { name: 'التنبيهات', exact: true })).toBeVisible();
});

test('the banner of a denied permission disappears once it is granted', async ({ page }) => {
  await refusePushPrompt(page);
  await openMySearchesOnNewPhone(page);
  await page.getByRole('button', { name: 'اسمح بالتنبيهات' }).click();
  await expect(page.getByRole('button', { name: 'افتح الإعدادات' })).toBeVisible();

  await waitForPushToken(page, () => grantPushPermissionInSettings(page));

  await expect(page.getByText('التنبيهات متوقفة')).toBeHidden();
});

test('quiet hours are saved to the account', async ({ page }) => {
  const user = await createUser();
  await openApp(page, '/settings/notifications', user);

  await page.getByRole('switch', { name: /وقت الهدوء/ }).click();
  await page.getByRole('button', { name: /^ينتهي/ }).click();
  await page.getByRole('radiogroup', { name: 'صباحاً' }).getByRole('radio', { name: '9' }).click();

  await expect
    .poll(async () => (await user.api.get('/me')).data)
    .toMatchObject({ quietHoursStart: '23:00', quietHoursEnd: '09:00' });
});
