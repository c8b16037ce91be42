import { expect, test } from '@playwright/test';

import {
  CAR,
  createUser,
  DEMO_SEEKER_PHONE,
  generatePhone,
  getSignInCode,
  publishAd,
  signIn,
} from './support/api';
import { failRequests, getButton, openApp, setOffline, stallRequests } from './support/app';
import { captureScreen, captureWhenVisible } from './support/capture';
import { enterWrongCodes, getCodeField, submitPhone } from './support/signIn';

const LONGEST_NAME = 'معرض عبدالرحمن العبدالجليل لبيع السيارات';

test('sign-in', async ({ page }) => {
  const phone = generatePhone();
  await openApp(page, '/sign-in');
  await captureWhenVisible(page, 'رقم الموبايل', 'sign-in-phone');
  await submitPhone(page, '22123456');
  await captureWhenVisible(page, /ليس رقم موبايل/, 'sign-in-phone-error');
  await submitPhone(page, phone);
  await getCodeField(page).fill('123');
  await captureScreen(page, 'sign-in-code');
  await getCodeField(page).fill(await getSignInCode(phone));
  await captureWhenVisible(page, 'عرّفنا بنفسك', 'sign-in-profile');
});

test('sign-in refusals', async ({ page }) => {
  const phone = generatePhone();
  await openApp(page, '/sign-in');
  await submitPhone(page, phone);
  await enterWrongCodes(page, phone, 1);
  await captureWhenVisible(page, /الرمز غير صحيح/, 'sign-in-wrong-code');
  await enterWrongCodes(page, phone, 4);
  await captureWhenVisible(page, /محاولات كثيرة/, 'sign-in-lockout');
  await getButton(page, 'تغيير الرقم').click();
  await setOffline(page, true);
  await getButton(page, 'أرسل الرمز').click();
  await captureWhenVisible(page, /تأكد من الإنترنت/, 'sign-in-offline');
});

test('account of a guest', async ({ page }) => {
  await openApp(page, '/account');
  await captureWhenVisible(page, 'حيّاك في بشّرني', 'account-guest');
  await page.getByRole('button', { name: /المظهر/ }).click();
  await captureWhenVisible(page, 'داكن', 'account-appearance');
});

test('account', async ({ page }) => {
  await openApp(page, '/account', await signIn(DEMO_SEEKER_PHONE));
  await captureWhenVisible(page, 'تنبيهات الطلبات', 'account');
  await getButton(page, 'تسجيل الخروج').click();
  await captureWhenVisible(page, 'تسجّل الخروج؟', 'account-sign-out');
  await page.goto('/settings/profile');
  await captureWhenVisible(page, 'نوع الحساب', 'account-profile');
  await page.goto('/settings/delete-account');
  await captureWhenVisible(page, 'ما الذي يُحذف؟', 'account-delete');
});

test('account with the longest name, offline', async ({ page }) => {
  await openApp(
    page,
    '/account',
    await createUser({ displayName: LONGEST_NAME, kind: 'dealership' }),
  );
  await expect(page.getByRole('switch')).toBeVisible();
  await setOffline(page, true);
  await captureWhenVisible(page, /لا يوجد اتصال/, 'account-longest-offline');
});

test('account loading and error', async ({ page }) => {
  await stallRequests(page, '/me');
  await openApp(page, '/account', await createUser());
  await captureWhenVisible(page, 'عن بشّرني', 'account-loading');
  await failRequests(page, '/me');
  await page.reload();
  await captureWhenVisible(page, 'تعذّر التحميل', 'account-error');
});

test('blocked advertisers', async ({ page }) => {
  const user = await createUser();
  for (const displayName of [LONGEST_NAME, 'Gulf Motors']) {
    const advertiser = await createUser({ displayName, kind: 'dealership' });
    const ad = await publishAd(advertiser, CAR);
    await user.api.put(`/me/blocks/${ad.advertiser.id}`);
  }
  await openApp(page, '/settings/blocked', user);
  await captureWhenVisible(page, 'إلغاء الحظر', 'blocked');
});

test('blocked advertisers error', async ({ page }) => {
  await failRequests(page, '/me/blocks');
  await openApp(page, '/settings/blocked', await createUser());
  await captureWhenVisible(page, 'تعذّر التحميل', 'blocked-error');
});

test('no blocked advertisers', async ({ page }) => {
  await openApp(page, '/settings/blocked', await createUser());
  await captureWhenVisible(page, 'ما حظرت أحداً', 'blocked-empty');
});
