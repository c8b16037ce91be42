import { expect, test } from '@playwright/test';

import { CAR, createUser, publishAd } from './support/api';
import { openApp } from './support/app';
import { captureScreen } from './support/capture';

test('reporting and blocking', async ({ page }) => {
  const ad = await publishAd(await createUser({ displayName: 'Gulf Motors' }), CAR);
  await openApp(page, `/ads/${ad.id}`, await createUser());
  const menuButton = page.getByRole('button', { name: 'إبلاغ أو حظر' });

  await menuButton.click();
  await captureScreen(page, 'safety-menu');
  await page.getByRole('button', { name: 'إبلاغ عن الإعلان' }).click();
  await page.getByRole('radio', { name: 'لم يعد متاحاً' }).click();
  await captureScreen(page, 'safety-report');
  await page.getByRole('button', { name: 'أرسل البلاغ' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await menuButton.click();
  await page.getByRole('button', { name: 'حظر المعلن' }).click();
  await captureScreen(page, 'safety-block');
});
