import { expect, type Page, test } from '@playwright/test';

import { CAR, createUser, publishAd } from './support/api';
import { openApp } from './support/app';

async function chooseSafetyAction(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'إبلاغ أو حظر' }).click();
  await page.getByRole('button', { name }).click();
}

test('an ad is reported with a reason', async ({ page }) => {
  const ad = await publishAd(await createUser(), CAR);
  await openApp(page, `/ads/${ad.id}`, await createUser());

  await chooseSafetyAction(page, 'إبلاغ عن الإعلان');
  await page.getByRole('radio', { name: 'لم يعد متاحاً' }).click();
  await page.getByRole('button', { name: 'أرسل البلاغ' }).click();

  await expect(page.getByText(/وصلنا بلاغك/)).toBeVisible();
});

test("a blocked advertiser's ad is no longer available to that user", async ({ page }) => {
  const ad = await publishAd(await createUser(), CAR);
  await openApp(page, `/ads/${ad.id}`, await createUser());

  await chooseSafetyAction(page, 'حظر المعلن');
  await page.getByRole('button', { name: 'احظر', exact: true }).click();
  await expect(page.getByText(/حظرنا المعلن/)).toBeVisible();

  await page.goto(`/ads/${ad.id}`);
  await expect(page.getByRole('heading', { name: /لم يعد متاح/ })).toBeVisible();
});

test('unblocking empties the list of blocked advertisers', async ({ page }) => {
  const ad = await publishAd(await createUser(), CAR);
  const user = await createUser();
  await user.api.put(`/me/blocks/${ad.advertiser.id}`);
  await openApp(page, '/settings/blocked', user);

  await page.getByRole('button', { name: 'إلغاء الحظر' }).click();

  await expect(page.getByText('ما حظرت أحداً')).toBeVisible();
});
