import type { Page } from '@playwright/test';

import { getButton } from './app';

export async function chooseSafetyAction(page: Page, name: string): Promise<void> {
  await getButton(page, 'إبلاغ أو حظر').click();
  await getButton(page, name).click();
}
