import { expect, type Page } from '@playwright/test';

import {
  attachMedia,
  expectPublished,
  fillCarFields,
  getPublishButton,
  fillPropertyFields,
  getUploadedTiles,
  UPLOAD_URL_PATTERN,
} from './support/adEditor';
import { buildKia, CAR_PHOTO_PATHS, saveKiaSearch, test } from './support/advertiser';
import { publishAd } from './support/api';
import { failRequests, openApp, setOffline, stallRequests } from './support/app';
import { captureScreen, captureWhenVisible } from './support/capture';
import { generateVideo } from './support/videos';

function scrollToText(page: Page, text: string) {
  return page
    .getByText(text)
    .first()
    .evaluate((element) => element.scrollIntoView());
}

test('guest', async ({ page }) => {
  await openApp(page, '/ads/new');
  await captureWhenVisible(page, 'انشر إعلانك في دقيقة', 'ad-editor-guest');
});

test('empty, denied and offline', async ({ page, advertiser }) => {
  await openApp(page, '/ads/new', advertiser);
  await expect(getPublishButton(page)).toBeVisible();
  await captureScreen(page, 'ad-editor-empty');

  await page.evaluate(() => sessionStorage.setItem('media-permission', 'denied'));
  await page.getByRole('button', { name: 'التقط صورة' }).click();
  await expect(page.getByRole('button', { name: 'افتح الإعدادات' })).toBeVisible();
  await captureScreen(page, 'ad-editor-denied');

  await setOffline(page, true);
  await captureScreen(page, 'ad-editor-offline');
});

test('uploads', async ({ page, advertiser }) => {
  await openApp(page, '/ads/new', advertiser);
  await attachMedia(page, [...CAR_PHOTO_PATHS.slice(0, 3), await generateVideo(45)]);
  await expect(getUploadedTiles(page)).toHaveCount(4);
  await page.route(UPLOAD_URL_PATTERN, (route) => route.abort());
  await attachMedia(page, CAR_PHOTO_PATHS.slice(3, 4));
  await expect(page.getByRole('button', { name: 'أعد الرفع' })).toBeVisible();
  await page.route(UPLOAD_URL_PATTERN, () => {});
  await attachMedia(page, [...CAR_PHOTO_PATHS.slice(4, 5), await generateVideo(130)]);
  await captureWhenVisible(page, 'مدة الفيديو 2:10', 'ad-editor-uploads');

  await page.getByRole('button', { name: 'الصورة 2' }).click();
  await captureScreen(page, 'ad-editor-media-menu');
});

test('rooms and a failed upload', async ({ page, advertiser }) => {
  await openApp(page, '/ads/new', advertiser);
  await attachMedia(page, CAR_PHOTO_PATHS.slice(0, 1));
  await expect(getUploadedTiles(page)).toHaveCount(1);
  await page.route(UPLOAD_URL_PATTERN, (route) => route.abort());
  await attachMedia(page, CAR_PHOTO_PATHS.slice(1, 3));
  await fillPropertyFields(page, {
    propertyType: 'دور',
    rooms: '9',
    areaName: 'صبحان',
    price: '650',
  });
  await scrollToText(page, 'تفاصيل العقار');
  await captureScreen(page, 'ad-editor-property');

  await getPublishButton(page).click();
  await expect(page.getByRole('dialog', { name: 'الرفع لم يكتمل' })).toBeVisible();
  await captureScreen(page, 'ad-editor-failed-uploads');
});

test('from the price to the confirmation', async ({ page, advertiser, createTemporaryUser }) => {
  const dealer = await createTemporaryUser();
  for (let price = 4600; price <= 6000; price += 200) {
    await publishAd(dealer, buildKia('cadenza', { price }));
  }
  for (const maxPrice of [5000, 5500, 6000]) await saveKiaSearch(dealer, 'cadenza', maxPrice);
  await openApp(page, '/ads/new', advertiser);
  await attachMedia(page, CAR_PHOTO_PATHS.slice(0, 3));
  await fillCarFields(page, {
    modelName: 'كادينزا',
    year: '2021',
    mileage: '60,000',
    areaName: 'غرب أبو فطيرة الحرفية',
    price: '49',
  });
  await getPublishButton(page).click();
  await expect(page.getByRole('button', { name: 'عدّل السعر' })).toBeVisible();
  await captureScreen(page, 'ad-editor-price-confirmation');

  await page.getByRole('button', { name: 'عدّل السعر' }).click();
  await page.getByRole('textbox', { name: 'السعر' }).fill('4,900');
  await page.getByRole('textbox', { name: 'الوصف' }).fill('صيانة وكالة، بحالة ممتازة. '.repeat(20));
  await page.reload();
  await expect(page.getByRole('button', { name: 'ابدأ من جديد' })).toBeVisible();
  await captureScreen(page, 'ad-editor-restored');
  await scrollToText(page, 'تفاصيل السيارة');
  await captureScreen(page, 'ad-editor-longest-text');

  await getPublishButton(page).click();
  await expectPublished(page);
  await captureWhenVisible(page, 'وصل إلى 3 طلبات', 'ad-editor-published');
});

test('editing a published ad', async ({ page, advertiser }) => {
  const ad = await publishAd(advertiser, buildKia('sportage'), CAR_PHOTO_PATHS.slice(0, 3));
  await openApp(page, `/ads/${ad.id}/edit`, advertiser);
  await page.getByRole('textbox', { name: 'سنة الصنع' }).fill('21');
  await page.getByRole('textbox', { name: 'السعر' }).fill('3.500');
  await page.getByRole('textbox', { name: 'السعر' }).blur();
  await captureScreen(page, 'ad-editor-invalid');
});

test('loading', async ({ page, advertiser }) => {
  await stallRequests(page, '/ads/1');
  await openApp(page, '/ads/1/edit', advertiser);
  await expect(page.getByRole('heading', { name: 'تعديل الإعلان' })).toBeVisible();
  await captureScreen(page, 'ad-editor-loading');
});

test('error', async ({ page, advertiser }) => {
  await failRequests(page, '/ads/1');
  await openApp(page, '/ads/1/edit', advertiser);
  await expect(page.getByRole('button', { name: 'حاول مرة أخرى' })).toBeVisible();
  await captureScreen(page, 'ad-editor-error');
});
