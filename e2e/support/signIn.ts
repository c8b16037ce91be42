import { expect, type Page } from '@playwright/test';

import { getSignInCode } from './api';

export async function submitPhone(page: Page, phone: string): Promise<void> {
  await page.getByRole('textbox', { name: 'رقم الموبايل' }).fill(phone);
  await page.getByRole('button', { name: 'أرسل الرمز' }).click();
}

/** Completes the phone and code steps of the open Sign-in screen. */
export async function verifyPhone(page: Page, phone: string): Promise<void> {
  await submitPhone(page, phone);
  const codeField = page.getByRole('textbox', { name: 'رمز التحقق' });
  await expect(codeField).toBeVisible();
  await codeField.fill(await getSignInCode(phone));
}

/** Completes the open Sign-in screen for a phone number that has no account. */
export async function signUp(page: Page, phone: string, displayName = 'نورة'): Promise<void> {
  await verifyPhone(page, phone);
  await page.getByRole('textbox', { name: 'الاسم' }).fill(displayName);
  await page.getByRole('button', { name: 'موافق، ابدأ' }).click();
}
