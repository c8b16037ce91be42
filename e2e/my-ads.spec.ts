import { expect, type Page } from '@playwright/test';

import { buildKia, fetchOwnAds, saveKiaSearch, test } from './support/advertiser';
import { publishAd } from './support/api';
import { openApp } from './support/app';

async function chooseMenuAction(page: Page, label: string) {
  await page.getByRole('button', { name: 'خيارات أخرى' }).click();
  await page.getByRole('dialog').getByRole('button', { name: label }).click();
}

test('acceptance check 10: Ad Stats shows 3 searching and 4 views', async ({
  page,
  advertiser,
  createTemporaryUser,
}) => {
  const ad = await publishAd(advertiser, buildKia('mohave'));
  const viewers = await Promise.all(Array.from({ length: 4 }, createTemporaryUser));
  for (const viewer of [...viewers, ...viewers]) await viewer.api.post(`/ads/${ad.id}/view`);
  for (const seeker of viewers.slice(0, 3)) await saveKiaSearch(seeker, 'mohave', 6000);
  await openApp(page, '/my-ads', advertiser);

  await page.getByRole('button', { name: 'الإحصاءات' }).click();

  await expect(page.getByRole('group', { name: 'يبحثون عن مثله: 3', exact: true })).toBeVisible();
  await expect(page.getByRole('group', { name: 'كل المشاهدات: 4', exact: true })).toBeVisible();
  await expect(page.getByRole('img', { name: 'اليوم: 4 مشاهدات' })).toBeVisible();
});

test('applying a lower price reaches the additional searches', async ({
  page,
  advertiser,
  createTemporaryUser,
}) => {
  const ad = await publishAd(advertiser, buildKia('niro', { price: 5200 }));
  await saveKiaSearch(await createTemporaryUser(), 'niro', 5000);
  await saveKiaSearch(await createTemporaryUser(), 'niro', 5000);
  await openApp(page, `/ads/${ad.id}/stats`, advertiser);
  await expect(page.getByText('طلبان إضافيان')).toBeVisible();

  await page.getByRole('button', { name: 'خفّض إلى 5,000' }).click();

  await expect(page.getByRole('group', { name: 'يبحثون عن مثله: 2', exact: true })).toBeVisible();
  await expect(page.getByTestId('ad-row').last()).toContainText('5,000');
});

test('an ad is paused and resumed', async ({ page, advertiser }) => {
  await publishAd(advertiser, buildKia('soul'));
  await openApp(page, '/my-ads', advertiser);

  await page.getByRole('button', { name: 'إيقاف' }).click();
  await expect(page.getByTestId('own-ad-card')).toContainText('موقوف');
  await page.getByRole('button', { name: 'إعادة النشر' }).click();

  await expect(page.getByTestId('own-ad-card')).toContainText('منشور');
  expect(await fetchOwnAds(advertiser)).toMatchObject([{ state: 'active' }]);
});

test('an ad is deleted after confirmation', async ({ page, advertiser }) => {
  await publishAd(advertiser, buildKia('soul'));
  await openApp(page, '/my-ads', advertiser);

  await chooseMenuAction(page, 'حذف');
  await page.getByRole('button', { name: 'احذف الإعلان' }).click();

  await expect(page.getByText('عندك عقار أو سيارة؟ انشره')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await fetchOwnAds(advertiser)).toEqual([]);
});

test('a duplicate opens in the editor with the same fields', async ({ page, advertiser }) => {
  await publishAd(advertiser, buildKia('soul', { price: 3100 }));
  await openApp(page, '/my-ads', advertiser);

  await chooseMenuAction(page, 'انسخه لإعلان جديد');

  await expect(page.getByRole('textbox', { name: 'السعر' })).toHaveValue('3100');
  await expect(page.getByText('بقي: صورة أو فيديو', { exact: true })).toBeVisible();
});

test('a pasted WhatsApp message finds its ad', async ({
  page,
  advertiser,
  createTemporaryUser,
}) => {
  const ad = await publishAd(advertiser, buildKia('soul'));
  await publishAd(advertiser, buildKia('rio'));
  const seeker = await createTemporaryUser();
  const { url } = (await seeker.api.post(`/ads/${ad.id}/whatsapp`)).data;
  await openApp(page, '/my-ads', advertiser);

  await page.getByRole('button', { name: 'ابحث برقم الإعلان' }).click();
  await page
    .getByRole('textbox', { name: 'ابحث برقم الإعلان' })
    .fill(new URL(url).searchParams.get('text') ?? '');

  await expect(page.getByTestId('own-ad-card')).toHaveText([new RegExp(ad.referenceNumber)]);
});
