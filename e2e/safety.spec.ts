import { expect, test } from '@playwright/test';

import { CAR, createUser, generatePhone, publishAd } from './support/api';
import { getButton, openApp } from './support/app';
import { chooseSafetyAction } from './support/safety';
import { signUp } from './support/signIn';

test('an ad is reported with a reason', async ({ page }) => {
  const ad = await publishAd(await createUser(), CAR);
  await openApp(page, `/ads/${ad.id}`, await createUser());

  await chooseSafetyAction(page, 'إبلاغ عن الإعلان');
  await page.getByRole('radio', { name: 'لم يعد متاحاً' }).click();
  await getButton(page, 'أرسل البلاغ').click();

  await expect(page.getByText(/وصلنا بلاغك/)).toBeVisible();
});

test("a blocked advertiser's ad is no longer available to that user", async ({ page }) => {
  const ad = await publishAd(await createUser(), CAR);
  await openApp(page, `/ads/${ad.id}`, await createUser());

  await chooseSafetyAction(page, 'حظر المعلن');
  await getButton(page, 'احظر').click();
  await expect(page.getByText(/حظرنا المعلن/)).toBeVisible();

  await page.goto(`/ads/${ad.id}`);
  await expect(page.getByRole('heading', { name: /لم يعد متاح/ })).toBeVisible();
});

test('unblocking empties the list of blocked advertisers', async ({ page }) => {
  const ad = await publishAd(await createUser(), CAR);
  const user = await createUser();
  await user.api.put(`/me/blocks/${ad.advertiser.id}`);
  await openApp(page, '/settings/blocked', user);

  await getButton(page, 'إلغاء الحظر').click();

  await expect(page.getByText('ما حظرت أحداً')).toBeVisible();
});

test('dismissing the report sheet keeps the typed note', async ({ page }) => {
  const ad = await publishAd(await createUser(), CAR);
  await openApp(page, `/ads/${ad.id}`, await createUser());
  const noteField = page.getByRole('textbox', { name: 'تفاصيل تساعدنا' });
  await chooseSafetyAction(page, 'إبلاغ عن الإعلان');
  await noteField.fill('الصور لسيارة أخرى');

  await getButton(page.getByRole('dialog', { name: 'إبلاغ عن الإعلان' }), 'إغلاق').click();
  await expect(noteField).toBeHidden();
  await chooseSafetyAction(page, 'إبلاغ عن الإعلان');

  await expect(noteField).toHaveValue('الصور لسيارة أخرى');
});

test('a guest who reports an ad signs in and returns to the report sheet', async ({ page }) => {
  const ad = await publishAd(await createUser(), CAR);
  await openApp(page, `/ads/${ad.id}`);

  await chooseSafetyAction(page, 'إبلاغ عن الإعلان');
  await signUp(page, generatePhone());

  await expect(getButton(page, 'أرسل البلاغ')).toBeInViewport();
});
