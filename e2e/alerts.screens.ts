import { expect, test } from '@playwright/test';

import { APARTMENT, createUser, DEMO_SEEKER_PHONE, publishAd, signIn } from './support/api';
import { failRequests, openApp, stallRequests } from './support/app';
import { captureScreen, captureWhenVisible } from './support/capture';
import { getVisibleCards } from './support/marketplace';
import {
  createSearch,
  getSearchCard,
  HAWALLI_SEARCH,
  refusePushPrompt,
  waitForPushToken,
} from './support/searches';

test('My Searches with badges', async ({ page }) => {
  await openApp(page, '/my-searches', await signIn(DEMO_SEEKER_PHONE));
  await page.getByRole('button', { name: 'اسمح بالتنبيهات' }).click();
  await expect(page.getByText('التنبيهات متوقفة')).toBeHidden();
  await captureScreen(page, 'my-searches');
});

test('a push, the inbox and a new result', async ({ page }) => {
  const user = await createUser();
  await createSearch(user, HAWALLI_SEARCH);
  await openApp(page, '/my-searches', user);
  await waitForPushToken(page, () => page.getByRole('button', { name: 'اسمح بالتنبيهات' }).click());
  const advertiser = await createUser();
  await publishAd(advertiser, { ...APARTMENT, areaId: 'salmiya' });
  await expect(page.getByTestId('push-banner')).toBeVisible();
  await captureScreen(page, 'push-banner');

  await page.getByTestId('push-banner-close').click();
  await page.getByRole('button', { name: /^التنبيهات/ }).click();
  await expect(page.getByTestId('ad-row').first()).toBeVisible();
  await captureScreen(page, 'inbox');

  await page.getByRole('button', { name: 'رجوع' }).click();
  await getSearchCard(page).click();
  await expect(getVisibleCards(page).first()).toContainText('جديد');
  await captureScreen(page, 'results-new');
});

test('the inbox of a guest', async ({ page }) => {
  await openApp(page, '/alerts');
  await captureWhenVisible(page, 'بشائرك تصل إلى هنا', 'inbox-guest');
});

test('the inbox without alerts', async ({ page }) => {
  await openApp(page, '/alerts', await createUser());
  await captureWhenVisible(page, 'لا بشائر حتى الآن', 'inbox-empty');
});

test('the inbox while loading', async ({ page }) => {
  await stallRequests(page, '/alerts');
  await openApp(page, '/alerts', await createUser());
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'inbox-loading');
});

test('the inbox after an error', async ({ page }) => {
  await failRequests(page, '/alerts');
  await openApp(page, '/alerts', await createUser());
  await captureWhenVisible(page, 'تعذّر التحميل', 'inbox-error');
});

test('Notification Settings', async ({ page }) => {
  const user = await createUser({ quietHoursStart: '23:00', quietHoursEnd: '07:00' });
  await createSearch(user, HAWALLI_SEARCH);
  await createSearch(user, { category: 'car', makeId: 'mazda', yearMin: 2020, alertsOn: false });
  await openApp(page, '/settings/notifications', user);
  await page.getByRole('button', { name: 'اسمح بالتنبيهات' }).click();
  await captureWhenVisible(page, 'إذن الهاتف', 'notification-settings');

  await page.getByRole('button', { name: /^يبدأ/ }).click();
  await captureScreen(page, 'notification-settings-time');
});

test('Notification Settings without the permission', async ({ page }) => {
  await refusePushPrompt(page);
  await openApp(page, '/settings/notifications', await createUser());
  await page.getByRole('button', { name: 'اسمح بالتنبيهات' }).click();
  await expect(page.getByRole('button', { name: 'افتح الإعدادات' })).toBeVisible();
  await captureScreen(page, 'notification-settings-denied');
});
