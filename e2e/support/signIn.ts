import { expect, type Locator, type Page } from '@playwright/test';

import { getSignInCode } from './api';
import { getButton } from './app';

export function getCodeField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'رمز التحقق' });
}

/** Enters `count` wrong codes, and waits for each refusal, which clears the field. */
export async function enterWrongCodes(page: Page, phone: string, count: number): Promise<void> {
  await expect(getCodeField(page)).toBeVisible();
  const wrongCode = (await getSignInCode(phone)) === '000000' ? '111111' : '000000';
  for (let attempt = 0; attempt < count; attempt += 1) {
    await getCodeField(page).fill(wrongCode);
    await expect(getCodeField(page)).toHaveValue('');
  }
}

export async function submitPhone(page: Page, phone: string): Promise<void> {
  await page.getByRole('textbox', { name: 'رقم الموبايل' }).fill(phone);
  await getButton(page, 'أرسل الرمز').click();
}

/** Completes the phone and code steps of the open Sign-in screen. */
export async function verifyPhone(page: Page, phone: string): Promise<void> {
  await submitPhone(page, phone);
  await expect(getCodeField(page)).toBeVisible();
  await getCodeField(page).fill(await getSignInCode(phone));
}

/** Completes the open Sign-in screen for a phone number that has no account. */
export async function signUp(page: Page, phone: string, displayName = 'نورة'): Promise<void> {
  await verifyPhone(page, phone);
  await page.getByRole('textbox', { name: 'الاسم' }).fill(displayName);
  await getButton(page, 'موافق، ابدأ').click();
}
