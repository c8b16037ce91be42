import { expect, type Page, test } from '@playwright/test';

import { API_URL } from './support/addresses';
import { createUser, generatePhone, publishAd } from './support/api';
import { getButton, openApp } from './support/app';
import { getVisibleCards, JAHRA_APARTMENT, NISSAN_PATROL } from './support/marketplace';
import { signUp } from './support/signIn';

/** Replaces the preview's new tab, so that no test contacts WhatsApp. Returns the opened URLs. */
async function recordOpenedUrls(page: Page): Promise<string[]> {
  const urls: string[] = [];
  await page.exposeFunction('open', (url: string) => urls.push(url));
  return urls;
}

test('acceptance check 2: a guest who taps WhatsApp signs in and returns to the ad', async ({
  page,
}) => {
  const ad = await publishAd(await createUser(), JAHRA_APARTMENT);
  await openApp(page, `/ads/${ad.id}`);

  await getButton(page, 'واتساب').click();
  await expect(page).toHaveURL('/sign-in');
  await signUp(page, generatePhone());

  await expect(page).toHaveURL(`/ads/${ad.id}`);
  await expect(page.getByText('اضغط واتساب لتبدأ المحادثة')).toBeVisible();
});

test("WhatsApp opens the advertiser's chat with the reference number", async ({ page }) => {
  const owner = await createUser();
  const ad = await publishAd(owner, JAHRA_APARTMENT);
  const openedUrls = await recordOpenedUrls(page);
  await openApp(page, `/ads/${ad.id}`, await createUser());

  await getButton(page, 'واتساب').click();

  const expectedUrl = new RegExp(`^https://wa.me/965${owner.phone}\\?text=.*${ad.referenceNumber}`);
  await expect.poll(() => openedUrls).toEqual([expect.stringMatching(expectedUrl)]);
});

test("acceptance check 7: Add saves a similar search at 110% of the ad's price", async ({
  page,
}) => {
  const ad = await publishAd(await createUser(), { ...JAHRA_APARTMENT, price: 385 });
  await openApp(page, `/ads/${ad.id}`, await createUser());

  await getButton(page, 'ابحث عن مشابه').click();
  await getButton(page, 'أضف إلى طلباتي').click();
  await expect(page.getByText('أضفناه إلى طلباتك')).toBeVisible();
  await getButton(page.getByRole('dialog'), 'إغلاق').click();
  await getButton(page, 'رجوع').click();
  await page.getByRole('tab', { name: 'طلباتي' }).click();

  await expect(page.getByRole('button', { name: /العيون.*423 د.ك|423 د.ك.*العيون/ })).toBeVisible();
});

test('a guest who taps Add signs in and returns to the open sheet', async ({ page }) => {
  const ad = await publishAd(await createUser(), NISSAN_PATROL);
  await openApp(page, `/ads/${ad.id}`);

  await getButton(page, 'ابحث عن مشابه').click();
  await getButton(page, 'أضف إلى طلباتي').click();
  await signUp(page, generatePhone());

  await expect(page).toHaveURL(`/ads/${ad.id}`);
  await expect(getButton(page, 'أضف إلى طلباتي')).toBeInViewport();
});

test('acceptance check 11: no ad response that another user receives has a phone', async ({
  page,
}) => {
  const owner = await createUser({ kind: 'dealership' });
  const ad = await publishAd(owner, NISSAN_PATROL);
  const viewer = await createUser();

  const [detailResponse] = await Promise.all([
    page.waitForResponse(`${API_URL}/ads/${ad.id}`),
    openApp(page, `/ads/${ad.id}`, viewer),
  ]);
  const [listResponse] = await Promise.all([
    page.waitForResponse(`${API_URL}/ads?advertiserId=${ad.advertiser.id}`),
    page.getByText('كل إعلاناته').click(),
  ]);

  for (const response of [detailResponse, listResponse]) {
    const body = await response.text();
    expect(body).toContain(ad.referenceNumber);
    expect(body).not.toMatch(new RegExp(`phone|${owner.phone}`, 'i'));
  }
});

test('a share link opens the ad', async ({ page }) => {
  const ad = await publishAd(await createUser(), NISSAN_PATROL);

  await openApp(page, new URL(ad.shareUrl).pathname);

  await expect(page.getByRole('heading', { name: 'نيسان باترول 2021' })).toBeVisible();
});

test('opening an ad records a view', async ({ page }) => {
  const owner = await createUser();
  const ad = await publishAd(owner, NISSAN_PATROL);

  await openApp(page, `/ads/${ad.id}`);

  await expect
    .poll(async () => (await owner.api.get(`/ads/${ad.id}/stats`)).data.viewCount)
    .toBe(1);
});

test('a double tap on a card opens one screen', async ({ page }) => {
  await openApp(page, '/');

  await getVisibleCards(page)
    .first()
    .evaluate((card: HTMLElement) => {
      card.click();
      card.click();
    });
  await getButton(page, 'رجوع').click();

  await expect(page).toHaveURL('/');
});

test('an ad that was paused after it was listed is no longer available', async ({ page }) => {
  const owner = await createUser({ kind: 'dealership' });
  const ad = await publishAd(owner, NISSAN_PATROL);
  await openApp(page, `/advertisers/${ad.advertiser.id}`);
  await expect(getVisibleCards(page)).toHaveCount(1);
  await owner.api.post(`/ads/${ad.id}/pause`);

  await getVisibleCards(page).click();

  await expect(page.getByText('هذا الإعلان لم يعد متاحاً')).toBeVisible();
});
