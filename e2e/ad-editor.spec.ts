import { writeFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import {
  attachMedia,
  expectPublished,
  fillCarFields,
  fillPropertyFields,
  getPublishButton,
  getUploadedTiles,
  openNewAd,
  type PropertyInput,
  UPLOAD_URL_PATTERN,
} from './support/adEditor';
import { buildKia, fetchOwnAds, saveKiaSearch, test } from './support/advertiser';
import { PHOTO_PATH, publishAd } from './support/api';
import { openApp, setOffline } from './support/app';
import { generateVideo } from './support/videos';

const FLOOR: PropertyInput = { propertyType: 'دور', rooms: '9', areaName: 'صبحان', price: '650' };

function getDescriptionField(page: Page) {
  return page.getByRole('textbox', { name: 'الوصف' });
}

test('acceptance check 8: a 130 s video is refused, and a 90 s video alone enables Publish', async ({
  page,
  advertiser,
}) => {
  const [longVideo, shortVideo] = await Promise.all([generateVideo(130), generateVideo(90)]);
  await openApp(page, '/ads/new', advertiser);
  await fillPropertyFields(page, FLOOR);

  await attachMedia(page, [longVideo]);
  await expect(page.getByText('مدة الفيديو 2:10، والحد دقيقتان')).toBeVisible();
  await expect(getPublishButton(page)).toBeDisabled();

  await attachMedia(page, [shortVideo]);
  await expect(getPublishButton(page)).toBeEnabled();
  await getPublishButton(page).click();
  await expectPublished(page);
  expect(await fetchOwnAds(advertiser)).toMatchObject([
    { state: 'active', media: [{ kind: 'video', durationSec: 90 }] },
  ]);
});

test('acceptance check 9: typing 501 characters stops at 500/500', async ({ page, advertiser }) => {
  await openApp(page, '/ads/new', advertiser);

  await getDescriptionField(page).fill('ش'.repeat(495));
  await getDescriptionField(page).pressSequentially('abcdef');

  await expect(getDescriptionField(page)).toHaveValue(`${'ش'.repeat(495)}abcde`);
  await expect(page.getByText('500/500')).toBeVisible();
});

test('a car typed in Arabic digits is published and reports the searches it reached', async ({
  page,
  advertiser,
  createTemporaryUser,
}) => {
  await saveKiaSearch(await createTemporaryUser(), 'stinger', 4000);
  await saveKiaSearch(await createTemporaryUser(), 'stinger', 3500);
  await openApp(page, '/', advertiser);
  await openNewAd(page);
  await attachMedia(page, [PHOTO_PATH]);
  await fillCarFields(page, {
    modelName: 'ستينجر',
    year: '١٩٩٩',
    mileage: '٦٠٬٠٠٠',
    areaName: 'القرين',
    price: '٣٬٥٠٠',
  });

  await getPublishButton(page).dblclick();

  await expect(page.getByText('وصل إلى طلبين')).toBeVisible();
  await page.getByRole('button', { name: 'إلى إعلاناتي' }).click();
  await expect(page.getByTestId('own-ad-card')).toContainText('3,500');
  expect(await fetchOwnAds(advertiser)).toMatchObject([
    { state: 'active', modelId: 'kia-stinger', year: 1999, mileageKm: 60_000, price: 3500 },
  ]);
});

test('the draft survives a restart', async ({ page, advertiser }) => {
  await openApp(page, '/ads/new', advertiser);
  await attachMedia(page, [PHOTO_PATH]);
  await fillPropertyFields(page, FLOOR);
  await getDescriptionField(page).fill('مدخل خاص');
  await expect(getUploadedTiles(page)).toHaveCount(1);

  await page.reload();

  await expect(getDescriptionField(page)).toHaveValue('مدخل خاص');
  await getPublishButton(page).click();
  await expectPublished(page);
  expect(await fetchOwnAds(advertiser)).toMatchObject([
    { state: 'active', price: 650, description: 'مدخل خاص', media: [{ kind: 'photo' }] },
  ]);
});

test('a draft that the user leaves can be continued from My Ads', async ({ page, advertiser }) => {
  await openApp(page, '/', advertiser);
  await openNewAd(page);
  await attachMedia(page, [PHOTO_PATH]);
  await fillPropertyFields(page, FLOOR);
  await expect(getUploadedTiles(page)).toHaveCount(1);

  await page.getByRole('button', { name: 'رجوع' }).click();
  await expect(page.getByTestId('own-ad-card')).toContainText('دور في صبحان');
  await page.getByRole('button', { name: 'أكمل الإعلان' }).click();
  await getPublishButton(page).click();

  await expectPublished(page);
});

test('a failed upload stays and succeeds on retry', async ({ page, advertiser }) => {
  await openApp(page, '/ads/new', advertiser);
  await page.route(UPLOAD_URL_PATTERN, (route) => route.abort());
  await attachMedia(page, [await generateVideo(3)]);
  await expect(page.getByRole('button', { name: /لم يُرفع$/ })).toBeVisible();

  await page.unroute(UPLOAD_URL_PATTERN);
  await page.getByRole('button', { name: 'أعد الرفع' }).click();

  await expect(getUploadedTiles(page)).toHaveCount(1);
});

test('a file that is not a photo is refused with the cause', async ({ page, advertiser }) => {
  const filePath = test.info().outputPath('notes.jpg');
  await writeFile(filePath, 'This is text.');
  await openApp(page, '/ads/new', advertiser);

  await attachMedia(page, [filePath]);

  await expect(page.getByText('هذا الملف ليس صورة أو فيديو')).toBeVisible();
});

test('publishing is blocked while offline', async ({ page, advertiser }) => {
  await openApp(page, '/ads/new', advertiser);
  await attachMedia(page, [PHOTO_PATH]);
  await fillPropertyFields(page, FLOOR);
  await expect(getPublishButton(page)).toBeEnabled();

  await setOffline(page, true);

  await expect(page.getByText('لا يمكن النشر بدون اتصال')).toBeVisible();
  await expect(getPublishButton(page)).toBeDisabled();
});

test('editing an active ad saves its price and cover and keeps it active', async ({
  page,
  advertiser,
}) => {
  const ad = await publishAd(advertiser, buildKia('soul'), [PHOTO_PATH, PHOTO_PATH]);
  await openApp(page, '/my-ads', advertiser);
  await page.getByRole('button', { name: 'تعديل' }).click();

  await page.getByRole('button', { name: 'الصورة 2' }).click();
  await page.getByRole('button', { name: 'اختيار للغلاف' }).click();
  await page.getByRole('textbox', { name: 'السعر' }).fill('4,900');
  await page.getByRole('button', { name: 'احفظ التعديلات' }).click();

  await expect(page.getByTestId('own-ad-card')).toContainText('4,900');
  expect(await fetchOwnAds(advertiser)).toMatchObject([
    { state: 'active', price: 4900, media: ad.media.map(({ id }) => ({ id })).reverse() },
  ]);
});

test('a failed upload is left out of the ad only after confirmation', async ({
  page,
  advertiser,
}) => {
  await openApp(page, '/ads/new', advertiser);
  await attachMedia(page, [PHOTO_PATH]);
  await fillPropertyFields(page, FLOOR);
  await expect(getUploadedTiles(page)).toHaveCount(1);
  await page.route(UPLOAD_URL_PATTERN, (route) => route.abort());
  await attachMedia(page, [PHOTO_PATH]);

  await getPublishButton(page).click();
  await page.getByRole('button', { name: 'تابع بما تم رفعه' }).click();

  await expectPublished(page);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await fetchOwnAds(advertiser)).toMatchObject([
    { state: 'active', media: [{ kind: 'photo' }] },
  ]);
});

test('a price far below comparable ads needs confirmation', async ({
  page,
  advertiser,
  createTemporaryUser,
}) => {
  const dealer = await createTemporaryUser();
  await Promise.all(Array.from({ length: 8 }, () => publishAd(dealer, buildKia('quoris'))));
  await openApp(page, '/ads/new', advertiser);
  await attachMedia(page, [PHOTO_PATH]);
  await fillCarFields(page, {
    modelName: 'كوريس',
    year: '2021',
    mileage: '50000',
    areaName: 'القرين',
    price: '52',
  });
  await expect(page.getByText('أقل من المعتاد')).toBeVisible();

  await getPublishButton(page).click();
  await expect(page.getByRole('dialog', { name: 'السعر أقل بكثير من المعتاد' })).toBeVisible();
  expect(await fetchOwnAds(advertiser)).toMatchObject([{ state: 'draft' }]);
  await page.getByRole('button', { name: 'عدّل السعر' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('textbox', { name: 'السعر' })).toBeFocused();
  await getPublishButton(page).click();
  await page.getByRole('button', { name: 'السعر صحيح، تابع' }).click();

  await expectPublished(page);
});
