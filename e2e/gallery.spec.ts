import { expect, type Locator, type Page, test } from '@playwright/test';

import { createUser, PHOTO_PATH, publishAd } from './support/api';
import { getButton, openApp } from './support/app';
import { findDemoAd, isVideoFirst, NISSAN_PATROL } from './support/marketplace';
import { dragFingers, swipeScreen } from './support/touch';

const HERO_CENTER_Y = 160;
const VIEWER_CENTER = { x: 195, y: 420 };
const VIEWPORT_WIDTH = 390;

async function openAdWithThreePhotos(page: Page): Promise<void> {
  const ad = await publishAd(await createUser(), NISSAN_PATROL, Array(3).fill(PHOTO_PATH));
  await openApp(page, `/ads/${ad.id}`);
  await expect(getButton(page, 'كبّر الصورة 1')).toBeInViewport();
}

/** Returns the first photo of the full-screen viewer. */
async function openViewer(page: Page): Promise<Locator> {
  await openAdWithThreePhotos(page);
  await getButton(page, 'كبّر الصورة 1').click();
  const photo = page.getByTestId('gallery-photo').first();
  await expect(photo).toBeInViewport();
  return photo;
}

async function expectZoomed(photo: Locator): Promise<void> {
  await expect
    .poll(async () => (await photo.boundingBox())?.width)
    .toBeGreaterThan(VIEWPORT_WIDTH * 1.5);
}

test('a swipe right shows the next photo of the hero', async ({ page }) => {
  await openAdWithThreePhotos(page);

  await swipeScreen(page, 'right', HERO_CENTER_Y);

  await expect(page.getByText('2 من 3')).toBeVisible();
});

test('a swipe right shows the next photo of the viewer', async ({ page }) => {
  await openViewer(page);

  await swipeScreen(page, 'right', VIEWER_CENTER.y);

  await expect(page.getByText('2 من 3')).toBeVisible();
});

test('a double tap zooms a photo', async ({ page }) => {
  const photo = await openViewer(page);

  await page.touchscreen.tap(VIEWER_CENTER.x, VIEWER_CENTER.y);
  await page.touchscreen.tap(VIEWER_CENTER.x, VIEWER_CENTER.y);

  await expectZoomed(photo);
});

test('a pinch zooms a photo', async ({ page }) => {
  const photo = await openViewer(page);
  const { x, y } = VIEWER_CENTER;

  await dragFingers(page, [
    [
      { x: x - 30, y },
      { x: x - 150, y },
    ],
    [
      { x: x + 30, y },
      { x: x + 150, y },
    ],
  ]);

  await expectZoomed(photo);
});

test('an inline video stops when it scrolls off the screen', async ({ page }) => {
  const ad = await findDemoAd('car', isVideoFirst);
  await page.setViewportSize({ width: VIEWPORT_WIDTH, height: 568 });
  await openApp(page, `/ads/${ad.id}`);
  await getButton(page, 'شغّل الفيديو').click();
  await expect(getButton(page, 'أوقف الفيديو')).toBeVisible();

  await page.mouse.wheel(0, 500);

  await expect(page.locator('video')).toHaveJSProperty('paused', true);
});
