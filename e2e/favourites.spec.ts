import { expect, test } from '@playwright/test';

import { createUser, publishAd } from './support/api';
import { getButton, openApp } from './support/app';
import { NISSAN_PATROL } from './support/marketplace';
import { verifyPhone } from './support/signIn';

test("a guest's favourite is saved after signing in", async ({ page }) => {
  const seeker = await createUser();
  const ad = await publishAd(await createUser(), NISSAN_PATROL);
  await openApp(page, `/ads/${ad.id}`);

  await getButton(page, 'أضف إلى المفضلة').click();
  await verifyPhone(page, seeker.phone);

  await expect
    .poll(async () => (await seeker.api.get('/me/favourite-ids')).data.adIds)
    .toEqual([ad.id]);
});

test('the list shows a price drop since the ad was saved', async ({ page }) => {
  const [owner, seeker] = await Promise.all([createUser(), createUser()]);
  const ad = await publishAd(owner, { ...NISSAN_PATROL, price: 5200 });
  await seeker.api.put(`/me/favourites/${ad.id}`);
  await owner.api.patch(`/ads/${ad.id}`, { price: 4900 });
  await openApp(page, '/', seeker);

  await getButton(page, 'المفضلة').click();

  await expect(page.getByTestId('ad-row')).toContainText('نزل 300 د.ك');
});

test('removing the last favourite empties the list', async ({ page }) => {
  const seeker = await createUser();
  const ad = await publishAd(await createUser(), NISSAN_PATROL);
  await seeker.api.put(`/me/favourites/${ad.id}`);
  await openApp(page, '/favourites', seeker);

  await getButton(page, 'أزل من المفضلة').click();

  await expect(page.getByText('مفضلتك فارغة')).toBeVisible();
});
