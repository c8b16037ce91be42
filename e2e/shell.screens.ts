import { expect, test } from '@playwright/test';

import { openApp } from './support/app';
import { captureScreen } from './support/capture';

test('unknown link', async ({ page }) => {
  await openApp(page, '/no-such-screen');
  await expect(page.getByRole('button', { name: 'تصفّح السوق' })).toBeVisible();
  await captureScreen(page, 'unknown-link');
});
