import { randomInt } from 'node:crypto';

import { expect, type Page, test } from '@playwright/test';

import { CAR, createUser, generatePhone, publishAd } from './support/api';
import { getButton, openApp } from './support/app';
import { filterByPrice, getVisibleCards, JAHRA_APARTMENT } from './support/marketplace';
import { enterWrongCodes, signUp, submitPhone, verifyPhone } from './support/signIn';

async function deleteAccount(page: Page): Promise<void> {
  await getButton(page, 'حذف الحساب').click();
  await page.getByRole('textbox', { name: /للتأكيد اكتب/ }).fill('حذف');
  await getButton(page, 'احذف حسابي نهائياً').click();
  await expect(page.getByRole('tab', { name: 'السوق' })).toHaveAttribute('aria-selected', 'true');
}

test("acceptance check 12: a deleted account's ads vanish for other users", async ({
  page,
  context,
}) => {
  const owner = await createUser();
  // Ads of other tests and of earlier runs have other prices.
  const price = randomInt(1_000_000, 9_000_000);
  await publishAd(owner, { ...JAHRA_APARTMENT, price });
  const visitorPage = await context.newPage();
  await openApp(visitorPage, '/');
  await filterByPrice(visitorPage, String(price), String(price));
  await expect(getVisibleCards(visitorPage)).toHaveCount(1);

  await openApp(page, '/account', owner);
  await deleteAccount(page);

  const nextVisitorPage = await context.newPage();
  await openApp(nextVisitorPage, '/');
  await filterByPrice(nextVisitorPage, String(price), String(price));
  await expect(nextVisitorPage.getByText('ما لقينا إعلاناً مطابقاً')).toBeVisible();
});

test('acceptance check 12: the same number then starts an empty account', async ({ page }) => {
  const user = await createUser();
  await publishAd(user, CAR);
  await user.api.post('/searches', { category: 'car', makeId: 'lexus' });
  await openApp(page, '/account', user);
  await deleteAccount(page);

  await page.getByRole('tab', { name: 'حسابي' }).click();
  await getButton(page, 'تسجيل الدخول').click();
  await signUp(page, user.phone, 'حساب جديد');

  await page.getByRole('tab', { name: 'إعلاناتي' }).click();
  await expect(page.getByRole('heading', { name: /عندك عقار/ })).toBeVisible();
  await page.getByRole('tab', { name: 'طلباتي' }).click();
  await expect(page.getByRole('heading', { name: /قل لنا/ })).toBeVisible();
});

test('the fifth wrong code starts the 60-second lockout', async ({ page }) => {
  const phone = generatePhone();
  await openApp(page, '/sign-in');
  await submitPhone(page, phone);

  await enterWrongCodes(page, phone, 5);

  await expect(page.getByText(/محاولات كثيرة/)).toBeVisible();
});

test('an interrupted first sign-in resumes after a restart', async ({ page }) => {
  await openApp(page, '/sign-in');
  await verifyPhone(page, generatePhone());
  await expect(page.getByText('عرّفنا بنفسك')).toBeVisible();

  await page.goto('/');

  await expect(page.getByText('عرّفنا بنفسك')).toBeVisible();
});

test('an edited name shows in My Account', async ({ page }) => {
  await openApp(page, '/account', await createUser());

  await page.getByRole('button', { name: /نورة/ }).click();
  await page.getByRole('textbox', { name: 'الاسم' }).fill('أم فهد');
  await getButton(page, 'حفظ').click();

  await expect(page.getByRole('button', { name: /أم فهد/ })).toBeVisible();
});

test('the dark appearance persists after a restart', async ({ page }) => {
  await openApp(page, '/account');
  await page.getByRole('button', { name: /المظهر/ }).click();
  await page.getByRole('radio', { name: 'داكن' }).click();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'حسابي' })).toHaveCSS(
    'color',
    'rgb(250, 250, 250)',
  );
});
