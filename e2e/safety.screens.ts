import { expect, test } from '@playwright/test';

import { CAR, createUser, publishAd } from './support/api';
import { getButton, openApp } from './support/app';
import { captureScreen } from './support/capture';
import { chooseSafetyAction } from './support/safety';

test('reporting and blocking', async ({ page }) => {
  const ad = await publishAd(await createUser({ displayName: 'Gulf Motors' }), CAR);
  await openApp(page, `/ads/${ad.id}`, await createUser());

  await getButton(page, 'إبلاغ أو حظر').click();
  await captureScreen(page, 'safety-menu');
  await getButton(page, 'إبلاغ عن الإعلان').click();
  await page.getByRole('radio', { name: 'لم يعد متاحاً' }).click();
  await captureScreen(page, 'safety-report');
  await getButton(page, 'أرسل البلاغ').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await chooseSafetyAction(page, 'حظر المعلن');
  await captureScreen(page, 'safety-block');
});
