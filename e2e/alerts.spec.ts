import { expect, type Page } from '@playwright/test';
import without from 'lodash/without';

import type { Schemas } from '@/api/types';

import { buildKia, saveKiaSearch, test } from './support/advertiser';
import { APARTMENT, createUser, guestApi, publishAd, type TestUser } from './support/api';
import { openApp } from './support/app';
import { getVisibleCards } from './support/marketplace';
import {
  chooseSearchLocation,
  getPushedAdIds,
  getSearchCard,
  grantPushPermissionInSettings,
  refusePushPrompt,
  waitForPushToken,
} from './support/searches';

const PUSH_TIMEOUT_MS = 60_000;
const HAWALLI_APARTMENT = { ...APARTMENT, areaId: 'salmiya', rooms: 2, price: 380 };

/** Saves the search of acceptance checks 4 and 5, and returns the push token that it registers. */
async function saveHawalliSearch(page: Page, seeker: TestUser): Promise<string> {
  await openApp(page, '/my-searches', seeker);
  await page.getByRole('button', { name: 'أنشئ طلبك الأول' }).click();
  await page.getByRole('radio', { name: 'شقة' }).click();
  await chooseSearchLocation(page, 'حولي', 'كل محافظة حولي');
  await page.getByRole('textbox', { name: 'أعلى إيجار شهري' }).fill('400');
  await page.getByRole('radio', { name: '2', exact: true }).click();
  const pushToken = await waitForPushToken(page, () =>
    page.getByRole('button', { name: 'احفظ وبشّرني' }).click(),
  );
  await expect(page.getByRole('heading', { name: 'شقة من غرفتين' })).toBeVisible();
  return pushToken;
}

/** Lists the marketplace's ads that match that search and were published after `time`. */
async function fetchHawalliAdIdsSince(time: string): Promise<string[]> {
  const params = {
    category: 'property',
    propertyType: 'apartment',
    governorateId: 'hawalli',
    rooms: 2,
    max: 400,
  };
  const ads: Schemas['Ad'][] = (await guestApi.get('/ads', { params })).data.items;
  return ads
    .filter(({ publishedAt }) => Date.parse(publishedAt ?? '') > Date.parse(time))
    .map(({ id }) => id);
}

/** Newest first. */
async function fetchAlertedAdIds(seeker: TestUser): Promise<string[]> {
  const alerts: Schemas['Alert'][] = (await seeker.api.get('/alerts')).data.items;
  return alerts.map(({ ad }) => ad.id);
}

/** Waits for the push of `adId`. A push that merges several ads carries the id of the newest. */
async function waitForPush(pushToken: string, seeker: TestUser, adId: string): Promise<void> {
  await expect(async () => {
    const alertedAdIds = await fetchAlertedAdIds(seeker);
    const coveringAdIds = alertedAdIds.slice(0, alertedAdIds.indexOf(adId) + 1);
    expect(coveringAdIds).toContain((await getPushedAdIds(pushToken)).at(-1));
  }).toPass({ timeout: PUSH_TIMEOUT_MS, intervals: [500] });
}

/** Opens My Searches for a user who has one search and was never asked for the permission. */
async function openMySearches(page: Page, kiaModel: string): Promise<void> {
  const seeker = await createUser();
  await saveKiaSearch(seeker, kiaModel, 6000);
  await openApp(page, '/my-searches', seeker);
  await expect(getSearchCard(page)).toBeVisible();
}

test('acceptance check 4: a matching ad sends a push, and the card shows 1 new', async ({
  page,
  advertiser,
}) => {
  const seeker = await createUser();
  const pushToken = await saveHawalliSearch(page, seeker);
  await page.getByRole('button', { name: 'رجوع' }).click();
  const [{ lastOpenedAt }] = (await seeker.api.get('/searches')).data.items;

  const ad = await publishAd(advertiser, HAWALLI_APARTMENT);

  await waitForPush(pushToken, seeker, ad.id);
  await expect(page.getByTestId('push-banner')).toBeVisible();
  // The count is 1, plus any matching ad that a concurrent test has published.
  await expect(async () => {
    const otherAdIds = without(await fetchHawalliAdIdsSince(lastOpenedAt), ad.id);
    const badge = getSearchCard(page).getByText(`${1 + otherAdIds.length} جديد`, { exact: true });
    await expect(badge).toBeVisible({ timeout: 1000 });
  }).toPass({ timeout: 15_000 });
});

test('acceptance check 5: an ad at 430 is near by 30, and sends no push', async ({
  page,
  advertiser,
}) => {
  const seeker = await createUser();
  const pushToken = await saveHawalliSearch(page, seeker);

  const nearAd = await publishAd(advertiser, { ...HAWALLI_APARTMENT, price: 430 });
  // Ads are matched in order, so the push of a later ad proves that the first one was processed.
  const matchingAd = await publishAd(advertiser, HAWALLI_APARTMENT);
  await waitForPush(pushToken, seeker, matchingAd.id);

  expect(await getPushedAdIds(pushToken)).not.toContain(nearAd.id);
  expect(await fetchAlertedAdIds(seeker)).not.toContain(nearAd.id);
  await page.getByTestId('push-banner-close').click();
  await page.getByRole('tab', { name: /^قريب من طلبك/ }).click();
  await page
    .getByTestId('ad-row')
    .filter({ hasText: 'الإيجار أعلى من حدّك بـ 30 د.ك' })
    .first()
    .click();
  await expect(page).toHaveURL(`/ads/${nearAd.id}`);
});

test('opening the results marks the new ad and resets the badge', async ({ page, advertiser }) => {
  await openMySearches(page, 'picanto');
  await publishAd(advertiser, buildKia('picanto', { price: 5150 }));
  await expect(page.getByRole('tab', { name: 'طلباتي، 1 جديد' })).toBeVisible();

  await getSearchCard(page).click();

  await expect(getVisibleCards(page).filter({ hasText: 'جديد' })).toHaveText([/5,150/]);
  await page.getByRole('button', { name: 'رجوع' }).click();
  await expect(getSearchCard(page)).toContainText('لا جديد');
});

test('the inbox lists an alert as unread, and opening it clears the bell', async ({
  page,
  advertiser,
}) => {
  await openMySearches(page, 'telluride');
  await publishAd(advertiser, buildKia('telluride', { price: 5150 }));

  await page.getByRole('button', { name: 'التنبيهات، غير المقروء: 1' }).click();

  await expect(page.getByTestId('ad-row')).toHaveText([/5,150.*جديد/]);
  await page.getByRole('button', { name: 'رجوع' }).click();
  await expect(page.getByRole('button', { name: 'التنبيهات', exact: true })).toBeVisible();
});

test('the banner of a denied permission disappears once it is granted', async ({ page }) => {
  await refusePushPrompt(page);
  await openMySearches(page, 'soul');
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
