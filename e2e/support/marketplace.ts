import type { Locator, Page } from '@playwright/test';

import type { Schemas } from '@/api/types';

import { API_URL } from './addresses';
import { APARTMENT, CAR, guestApi } from './api';
import { getButton } from './app';

type Ad = Schemas['Ad'];

export const JAHRA_APARTMENT = { ...APARTMENT, areaId: 'oyoun' };
export const NISSAN_PATROL = {
  ...CAR,
  areaId: 'oyoun',
  makeId: 'nissan',
  modelId: 'nissan-patrol',
};

export function getVisibleCards(page: Page): Locator {
  return page.getByTestId('ad-card').filter({ visible: true });
}

export async function typePriceRange(page: Page, min: string, max: string): Promise<void> {
  await getButton(page, 'السعر').click();
  await page.getByLabel('أقل سعر').fill(min);
  await page.getByLabel('أعلى سعر').fill(max);
}

export async function filterByPrice(page: Page, min: string, max: string): Promise<void> {
  await typePriceRange(page, min, max);
  await getButton(page, 'اعرض الإعلانات').click();
}

/** The seed inserts ads as already published. A test's ad is a draft first. */
function isDemoAd(ad: Ad): boolean {
  return ad.createdAt === ad.publishedAt;
}

/** Removes the ads of concurrent tests from Marketplace's responses. */
export async function showOnlyDemoAds(page: Page): Promise<void> {
  await page.route(`${API_URL}/ads?*`, async (route) => {
    const response = await route.fetch();
    const adPage: Schemas['AdPage'] = await response.json();
    await route.fulfill({ response, json: { ...adPage, items: adPage.items.filter(isDemoAd) } });
  });
}

export async function findDemoAd(
  category: Ad['category'],
  isMatch: (ad: Ad) => boolean,
): Promise<Ad> {
  let cursor: string | null = null;
  do {
    const adPage: Schemas['AdPage'] = (await guestApi.get('/ads', { params: { category, cursor } }))
      .data;
    const ad = adPage.items.filter(isDemoAd).find(isMatch);
    if (ad) return ad;
    cursor = adPage.nextCursor;
  } while (cursor !== null);
  throw new Error(`No ad of category=${category} satisfies isMatch.`);
}

export function isVideoFirst(ad: Ad): boolean {
  return ad.media[0]?.kind === 'video';
}
