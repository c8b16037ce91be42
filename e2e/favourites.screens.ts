import { expect, test } from '@playwright/test';

import { createUser, publishAd } from './support/api';
import { failRequests, getButton, openApp, stallRequests } from './support/app';
import { captureScreen, captureWhenVisible } from './support/capture';
import { findDemoAd, JAHRA_APARTMENT, NISSAN_PATROL } from './support/marketplace';

test('favourites', async ({ page }) => {
  const [seeker, owner] = await Promise.all([createUser(), createUser()]);
  const pausedAd = await publishAd(owner, JAHRA_APARTMENT);
  const reducedAd = await publishAd(owner, NISSAN_PATROL);
  const demoAd = await findDemoAd('property', (ad) => ad.media.length > 2);
  for (const ad of [pausedAd, reducedAd, demoAd]) await seeker.api.put(`/me/favourites/${ad.id}`);
  await owner.api.post(`/ads/${pausedAd.id}/pause`);
  await owner.api.patch(`/ads/${reducedAd.id}`, { price: 4900 });

  await openApp(page, '/favourites', seeker);
  await expect(page.getByTestId('ad-row')).toHaveCount(3);
  await captureScreen(page, 'favourites');
});

test('favourites empty', async ({ page }) => {
  await openApp(page, '/favourites', await createUser());
  await captureWhenVisible(page, 'مفضلتك فارغة', 'favourites-empty');
});

test('favourites loading', async ({ page }) => {
  await stallRequests(page, '/me/favourites');
  await openApp(page, '/favourites', await createUser());
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'favourites-loading');
});

test('favourites error', async ({ page }) => {
  await failRequests(page, '/me/favourites');
  await openApp(page, '/favourites', await createUser());
  await captureWhenVisible(page, 'تعذّر التحميل', 'favourites-error');
});

test('favourites as a guest', async ({ page }) => {
  await openApp(page, '/favourites');
  await expect(getButton(page, 'تسجيل الدخول')).toBeVisible();
  await captureScreen(page, 'favourites-guest');
});
