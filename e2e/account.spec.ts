import { expect, type Page, test } from '@playwright/test';

import { APARTMENT, CAR, createUser, generatePhone, publishAd } from './support/api';
import { openApp } from './support/app';
import { signUp, submitPhone, verifyPhone } from './support/signIn';

async function deleteAccount(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'حذف الحساب' }).click();
  await page.getByRole('textbox', { name: /للتأكيد اكتب/ }).fill('حذف');
  await page.getByRole('button', { name: 'احذف حسابي نهائياً' }).click();
  await expect(page.getByRole('tab', { name: 'السوق' })).toHaveAttribute('aria-selected', 'true');
}

test("acceptance check 12: a deleted account's ads vanish for other users", async ({
  page,
  context,
}) => {
  const owner = await createUser();
  await publishAd(owner, { ...APARTMENT, areaId: 'khaitan', price: 7_654_321 });
  const visitorPage = await context.newPage();
  await openApp(visitorPage, '/');
  const adCard = visitorPage.getByText('7,654,321');
  await expect(adCard.first()).toBeAttached();

  await openApp(page, '/account', owner);
  await deleteAccount(page);

  const nextVisitorPage = await context.newPage();
  await openApp(nextVisitorPage, '/');
  await expect(nextVisitorPage.getByTestId('ad-card').first()).toBeAttached();
  await expect(nextVisitorPage.getByText('7,654,321')).toHaveCount(0);
});

test('acceptance check 12: the same number then starts an empty account', async ({ page }) => {
  const user = await createUser();
  await publishAd(user, CAR);
  await user.api.post('/searches', { category: 'car', makeId: 'lexus' });
  await openApp(page, '/account', user);
  await deleteAccount(page);

  await page.getByRole('tab', { name: 'حسابي' }).click();
  await page.getByRole('button', { name: 'تسجيل الدخول' }).click();
  await signUp(page, user.phone, 'حساب جديد');

  await page.getByRole('tab', { name: 'إعلاناتي' }).click();
  await expect(page.getByRole('heading', { name: /عندك عقار/ })).toBeVisible();
  await page.getByRole('tab', { name: 'طلباتي' }).click();
  await expect(page.getByRole('heading', { name: /قل لنا/ })).toBeVisible();
});

test('the fifth wrong code starts the 60-second wait', async ({ page }) => {
  await openApp(page, '/sign-in');
  await submitPhone(page, generatePhone());
  const codeField = page.getByRole('textbox', { name: 'رمز التحقق' });

  for (const code of ['000001', '000002', '000003', '000004', '000005']) {
    await codeField.fill(code);
    await expect(codeField).toHaveValue('');
  }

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
  await page.getByRole('button', { name: 'حفظ' }).click();

  await expect(page.getByRole('button', { name: /أم فهد/ })).toBeVisible();
});

test('the dark appearance outlasts a restart', async ({ page }) => {
  await openApp(page, '/account');
  await page.getByRole('button', { name: /المظهر/ }).click();
  await page.getByRole('radio', { name: 'داكن' }).click();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'حسابي' })).toHaveCSS(
    'color',
    'rgb(250, 250, 250)',
  );
});
