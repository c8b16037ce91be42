import { expect, test } from '@playwright/test';

import { CAR, createUser, generatePhone, publishAd } from './support/api';
import { openApp } from './support/app';
import { getVisibleCards } from './support/marketplace';
import { createSearch, getSearchCard, HAWALLI_SEARCH } from './support/searches';
import { signUp } from './support/signIn';

test('acceptance check 3: a sixth area is refused with the note "up to 5"', async ({ page }) => {
  await openApp(page, '/searches/new', await createUser());
  await page.getByRole('button', { name: /^المناطق/ }).click();

  for (const name of ['السالمية', 'الجابرية', 'سلوى', 'بيان', 'مشرف', 'الرميثية']) {
    await page.getByRole('textbox', { name: 'ابحث عن منطقة' }).fill(name);
    await page.getByRole('checkbox', { name, exact: true }).click();
  }

  await expect(page.getByText('تقدر تختار حتى 5 فقط')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'الرميثية' })).not.toBeChecked();
  await page.getByRole('button', { name: 'تم (5 من 5)' }).click();
  await expect(page.getByRole('button', { name: /^إزالة/ })).toHaveCount(5);
});

test('acceptance check 6: "all models" of a make matches each of its models', async ({ page }) => {
  await openApp(page, '/searches/new', await createUser());
  await page.getByRole('tab', { name: 'سيارات' }).click();
  await page.getByRole('button', { name: /^الماركة والطراز/ }).click();
  await page.getByRole('textbox', { name: 'ابحث عن ماركة أو طراز' }).fill('مازدا');
  await page.getByRole('button', { name: 'مازدا', exact: true }).click();
  await page.getByRole('checkbox', { name: 'كل طرازات مازدا' }).click();
  await page.getByRole('button', { name: 'احفظ وبشّرني' }).click();
  await expect(page.getByRole('heading', { name: 'كل طرازات مازدا' })).toBeVisible();

  const dealership = await createUser({ kind: 'dealership' });
  await publishAd(dealership, { ...CAR, makeId: 'mazda', modelId: 'mazda-6', price: 4106 });
  await publishAd(dealership, { ...CAR, makeId: 'mazda', modelId: 'mazda-cx-5', price: 6205 });

  const newAds = getVisibleCards(page).filter({ hasText: 'جديد' });
  await expect(newAds.filter({ hasText: '4,106' })).toBeVisible();
  await expect(newAds.filter({ hasText: '6,205' })).toBeVisible();
});

test('a sentence fills in the form, and saving it opens its results', async ({ page }) => {
  const user = await createUser();
  await openApp(page, '/searches/new', user);

  await page
    .getByRole('textbox', { name: 'طلبك في جملة' })
    .fill('أبي شقة غرفتين بالسالمية أو الجابرية ما تتعدى ٤٠٠');
  await page.getByRole('button', { name: 'عبّئ الطلب' }).click();
  await expect(page.getByRole('textbox', { name: 'أعلى إيجار شهري' })).toHaveValue('400');
  await expect(page.getByText(/مطابق\S* الآن/)).toBeVisible();
  await page.getByRole('button', { name: 'احفظ وبشّرني' }).click();

  await expect(page.getByRole('heading', { name: 'شقة من غرفتين' })).toBeVisible();
  expect((await user.api.get('/searches')).data.items).toMatchObject([
    { propertyType: 'apartment', rooms: 2, areaIds: ['salmiya', 'jabriya'], maxPrice: 400 },
  ]);
});

test('a guest signs in on Save, and the search is saved without another tap', async ({ page }) => {
  await openApp(page, '/my-searches');
  await page.getByRole('button', { name: 'أنشئ طلبك الأول' }).click();
  await page.getByRole('tab', { name: 'سيارات' }).click();
  await page.getByRole('textbox', { name: 'أعلى سعر' }).fill('٣٬٥٠٠');
  await page.getByRole('button', { name: 'احفظ وبشّرني' }).click();

  await signUp(page, generatePhone());

  await expect(page.getByRole('heading', { name: 'أي سيارة' })).toBeVisible();
  await page.getByRole('button', { name: 'رجوع' }).click();
  await expect(getSearchCard(page)).toContainText('حتى 3,500 د.ك');
});

test('a long press edits a search, and its card shows the change', async ({ page }) => {
  const user = await createUser();
  await createSearch(user, HAWALLI_SEARCH);
  await openApp(page, '/my-searches', user);

  await getSearchCard(page).click({ delay: 900 });
  await page.getByRole('button', { name: 'تعديل الطلب' }).click();
  await page.getByRole('textbox', { name: 'أعلى إيجار شهري' }).fill('450');
  await page.getByRole('button', { name: 'احفظ التعديلات' }).click();

  await expect(page.getByRole('heading', { name: 'شقة من غرفتين' })).toBeVisible();
  await page.getByRole('button', { name: 'رجوع' }).click();
  await expect(getSearchCard(page)).toContainText('حتى 450 د.ك');
});

test('deleting a search from its results returns to My Searches', async ({ page }) => {
  const user = await createUser();
  await createSearch(user, HAWALLI_SEARCH);
  await openApp(page, '/my-searches', user);
  await getSearchCard(page).click();

  await page.getByRole('button', { name: /^خيارات/ }).click();
  await page.getByRole('button', { name: 'حذف الطلب' }).click();
  await page.getByRole('button', { name: 'احذف الطلب' }).click();

  await expect(page.getByRole('button', { name: 'أنشئ طلبك الأول' })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a double tap on Save is reported as one new search', async ({ page }) => {
  await openApp(page, '/searches/new', await createUser());
  await page.getByRole('tab', { name: 'سيارات' }).click();
  await page.getByRole('textbox', { name: 'أعلى سعر' }).fill('3500');

  await page.getByRole('button', { name: 'احفظ وبشّرني' }).dblclick();

  await expect(page.getByText('حفظنا طلبك')).toBeVisible();
});

test('a double tap on a card opens its results once', async ({ page }) => {
  const user = await createUser();
  await createSearch(user, HAWALLI_SEARCH);
  await openApp(page, '/my-searches', user);

  await getSearchCard(page).evaluate((card: HTMLElement) => [card.click(), card.click()]);
  await page.getByRole('button', { name: 'رجوع' }).click();

  await expect(page).toHaveURL('/my-searches');
});

test('leaving the editor with changes asks first', async ({ page }) => {
  await openApp(page, '/my-searches', await createUser());
  await page.getByRole('button', { name: 'طلب جديد' }).click();
  await page.getByRole('radio', { name: 'دور' }).click();

  await page.getByRole('button', { name: 'رجوع' }).click();
  await page.getByRole('button', { name: 'أكمل التعديل' }).click();

  await expect(page.getByRole('radio', { name: 'دور' })).toBeChecked();
});

test('a link to a deleted search leads to My Searches', async ({ page }) => {
  await openApp(page, '/searches/0', await createUser());

  await page.getByRole('button', { name: 'افتح طلباتي' }).click();

  await expect(page.getByRole('tab', { name: 'طلباتي' })).toHaveAttribute('aria-selected', 'true');
});
