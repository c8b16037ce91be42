import { expect, test } from '@playwright/test';

import { API_URL } from './support/addresses';
import { openApp } from './support/app';
import { captureScreen, captureWhenVisible } from './support/capture';

test('unknown link', async ({ page }) => {
  await openApp(page, '/no-such-screen');
  await expect(page.getByRole('button', { name: 'تصفّح السوق' })).toBeVisible();
  await captureScreen(page, 'unknown-link');
});

test('rendering error', async ({ page }) => {
  await page.route(`${API_URL}/ads?*`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items: [null], nextCursor: null } }),
  );
  await openApp(page, '/');
  await captureWhenVisible(page, 'حدث خلل غير متوقع', 'crash');
});
