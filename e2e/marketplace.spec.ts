import { expect, type Page, test } from '@playwright/test';

import { createUser, publishAd } from './support/api';
import { getButton, openApp, setOffline } from './support/app';
import {
  filterByPrice,
  findDemoAd,
  getVisibleCards,
  JAHRA_APARTMENT,
  NISSAN_PATROL,
} from './support/marketplace';
import { swipeScreen } from './support/touch';

const LIST_CENTER_Y = 420;

async function filterByOyoun(page: Page): Promise<void> {
  await getButton(page, 'المنطقة').click();
  await page.getByRole('textbox', { name: 'ابحث عن منطقة' }).fill('عيون');
  await page.getByRole('dialog').getByText('العيون', { exact: true }).click();
}

function getCachedText(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(sessionStorage));
}

test('acceptance check 1: a swipe left shows Cars under the filter bar', async ({ page }) => {
  await openApp(page, '/');
  await expect(getVisibleCards(page).first()).toContainText('شهرياً');

  await swipeScreen(page, 'left', LIST_CENTER_Y);

  await expect(page.getByRole('tab', { name: 'سيارات', selected: true })).toBeVisible();
  await expect(getVisibleCards(page).first()).toContainText(/\d كم/);
  await expect(getButton(page, 'المنطقة')).toBeInViewport();
  await expect(getButton(page, 'السعر')).toBeInViewport();
});

test('a category keeps its scroll position', async ({ page }) => {
  await openApp(page, '/');
  const firstCard = getVisibleCards(page).first();
  await expect(firstCard).toBeInViewport();
  const firstCardElement = await firstCard.elementHandle();
  await page.mouse.move(200, LIST_CENTER_Y);
  await page.mouse.wheel(0, 200);
  const getCardTop = async () => (await firstCardElement?.boundingBox())?.y;
  await expect.poll(getCardTop).toBeLessThan(0);

  await swipeScreen(page, 'left', LIST_CENTER_Y);
  await swipeScreen(page, 'right', LIST_CENTER_Y);

  await expect(page.getByRole('tab', { name: 'عقارات', selected: true })).toBeVisible();
  expect(await getCardTop()).toBeLessThan(0);
});

test('scrolling loads the next page while the filter bar stays pinned', async ({ page }) => {
  await openApp(page, '/');
  await expect(getVisibleCards(page).first()).toBeVisible();
  const nextPageResponse = page.waitForResponse(/\/ads\?.*cursor=/);

  await page.mouse.move(200, LIST_CENTER_Y);
  await page.mouse.wheel(0, 20_000);

  expect((await (await nextPageResponse).json()).items).toHaveLength(20);
  await expect(getButton(page, 'السعر')).toBeInViewport();
});

test('an area and a price typed in Arabic digits narrow the list', async ({ page }) => {
  const owner = await createUser();
  await publishAd(owner, { ...JAHRA_APARTMENT, price: 911 });
  await publishAd(owner, { ...JAHRA_APARTMENT, price: 913 });
  await openApp(page, '/');

  await filterByOyoun(page);
  await filterByPrice(page, '٩١٠', '٩١٢');

  await expect(getVisibleCards(page).first()).toContainText(/911 د.ك.*شقة في العيون/);
  await expect(getVisibleCards(page).filter({ hasNotText: '911' })).toHaveCount(0);
});

test('"all models" lists every model of a make', async ({ page }) => {
  const owner = await createUser();
  const honda = { ...NISSAN_PATROL, makeId: 'honda' };
  await publishAd(owner, { ...honda, modelId: 'honda-civic' });
  await publishAd(owner, { ...honda, modelId: 'honda-pilot' });
  await openApp(page, '/');

  await page.getByRole('tab', { name: 'سيارات' }).click();
  await getButton(page, 'الماركة').click();
  await page.getByRole('textbox', { name: 'ابحث عن ماركة أو طراز' }).fill('honda');
  await page.getByRole('dialog').getByText('هوندا', { exact: true }).first().click();
  await page.getByText('كل طرازات هوندا').click();

  await expect(getVisibleCards(page).nth(0)).toContainText('هوندا بايلوت');
  await expect(getVisibleCards(page).nth(1)).toContainText('هوندا سيفيك');
});

test('the car picker finds a model after an alias of its make', async ({ page }) => {
  await openApp(page, '/');
  await page.getByRole('tab', { name: 'سيارات' }).click();
  await getButton(page, 'الماركة').click();

  await page.getByRole('textbox', { name: 'ابحث عن ماركة أو طراز' }).fill('شفر تاهو');
  await page.getByRole('checkbox').first().click();

  await expect(getButton(page, 'الماركة: شفروليه تاهو')).toBeVisible();
});

test('"Alert me" opens the Search Editor with the filters', async ({ page }) => {
  await openApp(page, '/');
  await filterByOyoun(page);
  await getButton(page, 'السعر').click();
  await getButton(page, 'حتى 400 د.ك').click();

  await getButton(page, 'نبّهني').click();

  await expect(page).toHaveURL(/\/searches\/new/);
  await expect(page.getByRole('textbox', { name: /إيجار/ })).toHaveValue('400');
  await expect(page.getByRole('button', { name: /العيون/ }).first()).toBeVisible();
});

test('an offline cold start shows the cached list and an opened ad', async ({ page }) => {
  const ad = await findDemoAd('property', ({ description }) => description !== '');
  await openApp(page, `/ads/${ad.id}`);
  await expect(page.getByText(ad.description)).toBeVisible();
  await getButton(page, 'رجوع').click();
  await expect(getVisibleCards(page).first()).toBeVisible();
  await expect.poll(() => getCachedText(page)).toContain('nextCursor');
  await setOffline(page, true);

  await page.reload();
  await expect(page.getByText('لا يوجد اتصال بالإنترنت')).toBeVisible();
  // The governorate's name comes from the cached catalog.
  await expect(getVisibleCards(page).first()).toContainText('محافظة');

  await page.goto(`/ads/${ad.id}`);
  await expect(page.getByText(ad.description)).toBeVisible();
});

test('an offline first start recovers when the network returns', async ({ page }) => {
  await setOffline(page, true);
  await openApp(page, '/');
  await expect(page.getByRole('heading', { name: 'لا يوجد اتصال' })).toBeVisible();

  await setOffline(page, false);

  await expect(getVisibleCards(page).first()).toBeVisible();
});

test('a mouse drag changes the category without opening the card under it', async ({ page }) => {
  await openApp(page, '/');
  await expect(getVisibleCards(page).first()).toContainText('شهرياً');

  await page.mouse.move(300, LIST_CENTER_Y);
  await page.mouse.down();
  await page.mouse.move(100, LIST_CENTER_Y, { steps: 10 });
  await page.mouse.up();

  await expect(getVisibleCards(page).first()).toContainText(/\d كم/);
  await expect(page).toHaveURL('/');
});
